import { countPixels, type Size } from '../../../domain/geometry';

const FILE_HEADER_SIZE = 14;
/** BITMAPV4HEADER, the first version that has an alpha mask and a colour space. */
const INFO_HEADER_SIZE = 108;
const BI_BITFIELDS = 3;
const LCS_SRGB = 0x73524742;
const RGBA_MASKS = [0x000000ff, 0x0000ff00, 0x00ff0000, 0xff000000];

/** The bytes that make a BMP file of the RGBA pixels after them. */
export function buildBmpHeader(size: Size): Uint8Array {
  const header = new Uint8Array(FILE_HEADER_SIZE + INFO_HEADER_SIZE);
  const pixelByteCount = countPixels(size) * 4;

  const file = new DataView(header.buffer);
  file.setUint16(0, 0x424d); // "BM"
  file.setUint32(2, header.length + pixelByteCount, true);
  file.setUint32(10, header.length, true); // offset of the pixels

  const info = new DataView(header.buffer, FILE_HEADER_SIZE);
  info.setUint32(0, INFO_HEADER_SIZE, true);
  info.setInt32(4, size.width, true);
  info.setInt32(8, -size.height, true); // negative: top row first
  info.setUint16(12, 1, true); // plane count
  info.setUint16(14, 32, true); // bits per pixel
  info.setUint32(16, BI_BITFIELDS, true);
  info.setUint32(20, pixelByteCount, true);
  RGBA_MASKS.forEach((mask, index) => info.setUint32(40 + index * 4, mask, true));
  info.setUint32(56, LCS_SRGB, true);
  return header;
}
