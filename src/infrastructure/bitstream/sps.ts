import type { ColorSpace } from '../../domain/color';
import { readAvcSps } from './avc-sps';
import { BitReader } from './bit-reader';
import { readHevcSps } from './hevc-sps';
import { addEmulationPrevention, removeEmulationPrevention, type NalCodec } from './nal-units';
import type { Sps } from './vui';

/** vui_parameters_present_flag, then the flags for no aspect ratio and no overscan information. */
const NEW_VUI_PREFIX = '100';
/** Flags that follow the colour description in a VUI. With all of them zero, it holds nothing else. */
const TRAILING_VUI_FLAG_COUNT = { avc: 6, hevc: 7 };
const UNSPECIFIED_VIDEO_FORMAT = '101';
/** Covers a pyramid of 15 B-frames, and fits the picture buffer of every level. */
const MIN_REORDER_FRAME_COUNT = 4;

/** Throws a RangeError if `nalUnit` ends early. */
export function parseSps(codec: NalCodec, nalUnit: Uint8Array): Sps {
  const reader = new BitReader(removeEmulationPrevention(nalUnit));
  return codec === 'avc' ? readAvcSps(reader) : readHevcSps(reader);
}

/** Returns a copy of an SPS that signals `color` and is otherwise unchanged. */
export function setSpsColor(codec: NalCodec, nalUnit: Uint8Array, color: ColorSpace): Uint8Array {
  const { hasVui, startBit, endBit } = parseSps(codec, nalUnit).colorField;
  const description = toBitString([color.primaries, color.transfer, color.matrix]);
  const signalType = `1${UNSPECIFIED_VIDEO_FORMAT}${Number(color.fullRange)}1${description}`;
  const field = hasVui
    ? signalType
    : NEW_VUI_PREFIX + signalType + '0'.repeat(TRAILING_VUI_FLAG_COUNT[codec]);
  return replaceBits(nalUnit, startBit, endBit, field);
}

/** Returns an H.264 SPS that states how many frames may be reordered: `nalUnit` itself if it already does. */
export function addAvcReorderLimit(nalUnit: Uint8Array): Uint8Array {
  const reader = new BitReader(removeEmulationPrevention(nalUnit));
  const { colorField, referenceFrameCount } = readAvcSps(reader);
  const frameCount = Math.max(referenceFrameCount, MIN_REORDER_FRAME_COUNT);
  // The inferred motion vector and size limits of section E.2.1, then the reorder and buffer sizes.
  const restriction = `11${[2, 1, 15, 15, frameCount, frameCount].map(toExpGolombBits).join('')}`;
  if (!colorField.hasVui) {
    const vui = NEW_VUI_PREFIX + '0'.repeat(TRAILING_VUI_FLAG_COUNT.avc) + restriction;
    return replaceBits(nalUnit, colorField.startBit, colorField.endBit, vui);
  }
  skipToRestrictionFlag(reader);
  return reader.readFlag()
    ? nalUnit
    : replaceBits(nalUnit, reader.position - 1, reader.position, restriction);
}

function skipToRestrictionFlag(reader: BitReader): void {
  if (reader.readFlag()) reader.skipExpGolomb(2); // chroma_loc_info
  if (reader.readFlag()) reader.skipBits(65); // timing_info
  const hasNalHrd = skipHrdParameters(reader);
  const hasVclHrd = skipHrdParameters(reader);
  if (hasNalHrd || hasVclHrd) reader.skipBits(1); // low_delay_hrd_flag
  reader.skipBits(1); // pic_struct_present_flag
}

/** Returns whether the parameters were present. */
function skipHrdParameters(reader: BitReader): boolean {
  if (!reader.readFlag()) return false;
  const bufferCount = reader.readExpGolomb() + 1;
  reader.skipBits(8); // bit_rate_scale, cpb_size_scale
  for (let index = 0; index < bufferCount; index++) {
    reader.skipExpGolomb(2); // bit_rate_value_minus1, cpb_size_value_minus1
    reader.skipBits(1); // cbr_flag
  }
  reader.skipBits(20); // field lengths
  return true;
}

function replaceBits(nalUnit: Uint8Array, startBit: number, endBit: number, replacement: string): Uint8Array {
  const bits = toBitString(removeEmulationPrevention(nalUnit));
  const stopBitEnd = bits.lastIndexOf('1') + 1;
  const replaced = bits.slice(0, startBit) + replacement + bits.slice(endBit, stopBitEnd);
  return addEmulationPrevention(fromBitString(replaced));
}

function toExpGolombBits(value: number): string {
  const bits = (value + 1).toString(2);
  return '0'.repeat(bits.length - 1) + bits;
}

function toBitString(bytes: ArrayLike<number>): string {
  return Array.from(bytes, (byte) => byte.toString(2).padStart(8, '0')).join('');
}

function fromBitString(bits: string): Uint8Array {
  return Uint8Array.from(bits.match(/.{1,8}/g) ?? [], (byte) => parseInt(byte.padEnd(8, '0'), 2));
}
