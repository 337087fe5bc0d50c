import type { VideoCodec } from '../../domain/ports/codecs';
import { concatBytes, encodeUint, readUint, sliceBytes } from './bytes';

/** The codecs whose packets consist of NAL units. */
export type NalCodec = 'avc' | 'hevc';

export const NAL_TYPES = {
  avc: { idr: 5, sei: 6, sps: 7, pps: 8 },
  hevc: { raslN: 8, raslR: 9, vps: 32, sps: 33, pps: 34, sei: 39, dolbyVisionRpu: 62 },
} as const;

/** Bytes in each length prefix that this module writes. */
export const NAL_LENGTH_SIZE = 4;

const START_CODE = [0, 0, 0, 1];
const EMULATION_PREVENTION_BYTE = 3;

export function isNalCodec(codec: VideoCodec): codec is NalCodec {
  return codec === 'avc' || codec === 'hevc';
}

export function getNalType(codec: NalCodec, nalUnit: Uint8Array): number {
  const header = nalUnit[0] ?? 0;
  return codec === 'avc' ? header & 0x1f : (header >> 1) & 0x3f;
}

export function getNalHeaderSize(codec: NalCodec): number {
  return codec === 'avc' ? 1 : 2;
}

/** True for a VPS, an SPS or a PPS. */
export function isParameterSet(codec: NalCodec, nalUnit: Uint8Array): boolean {
  const type = getNalType(codec, nalUnit);
  const firstType = codec === 'avc' ? NAL_TYPES.avc.sps : NAL_TYPES.hevc.vps;
  return type >= firstType && type <= NAL_TYPES[codec].pps;
}

export function isSps(codec: NalCodec, nalUnit: Uint8Array): boolean {
  return getNalType(codec, nalUnit) === NAL_TYPES[codec].sps;
}

/** Returns views of the NAL units in `data`, without their start codes. */
export function splitAnnexB(data: Uint8Array): Uint8Array[] {
  const starts: number[] = [];
  // indexOf is native code, which scans a large packet far faster than a loop on Hermes.
  for (let index = data.indexOf(1, 2); index !== -1; index = data.indexOf(1, index + 1)) {
    if (data[index - 1] === 0 && data[index - 2] === 0) starts.push(index + 1);
  }
  const nalUnits = starts.map((start, index) => {
    const nextStart = starts[index + 1];
    let end = nextStart === undefined ? data.length : nextStart - 1;
    while (end > start && data[end - 1] === 0) end--;
    return data.subarray(start, end);
  });
  return nalUnits.filter((nalUnit) => nalUnit.length > 0);
}

export function joinAnnexB(nalUnits: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  return concatBytes(nalUnits.flatMap((nalUnit) => [START_CODE, nalUnit]));
}

/** Returns views of the NAL units in `data`. Throws a RangeError if a length exceeds the data. */
export function splitLengthPrefixed(data: Uint8Array, lengthSize = NAL_LENGTH_SIZE): Uint8Array[] {
  const nalUnits: Uint8Array[] = [];
  for (let offset = 0; offset + lengthSize <= data.length;) {
    const length = readUint(data, offset, lengthSize);
    if (length > 0) nalUnits.push(sliceBytes(data, offset + lengthSize, length));
    offset += lengthSize + length;
  }
  return nalUnits;
}

export function joinLengthPrefixed(nalUnits: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  return concatBytes(nalUnits.flatMap((nalUnit) => [encodeUint(nalUnit.length, NAL_LENGTH_SIZE), nalUnit]));
}

export function removeEmulationPrevention(nalUnit: Uint8Array): Uint8Array {
  return nalUnit.filter(
    (byte, index) =>
      !(byte === EMULATION_PREVENTION_BYTE && nalUnit[index - 1] === 0 && nalUnit[index - 2] === 0),
  );
}

export function addEmulationPrevention(payload: Uint8Array): Uint8Array {
  const escaped: number[] = [];
  for (const byte of payload) {
    const followsTwoZeros = escaped[escaped.length - 1] === 0 && escaped[escaped.length - 2] === 0;
    if (followsTwoZeros && byte <= EMULATION_PREVENTION_BYTE) escaped.push(EMULATION_PREVENTION_BYTE);
    escaped.push(byte);
  }
  return Uint8Array.from(escaped);
}
