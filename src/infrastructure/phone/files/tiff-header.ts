import { countPixels, type Size } from '../../../domain/geometry';
import { concatBytes, encodeLatin1, encodeUint } from '../../bitstream/bytes';

const SHORT = 3;
const LONG = 4;
const SAMPLES_PER_PIXEL = 4;
const BITS_PER_SAMPLE_OFFSET = 8;
const DIRECTORY_OFFSET = 16;
/** Past the directory's ten fields. */
const PIXEL_OFFSET = 144;

/** The bytes that make an uncompressed, big-endian TIFF 6.0 file of the RGBA pixels after them. */
export function buildTiffHeader(size: Size): Uint8Array {
  const fields = [
    encodeField(256, LONG, size.width), // ImageWidth
    encodeField(257, LONG, size.height), // ImageLength
    encodeField(258, SHORT, BITS_PER_SAMPLE_OFFSET, SAMPLES_PER_PIXEL), // BitsPerSample
    encodeField(259, SHORT, 1), // Compression: none
    encodeField(262, SHORT, 2), // PhotometricInterpretation: RGB
    encodeField(273, LONG, PIXEL_OFFSET), // StripOffsets
    encodeField(277, SHORT, SAMPLES_PER_PIXEL), // SamplesPerPixel
    encodeField(278, LONG, size.height), // RowsPerStrip
    encodeField(279, LONG, countPixels(size) * SAMPLES_PER_PIXEL), // StripByteCounts
    encodeField(338, SHORT, 1), // ExtraSamples: premultiplied alpha
  ];
  const header = new Uint8Array(PIXEL_OFFSET);
  header.set(concatBytes([encodeLatin1('MM\0*'), encodeUint(DIRECTORY_OFFSET, 4)]));
  header.set(
    [8, 8, 8, 8].flatMap((bitCount) => encodeUint(bitCount, 2)),
    BITS_PER_SAMPLE_OFFSET,
  );
  header.set(concatBytes([encodeUint(fields.length, 2), ...fields]), DIRECTORY_OFFSET);
  return header;
}

/** If `count` is above 1, `value` is the file offset of the values. */
function encodeField(tag: number, type: number, value: number, count = 1): Uint8Array {
  const valueBytes = type === SHORT && count === 1 ? [...encodeUint(value, 2), 0, 0] : encodeUint(value, 4);
  return concatBytes([encodeUint(tag, 2), encodeUint(type, 2), encodeUint(count, 4), valueBytes]);
}
