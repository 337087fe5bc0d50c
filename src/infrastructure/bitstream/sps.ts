import type { ColorSpace } from '../../domain/color';
import { parseAvcSps } from './avc-sps';
import { parseHevcSps } from './hevc-sps';
import { addEmulationPrevention, removeEmulationPrevention, type NalCodec } from './nal-units';
import type { Sps } from './vui';

/** Flags that follow the colour description in a VUI. With all of them zero, it holds nothing else. */
const TRAILING_VUI_FLAG_COUNT = { avc: 6, hevc: 7 };
const UNSPECIFIED_VIDEO_FORMAT = '101';

/** Throws a RangeError if `nalUnit` ends early. */
export function parseSps(codec: NalCodec, nalUnit: Uint8Array): Sps {
  const payload = removeEmulationPrevention(nalUnit);
  return codec === 'avc' ? parseAvcSps(payload) : parseHevcSps(payload);
}

/** Returns a copy of an SPS that signals `color` and is otherwise unchanged. */
export function setSpsColor(codec: NalCodec, nalUnit: Uint8Array, color: ColorSpace): Uint8Array {
  const { hasVui, startBit, endBit } = parseSps(codec, nalUnit).colorField;
  const description = toBitString([color.primaries, color.transfer, color.matrix]);
  const signalType = `1${UNSPECIFIED_VIDEO_FORMAT}${Number(color.fullRange)}1${description}`;
  // A new VUI starts with its own flag set, and no aspect ratio or overscan information.
  const field = hasVui ? signalType : `100${signalType}${'0'.repeat(TRAILING_VUI_FLAG_COUNT[codec])}`;
  const bits = toBitString(removeEmulationPrevention(nalUnit));
  const stopBitEnd = bits.lastIndexOf('1') + 1;
  return addEmulationPrevention(
    fromBitString(bits.slice(0, startBit) + field + bits.slice(endBit, stopBitEnd)),
  );
}

function toBitString(bytes: ArrayLike<number>): string {
  return Array.from(bytes, (byte) => byte.toString(2).padStart(8, '0')).join('');
}

function fromBitString(bits: string): Uint8Array {
  return Uint8Array.from(bits.match(/.{1,8}/g) ?? [], (byte) => parseInt(byte.padEnd(8, '0'), 2));
}
