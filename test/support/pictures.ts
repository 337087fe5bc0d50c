import {
  allocateFrameBuffer,
  getBytesPerSample,
  getChromaSize,
  PIXEL_FORMATS,
  type EncoderPixelFormat,
  type FrameBuffer,
} from '../../src/domain/frame';
import { clamp, countPixels, type Size } from '../../src/domain/geometry';

/** Y, U and V as 8-bit code values, which may be fractional. */
export type Color = readonly [number, number, number];
/** The colour at a position given in fractions of the picture's width and height. */
export type Scene = (x: number, y: number) => Color;

/** The planes of a 4:2:0 picture in row-major order, as 8-bit code values. */
export interface Picture extends Size {
  planes: [Float32Array, Float32Array, Float32Array];
}

const SUBSAMPLE_OFFSETS = [-3 / 8, -1 / 8, 1 / 8, 3 / 8];

/** Renders `scene` with anti-aliasing and left-sited chroma. */
export function renderPicture(scene: Scene, { width, height }: Size): Picture {
  return createPicture({ width, height }, (planeIndex, column, row) => {
    const pitch = planeIndex === 0 ? 1 : 2;
    const centerX = column * pitch + 0.5;
    const centerY = (row + 0.5) * pitch;
    let sum = 0;
    for (const offsetY of SUBSAMPLE_OFFSETS) {
      for (const offsetX of SUBSAMPLE_OFFSETS) {
        sum += scene((centerX + offsetX * pitch) / width, (centerY + offsetY * pitch) / height)[planeIndex]!;
      }
    }
    return sum / SUBSAMPLE_OFFSETS.length ** 2;
  });
}

export function createPicture(
  { width, height }: Size,
  getSample: (planeIndex: number, column: number, row: number, sampleIndex: number) => number,
): Picture {
  const createPlane = (planeIndex: number, size: Size) =>
    Float32Array.from({ length: countPixels(size) }, (_, index) =>
      getSample(planeIndex, index % size.width, Math.floor(index / size.width), index),
    );
  const chromaSize = getChromaSize({ width, height });
  return {
    width,
    height,
    planes: [createPlane(0, { width, height }), createPlane(1, chromaSize), createPlane(2, chromaSize)],
  };
}

export function toFrameBuffer(picture: Picture, format: EncoderPixelFormat = 'I420'): FrameBuffer {
  const frame = allocateFrameBuffer(format, picture);
  const { bitDepth, paddingBits } = PIXEL_FORMATS[format];
  const samples = viewSamples(frame);
  picture.planes.forEach((plane, planeIndex) =>
    plane.forEach((value, sampleIndex) => {
      const code = clamp(Math.round(value * 2 ** (bitDepth - 8)), 0, 2 ** bitDepth - 1);
      samples[locateSample(frame, planeIndex, sampleIndex)] = code << paddingBits;
    }),
  );
  return frame;
}

/** `frame` must be 4:2:0 with contiguous rows. */
export function toPicture(frame: FrameBuffer): Picture {
  const { bitDepth, paddingBits } = PIXEL_FORMATS[frame.format];
  const samples = viewSamples(frame);
  return createPicture(
    frame,
    (planeIndex, _column, _row, sampleIndex) =>
      samples[locateSample(frame, planeIndex, sampleIndex)]! / 2 ** (bitDepth - 8 + paddingBits),
  );
}

/** PSNR of `actual` against `expected` in dB, for luma and for the worse chroma plane. */
export function comparePictures(actual: Picture, expected: Picture): { luma: number; chroma: number } {
  const [luma, ...chroma] = subtractPictures(actual, expected).planes.map((errors) => {
    const squaredError = errors.reduce((sum, error) => sum + error ** 2, 0);
    return 10 * Math.log10((255 ** 2 * errors.length) / squaredError);
  });
  return { luma: luma!, chroma: Math.min(...chroma) };
}

/** The largest difference in any plane, in 8-bit code values. */
export function measureMaxError(actual: Picture, expected: Picture): number {
  const maxima = subtractPictures(actual, expected).planes.map((errors) =>
    errors.reduce((max, error) => Math.max(max, Math.abs(error)), 0),
  );
  return Math.max(...maxima);
}

export function subtractPictures(actual: Picture, expected: Picture): Picture {
  if (actual.width !== expected.width || actual.height !== expected.height) {
    throw new Error(
      `actual is ${actual.width}x${actual.height}, expected is ${expected.width}x${expected.height}`,
    );
  }
  return createPicture(
    actual,
    (planeIndex, _column, _row, index) =>
      actual.planes[planeIndex]![index]! - expected.planes[planeIndex]![index]!,
  );
}

function viewSamples({ format, data }: FrameBuffer): Uint8Array | Uint16Array {
  return getBytesPerSample(format) === 1
    ? data
    : new Uint16Array(data.buffer, data.byteOffset, data.length / 2);
}

function locateSample({ format, planes }: FrameBuffer, planeIndex: number, sampleIndex: number): number {
  const isInterleaved = planeIndex > 0 && PIXEL_FORMATS[format].interleaved;
  const firstSample = planes[isInterleaved ? 1 : planeIndex]!.offset / getBytesPerSample(format);
  return firstSample + (isInterleaved ? 2 * sampleIndex + planeIndex - 1 : sampleIndex);
}
