import type { HdrMetadata } from '../../domain/ports/codecs';
import { BitReader } from './bit-reader';
import { concatBytes, readUint, sliceBytes } from './bytes';
import { convertFixedPointMasteringDisplay } from './mastering-display';
import { createColorTags, IDENTITY_MATRIX, type SequenceInfo } from './sequence-info';

interface Obu {
  type: number;
  payload: Uint8Array;
  /** Including the header. */
  bytes: Uint8Array;
}

/** The fixed fields of an av1C record, which OBUs may follow. */
export const AV1_RECORD_HEADER_SIZE = 4;

const OBU_TYPES = { sequenceHeader: 1, metadata: 5 };
const METADATA_TYPES = { contentLightLevel: 1, masteringDisplay: 2 };
const PROFILES = { high: 1, professional: 2 };

/** Reads the sequence header and HDR metadata of a key frame. Throws a RangeError if it is malformed. */
export function parseAv1KeyFrame(data: Uint8Array): SequenceInfo & { hdrMetadata: HdrMetadata } {
  const obus = splitObus(data);
  const masteringDisplay = findMetadata(obus, METADATA_TYPES.masteringDisplay);
  return {
    ...readSequenceHeader(new BitReader(findSequenceHeader(obus).payload)),
    hdrMetadata: {
      masteringDisplay: masteringDisplay && convertFixedPointMasteringDisplay(masteringDisplay),
      contentLightLevel: findMetadata(obus, METADATA_TYPES.contentLightLevel)?.subarray(0, 4),
    },
  };
}

/** Returns an av1C record that holds the sequence header, which Apple's decoder requires. */
export function completeAv1Record(record: Uint8Array, keyFrame: Uint8Array): Uint8Array {
  if (record.length > AV1_RECORD_HEADER_SIZE) return record;
  return concatBytes([record, findSequenceHeader(splitObus(keyFrame)).bytes]);
}

function findSequenceHeader(obus: Obu[]): Obu {
  const sequenceHeader = obus.find(({ type }) => type === OBU_TYPES.sequenceHeader);
  if (!sequenceHeader) throw new RangeError(`None of the ${obus.length} OBUs is a sequence header`);
  return sequenceHeader;
}

function splitObus(data: Uint8Array): Obu[] {
  const obus: Obu[] = [];
  let offset = 0;

  function readLeb128(): number {
    const byte = readUint(data, offset++, 1);
    return byte < 0x80 ? byte : byte - 0x80 + 0x80 * readLeb128();
  }

  while (offset < data.length) {
    const start = offset;
    const header = readUint(data, offset++, 1);
    if (header & 0b100) offset++; // obu_extension_header
    const size = header & 0b10 ? readLeb128() : Math.max(0, data.length - offset);
    const payload = sliceBytes(data, offset, size);
    offset += size;
    obus.push({ type: (header >> 3) & 0xf, payload, bytes: data.subarray(start, offset) });
  }
  return obus;
}

function findMetadata(obus: Obu[], metadataType: number): Uint8Array | undefined {
  const obu = obus.find(({ type, payload }) => type === OBU_TYPES.metadata && payload[0] === metadataType);
  return obu?.payload.subarray(1);
}

/** AV1 section 5.5. */
function readSequenceHeader(reader: BitReader): SequenceInfo {
  const profile = reader.readBits(3);
  reader.skipBits(1); // still_picture
  const isReduced = reader.readFlag();
  if (isReduced) reader.skipBits(5);
  else skipOperatingPoints(reader);
  reader.skipBits(reader.readBits(4) + reader.readBits(4) + 2); // maximum frame size
  if (!isReduced && reader.readFlag()) reader.skipBits(7); // frame id lengths
  reader.skipBits(3); // superblock size, intra tools
  if (!isReduced) skipInterTools(reader);
  reader.skipBits(3); // enable_superres, enable_cdef, enable_restoration

  let bitDepth = reader.readFlag() ? 10 : 8;
  if (profile === PROFILES.professional && bitDepth === 10 && reader.readFlag()) bitDepth = 12;
  if (profile !== PROFILES.high) reader.skipBits(1); // mono_chrome
  const codePoints = reader.readFlag() ? [reader.readBits(8), reader.readBits(8), reader.readBits(8)] : [];
  const isRgb = codePoints[2] === IDENTITY_MATRIX;
  const colorTags = createColorTags(codePoints, isRgb || reader.readFlag());
  return { bitDepth, colorTags, hasFullChroma: isRgb || profile === PROFILES.high, interlaced: false };
}

function skipOperatingPoints(reader: BitReader): void {
  const bufferDelayBitCount = reader.readFlag() ? readBufferDelayBitCount(reader) : 0;
  const hasDisplayDelay = reader.readFlag();
  for (let pointCount = reader.readBits(5) + 1; pointCount > 0; pointCount--) {
    reader.skipBits(12); // operating_point_idc
    if (reader.readBits(5) > 7) reader.skipBits(1); // seq_level_idx, seq_tier
    if (bufferDelayBitCount > 0 && reader.readFlag()) reader.skipBits(2 * bufferDelayBitCount + 1);
    if (hasDisplayDelay && reader.readFlag()) reader.skipBits(4);
  }
}

/** Reads timing_info and decoder_model_info. Returns 0 if there is no decoder model. */
function readBufferDelayBitCount(reader: BitReader): number {
  reader.skipBits(64); // num_units_in_display_tick, time_scale
  if (reader.readFlag()) reader.skipExpGolomb(); // num_ticks_per_picture_minus_1
  if (!reader.readFlag()) return 0;
  const bitCount = reader.readBits(5) + 1;
  reader.skipBits(42); // num_units_in_decoding_tick, time field lengths
  return bitCount;
}

function skipInterTools(reader: BitReader): void {
  reader.skipBits(4); // compound modes, warped motion, dual filter
  const hasOrderHint = reader.readFlag();
  if (hasOrderHint) reader.skipBits(2); // enable_jnt_comp, enable_ref_frame_mvs
  const mayUseScreenContentTools = reader.readFlag() || reader.readFlag();
  if (mayUseScreenContentTools && !reader.readFlag()) reader.skipBits(1); // seq_force_integer_mv
  if (hasOrderHint) reader.skipBits(3); // order_hint_bits_minus_1
}
