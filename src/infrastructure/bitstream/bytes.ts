export function toBytes(source: ArrayBufferLike | ArrayBufferView): Uint8Array {
  return ArrayBuffer.isView(source)
    ? new Uint8Array(source.buffer, source.byteOffset, source.byteLength)
    : new Uint8Array(source);
}

export function concatBytes(parts: readonly ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Like `subarray`, but throws a RangeError instead of returning fewer than `length` bytes. */
export function sliceBytes(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  if (offset + length > bytes.length) {
    throw new RangeError(`Cannot read ${length} bytes at offset ${offset} of ${bytes.length}`);
  }
  return bytes.subarray(offset, offset + length);
}

/** Reads a big-endian unsigned integer. Exact below 2^53. */
export function readUint(bytes: Uint8Array, offset: number, byteCount: number): number {
  return sliceBytes(bytes, offset, byteCount).reduce((value, byte) => value * 256 + byte, 0);
}

/** Reads a big-endian two's complement integer. */
export function readInt(bytes: Uint8Array, offset: number, byteCount: number): number {
  const field = sliceBytes(bytes, offset, byteCount);
  return field.reduce((value, byte) => value * 256 + byte, field[0]! >= 0x80 ? -1 : 0);
}

/** Encodes a big-endian unsigned integer. */
export function encodeUint(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => Math.floor(value / 256 ** (byteCount - 1 - index)) % 256,
  );
}

export function decodeLatin1(bytes: Uint8Array): string {
  return bytes.reduce((text, byte) => text + String.fromCharCode(byte), '');
}

export function encodeLatin1(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

/** The index of the first occurrence of `pattern`, or -1. */
export function findBytes(bytes: Uint8Array, pattern: readonly number[]): number {
  const [firstByte = 0] = pattern;
  for (let index = bytes.indexOf(firstByte); index !== -1; index = bytes.indexOf(firstByte, index + 1)) {
    if (pattern.every((byte, offset) => bytes[index + offset] === byte)) return index;
  }
  return -1;
}
