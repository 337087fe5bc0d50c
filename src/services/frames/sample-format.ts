import { getBytesPerSample, PIXEL_FORMATS, type PixelFormat } from '../../domain/frame';
import type { TensorType } from '../../domain/graph/graph';

export function getSampleType(format: PixelFormat): TensorType {
  return getBytesPerSample(format) === 1 ? 'uint8' : 'uint16';
}

/** The code value that a tensor holds as 1.0: 255 at 8 bits, 1020 at 10. */
export function getCodeScale(format: PixelFormat): number {
  return 255 * 2 ** (PIXEL_FORMATS[format].bitDepth - 8);
}
