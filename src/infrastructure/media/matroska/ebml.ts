import { readUint } from '../../bitstream/bytes';

export interface ElementHeader {
  id: number;
  headerSize: number;
  /** Null if the element was written before its size was known. */
  payloadSize: number | null;
}

export const MAX_ELEMENT_HEADER_SIZE = 12;

/** Returns null if `bytes` do not start with a valid header. */
export function parseElementHeader(bytes: Uint8Array): ElementHeader | null {
  const idSize = getVarIntSize(bytes[0]);
  const lengthSize = getVarIntSize(bytes[idSize]);
  const headerSize = idSize + lengthSize;
  if (idSize > 4 || lengthSize > 8 || headerSize > bytes.length) return null;
  const firstByteMask = 0xff >> lengthSize;
  const length = bytes
    .subarray(idSize, headerSize)
    .map((byte, index) => (index === 0 ? byte & firstByteMask : byte));
  const isUnknown = length.every((byte, index) => byte === (index === 0 ? firstByteMask : 0xff));
  return {
    id: readUint(bytes, 0, idSize),
    headerSize,
    payloadSize: isUnknown ? null : readUint(length, 0, lengthSize),
  };
}

/** The payloads of the elements with `id` in `bytes`. Ignores what follows the last whole element. */
export function findElements(bytes: Uint8Array | undefined, id: number): Uint8Array[] {
  const payloads: Uint8Array[] = [];
  for (let rest = bytes ?? new Uint8Array(); ;) {
    const header = parseElementHeader(rest);
    const size = header ? header.headerSize + (header.payloadSize ?? Infinity) : Infinity;
    if (!header || size > rest.length) return payloads;
    if (header.id === id) payloads.push(rest.subarray(header.headerSize, size));
    rest = rest.subarray(size);
  }
}

/** The payload of the first element at `path`. */
export function findElement(bytes: Uint8Array | undefined, ...path: number[]): Uint8Array | undefined {
  return path.reduce((parent, id) => findElements(parent, id)[0], bytes);
}

export function findUint(bytes: Uint8Array | undefined, id: number): number | undefined {
  const payload = findElement(bytes, id);
  return payload && readUint(payload, 0, payload.length);
}

export function findFloat(bytes: Uint8Array | undefined, id: number): number | undefined {
  const payload = findElement(bytes, id);
  if (payload?.length !== 4 && payload?.length !== 8) return undefined;
  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  return payload.length === 4 ? view.getFloat32(0) : view.getFloat64(0);
}

/** A variable-length integer has one more byte than its first byte has leading zeros. */
function getVarIntSize(firstByte = 0): number {
  return Math.clz32(firstByte) - 23;
}
