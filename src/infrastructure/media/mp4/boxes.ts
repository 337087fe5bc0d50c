import { concatBytes, decodeLatin1, encodeLatin1, encodeUint, readUint } from '../../bitstream/bytes';

export interface Box {
  type: string;
  payload: Uint8Array;
}

export interface BoxHeader {
  type: string;
  headerSize: number;
  /** Including the header. */
  size: number;
}

export const BOX_HEADER_SIZE = 8;
export const LARGE_BOX_HEADER_SIZE = 16;
/** The version and flags that start the payload of a full box. */
export const FULL_BOX_PREFIX_SIZE = 4;
/** The version, flags and entry count that start the payload of a table such as `stsd` or `elst`. */
export const TABLE_PREFIX_SIZE = 8;
/** From a `trak` to its sample table. */
export const SAMPLE_TABLE_PATH = ['mdia', 'minf', 'stbl'];

/** Returns null if `bytes` do not start with a valid header. A box of size 0 extends over `remainingSize`. */
export function parseBoxHeader(bytes: Uint8Array, remainingSize: number): BoxHeader | null {
  if (bytes.length < BOX_HEADER_SIZE) return null;
  const sizeField = readUint(bytes, 0, 4);
  const headerSize = sizeField === 1 ? LARGE_BOX_HEADER_SIZE : BOX_HEADER_SIZE;
  if (bytes.length < headerSize) return null;
  const size = sizeField === 1 ? readUint(bytes, BOX_HEADER_SIZE, 8) : sizeField || remainingSize;
  return size < headerSize ? null : { type: decodeLatin1(bytes.subarray(4, 8)), headerSize, size };
}

/** Parses consecutive boxes, and ignores what follows the last whole one: QuickTime may end a list with padding. */
export function parseBoxes(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  for (let rest = bytes; ;) {
    const header = parseBoxHeader(rest, rest.length);
    if (!header || header.size > rest.length) return boxes;
    boxes.push({ type: header.type, payload: rest.subarray(header.headerSize, header.size) });
    rest = rest.subarray(header.size);
  }
}

/** The payload of the first box at `path` among the boxes in `bytes`. */
export function findBox(bytes: Uint8Array, ...[type, ...childPath]: string[]): Uint8Array | undefined {
  const payload = parseBoxes(bytes).find((box) => box.type === type)?.payload;
  return payload && childPath.length > 0 ? findBox(payload, ...childPath) : payload;
}

export function encodeBox(type: string, ...parts: ArrayLike<number>[]): Uint8Array {
  const size = parts.reduce((byteCount, part) => byteCount + part.length, BOX_HEADER_SIZE);
  return concatBytes([encodeUint(size, 4), encodeLatin1(type), ...parts]);
}

/** Returns `bytes` with the payload of every box at `path` replaced, in order, and all sizes updated. */
export function updateBoxes(
  bytes: Uint8Array,
  path: readonly string[],
  updatePayload: (payload: Uint8Array) => Uint8Array,
): Uint8Array {
  if (path.length === 0) return updatePayload(bytes);
  return concatBytes(
    parseBoxes(bytes).map(({ type, payload }) =>
      encodeBox(type, type === path[0] ? updateBoxes(payload, path.slice(1), updatePayload) : payload),
    ),
  );
}
