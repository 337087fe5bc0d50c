import { concatBytes, encodeUint, readUint, sliceBytes } from './bytes';
import {
  getNalType,
  isSps,
  NAL_LENGTH_SIZE,
  NAL_TYPES,
  removeEmulationPrevention,
  splitAnnexB,
  splitLengthPrefixed,
  type NalCodec,
} from './nal-units';
import { parseSps } from './sps';

/** The contents of an avcC or hvcC record (ISO/IEC 14496-15). */
export interface DecoderRecord {
  /** Bytes in the length prefix of each NAL unit of a packet. */
  lengthSize: number;
  /** Parameter sets in decoding order and, in an hvcC, possibly SEI units. */
  nalUnits: Uint8Array[];
}

const AVC_PROFILES_WITHOUT_EXTENSION = [66, 77, 88];
const HEVC_HEADER_SIZE = 23;

/** Throws a RangeError if `record` ends early. */
export function parseDecoderRecord(codec: NalCodec, record: Uint8Array): DecoderRecord {
  const nalUnits: Uint8Array[] = [];
  let offset = codec === 'avc' ? 4 : HEVC_HEADER_SIZE - 2;

  function readField(byteCount: number): number {
    offset += byteCount;
    return readUint(record, offset - byteCount, byteCount);
  }
  function readNalUnits(count: number): void {
    for (let index = 0; index < count; index++) {
      const length = readField(2);
      nalUnits.push(sliceBytes(record, offset, length));
      offset += length;
    }
  }

  const lengthSize = (readField(1) & 0b11) + 1;
  if (codec === 'avc') {
    readNalUnits(readField(1) & 0x1f);
    readNalUnits(readField(1));
  } else {
    for (let arrayCount = readField(1); arrayCount > 0; arrayCount--) {
      readField(1); // NAL unit type
      readNalUnits(readField(2));
    }
  }
  return { lengthSize, nalUnits };
}

/** Splits a packet that is length-prefixed if there is a `record`, and Annex B otherwise. */
export function splitPacket(codec: NalCodec, data: Uint8Array, record?: Uint8Array): Uint8Array[] {
  return record ? splitLengthPrefixed(data, parseDecoderRecord(codec, record).lengthSize) : splitAnnexB(data);
}

/** Builds a record for 4-byte length prefixes from the parameter sets among `nalUnits`. */
export function buildDecoderRecord(codec: NalCodec, nalUnits: readonly Uint8Array[]): Uint8Array {
  const sps = nalUnits.find((nalUnit) => isSps(codec, nalUnit));
  if (!sps) throw new RangeError(`None of the ${nalUnits.length} ${codec} NAL units is an SPS`);
  return codec === 'avc' ? buildAvcRecord(sps, nalUnits) : buildHevcRecord(sps, nalUnits);
}

/** The RFC 6381 codec string of a record, such as "avc1.640028" or "hvc1.2.4.L153.b0". */
export function buildCodecString(codec: NalCodec, record: Uint8Array): string {
  if (codec === 'avc') return `avc1.${readUint(record, 1, 3).toString(16).padStart(6, '0')}`;
  const profileByte = readUint(record, 1, 1);
  const profile = `${['', 'A', 'B', 'C'][profileByte >> 6]}${profileByte & 0x1f}`;
  const reversedFlags = [...readUint(record, 2, 4).toString(2).padStart(32, '0')].reverse().join('');
  const level = `${profileByte & 0x20 ? 'H' : 'L'}${readUint(record, 12, 1)}`;
  const constraints = Array.from(sliceBytes(record, 6, 6), (byte) => byte.toString(16));
  const fields = ['hvc1', profile, parseInt(reversedFlags, 2).toString(16), level, ...constraints];
  return fields.join('.').replace(/(\.0){1,5}$/, '');
}

function buildAvcRecord(sps: Uint8Array, nalUnits: readonly Uint8Array[]): Uint8Array {
  const spsUnits = selectNalUnits('avc', nalUnits, NAL_TYPES.avc.sps);
  const ppsUnits = selectNalUnits('avc', nalUnits, NAL_TYPES.avc.pps);
  const hasExtension = !AVC_PROFILES_WITHOUT_EXTENSION.includes(readUint(sps, 1, 1));
  return concatBytes([
    [1], // configurationVersion
    sliceBytes(sps, 1, 3), // profile, constraint flags, level
    [0xfc | (NAL_LENGTH_SIZE - 1), 0xe0 | spsUnits.length],
    encodeNalUnits(spsUnits),
    [ppsUnits.length],
    encodeNalUnits(ppsUnits),
    hasExtension ? [...encodeSampleFormat('avc', sps), 0] : [],
  ]);
}

function buildHevcRecord(sps: Uint8Array, nalUnits: readonly Uint8Array[]): Uint8Array {
  const payload = removeEmulationPrevention(sps);
  const layerByte = readUint(payload, 2, 1);
  const temporalLayerCount = ((layerByte >> 1) & 0b111) + 1;
  const temporalIdNested = layerByte & 1;
  const arrays = [NAL_TYPES.hevc.vps, NAL_TYPES.hevc.sps, NAL_TYPES.hevc.pps].map((type) => {
    const units = selectNalUnits('hevc', nalUnits, type);
    return concatBytes([[0x80 | type], encodeUint(units.length, 2), encodeNalUnits(units)]);
  });
  return concatBytes([
    [1], // configurationVersion
    sliceBytes(payload, 3, 12), // general profile, tier and level
    [0xf0, 0, 0xfc], // min_spatial_segmentation_idc, parallelismType
    encodeSampleFormat('hevc', sps),
    [0, 0], // avgFrameRate
    [(temporalLayerCount << 3) | (temporalIdNested << 2) | (NAL_LENGTH_SIZE - 1), arrays.length],
    ...arrays,
  ]);
}

function selectNalUnits(codec: NalCodec, nalUnits: readonly Uint8Array[], type: number): Uint8Array[] {
  return nalUnits.filter((nalUnit) => getNalType(codec, nalUnit) === type);
}

function encodeNalUnits(nalUnits: Uint8Array[]): Uint8Array {
  return concatBytes(nalUnits.flatMap((nalUnit) => [encodeUint(nalUnit.length, 2), nalUnit]));
}

function encodeSampleFormat(codec: NalCodec, sps: Uint8Array): number[] {
  const { chromaFormat, bitDepth } = parseSps(codec, sps);
  return [0xfc | chromaFormat, 0xf8 | (bitDepth - 8), 0xf8 | (bitDepth - 8)];
}
