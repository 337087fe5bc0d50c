// Derives MP4 variants that ffmpeg cannot write. The moov box must be last in the file, as it is in the fixtures.
import {
  concatBytes,
  encodeLatin1,
  encodeUint,
  findBytes,
  readUint,
} from '../../src/infrastructure/bitstream/bytes';
import { parseDecoderRecord } from '../../src/infrastructure/bitstream/decoder-record';
import { parseSps } from '../../src/infrastructure/bitstream/sps';
import {
  encodeBox,
  parseBoxes,
  SAMPLE_TABLE_PATH,
  TABLE_PREFIX_SIZE,
  updateBoxes,
} from '../../src/infrastructure/media/mp4/boxes';

const TRACK_PATH = ['moov', 'trak'];
const TKHD_MATRIX_OFFSET = 40;

/** Appends `box` to the sample entry of a file with a single track. */
export function addSampleEntryBox(file: Uint8Array, box: Uint8Array): Uint8Array {
  return updateBoxes(file, [...TRACK_PATH, ...SAMPLE_TABLE_PATH, 'stsd'], (table) => {
    const entry = parseBoxes(table.subarray(TABLE_PREFIX_SIZE))[0]!;
    return concatBytes([table.subarray(0, TABLE_PREFIX_SIZE), encodeBox(entry.type, entry.payload, box)]);
  });
}

/** Sets the a, b, c and d of the display matrix. */
export function setDisplayMatrix(file: Uint8Array, [a, b, c, d]: readonly number[]): Uint8Array {
  return updateBoxes(file, [...TRACK_PATH, 'tkhd'], (payload) => {
    const header = payload.slice();
    const view = new DataView(header.buffer, TKHD_MATRIX_OFFSET);
    [a, b, 0, c, d].forEach((value, index) => view.setInt32(4 * index, value! * 2 ** 16));
    return header;
  });
}

/** Makes every track play only `ranges` (start and end in seconds), one after another. */
export function setEditList(file: Uint8Array, ranges: [number, number][], rate = 1): Uint8Array {
  const movieTimescale = readBoxField(file, 'mvhd', 12);
  return updateBoxes(file, TRACK_PATH, (track) => {
    const mediaTimescale = readBoxField(track, 'mdhd', 12);
    const codecDelay = readBoxField(track, 'elst', 12);
    const entries = ranges.flatMap(([start, end]) => [
      (end - start) * movieTimescale,
      codecDelay + start * mediaTimescale,
      rate * 2 ** 16,
    ]);
    const table = concatBytes(
      [0, ranges.length, ...entries].map((value) => encodeUint(Math.round(value), 4)),
    );
    return updateBoxes(track, ['edts', 'elst'], () => table);
  });
}

/** Ends the SPS of an x264 file before its VUI, so that it states no reorder limit, like many cameras' files. */
export function removeAvcVui(file: Uint8Array): Uint8Array {
  const copy = file.slice();
  const sps = parseDecoderRecord('avc', searchBox(copy, 'avcC')!).nalUnits[0]!;
  // The VUI flag, the aspect ratio and the overscan flag precede the colour field.
  const flagBit = parseSps('avc', sps).colorField.startBit - 11;
  sps[flagBit >> 3]! &= 0xff00 >> (flagBit & 7);
  sps.fill(0, (flagBit >> 3) + 1);
  const stopBit = flagBit + 1;
  sps[stopBit >> 3]! |= 0x80 >> (stopBit & 7);
  return copy;
}

/** The payload of the first box of `type`, at any depth. */
export function searchBox(bytes: Uint8Array, type: string): Uint8Array | undefined {
  const index = findBytes(bytes, encodeLatin1(type));
  return index === -1 ? undefined : parseBoxes(bytes.subarray(index - 4))[0]?.payload;
}

function readBoxField(bytes: Uint8Array, boxType: string, offset: number): number {
  return readUint(searchBox(bytes, boxType)!, offset, 4);
}
