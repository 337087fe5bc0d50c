import type { Size } from './geometry';

export interface PixelFormatInfo {
  bitDepth: 8 | 10 | 12;
  /** U and V alternate in one plane. */
  interleaved: boolean;
  /** Unused low bits of each little-endian 16-bit sample. */
  paddingBits: number;
  /** Luma samples per chroma sample. */
  subsampling: { x: 1 | 2; y: 1 | 2 };
}

const PLANAR_420 = { interleaved: false, paddingBits: 0, subsampling: { x: 2, y: 2 } } as const;
const PLANAR_422 = { ...PLANAR_420, subsampling: { x: 2, y: 1 } } as const;
const PLANAR_444 = { ...PLANAR_420, subsampling: { x: 1, y: 1 } } as const;

export const PIXEL_FORMATS = {
  I420: { ...PLANAR_420, bitDepth: 8 },
  I420P10: { ...PLANAR_420, bitDepth: 10 },
  I420P12: { ...PLANAR_420, bitDepth: 12 },
  I422: { ...PLANAR_422, bitDepth: 8 },
  I422P10: { ...PLANAR_422, bitDepth: 10 },
  I422P12: { ...PLANAR_422, bitDepth: 12 },
  I444: { ...PLANAR_444, bitDepth: 8 },
  I444P10: { ...PLANAR_444, bitDepth: 10 },
  I444P12: { ...PLANAR_444, bitDepth: 12 },
  NV12: { ...PLANAR_420, bitDepth: 8, interleaved: true },
  P010: { ...PLANAR_420, bitDepth: 10, interleaved: true, paddingBits: 6 },
} as const satisfies Record<string, PixelFormatInfo>;

export type PixelFormat = keyof typeof PIXEL_FORMATS;
export type EncoderPixelFormat = Extract<PixelFormat, 'I420' | 'I420P10' | 'NV12' | 'P010'>;

/** Both in bytes. The last row of a plane may be shorter than `stride`. */
export interface PlaneLayout {
  offset: number;
  stride: number;
}

export interface FrameTiming {
  timestampUs: number;
  durationUs: number;
}

/** YUV samples in host memory. `width` and `height` are the visible size, which may be odd. */
export interface FrameBuffer extends Size {
  format: PixelFormat;
  data: Uint8Array;
  /** Y, U, V; or Y, UV when the format is interleaved. */
  planes: PlaneLayout[];
}

export type RawFrame = FrameBuffer & FrameTiming;

export function getBytesPerSample(format: PixelFormat): 1 | 2 {
  return PIXEL_FORMATS[format].bitDepth === 8 ? 1 : 2;
}

export function getChromaSize({ width, height }: Size, format: PixelFormat = 'I420'): Size {
  const { x, y } = PIXEL_FORMATS[format].subsampling;
  return { width: Math.ceil(width / x), height: Math.ceil(height / y) };
}

/** Size of each plane, in samples. */
export function getPlaneSizes(format: PixelFormat, { width, height }: Size): Size[] {
  const luma = { width, height };
  const chroma = getChromaSize(luma, format);
  return PIXEL_FORMATS[format].interleaved
    ? [luma, { ...chroma, width: chroma.width * 2 }]
    : [luma, chroma, chroma];
}

/** Allocates a frame whose planes and rows are contiguous. */
export function allocateFrameBuffer(format: PixelFormat, { width, height }: Size): FrameBuffer {
  const planes: PlaneLayout[] = [];
  let byteCount = 0;
  for (const planeSize of getPlaneSizes(format, { width, height })) {
    const stride = planeSize.width * getBytesPerSample(format);
    planes.push({ offset: byteCount, stride });
    byteCount += stride * planeSize.height;
  }
  return { format, width, height, planes, data: new Uint8Array(byteCount) };
}
