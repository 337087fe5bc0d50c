import { clamp, type Rect, type Size } from '../../src/domain/geometry';

/** Luma from 0 to 1 at a pixel position. */
export type Pattern = (x: number, y: number) => number;

/** The picture at a time that counts source frames. Fractional times are the truth for made frames. */
export type Scene = (time: number) => Pattern;

export interface Plane extends Size {
  data: Float32Array;
}

/** Smooth noise with detail at several scales. Different seeds give unrelated pictures. */
export function createTexture(seed: number): Pattern {
  const getLatticeValue = (column: number, row: number) => {
    let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
    return Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35) / 2 ** 31;
  };
  const ease = (from: number, to: number, phase: number) =>
    from + (to - from) * phase * phase * (3 - 2 * phase);
  const sampleNoise = (x: number, y: number) => {
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const top = ease(getLatticeValue(column, row), getLatticeValue(column + 1, row), x - column);
    const bottom = ease(getLatticeValue(column, row + 1), getLatticeValue(column + 1, row + 1), x - column);
    return ease(top, bottom, y - row);
  };
  return (x, y) =>
    0.45 +
    0.18 * sampleNoise(x / 29, y / 29) +
    0.11 * sampleNoise(x / 9, y / 9) +
    0.06 * sampleNoise(x / 2.7, y / 2.7);
}

/** Moves `pattern` by `speedX` and `speedY` pixels a frame. */
export function createPan(pattern: Pattern, speedX: number, speedY = 0): Scene {
  return (time) => (x, y) => pattern(x - speedX * time, y - speedY * time);
}

/** Draws a flat shape of level `luma` whose opacity at each pixel is `coverage`. */
export function overlayShape(background: Pattern, coverage: Pattern, luma: number): Pattern {
  return (x, y) => {
    const opacity = clamp(coverage(x, y), 0, 1);
    return background(x, y) * (1 - opacity) + luma * opacity;
  };
}

export function renderPlane(pattern: Pattern, { width, height }: Size): Plane {
  const data = new Float32Array(width * height).map((_, index) =>
    pattern(index % width, Math.floor(index / width)),
  );
  return { width, height, data };
}

export function toPattern({ data, width }: Plane): Pattern {
  return (x, y) => data[y * width + x]!;
}

export function measureMean(pattern: Pattern, { x = 0, y = 0, width, height }: Size & Partial<Rect>): number {
  const { data } = renderPlane((column, row) => pattern(x + column, y + row), { width, height });
  return data.reduce((sum, value) => sum + value) / data.length;
}

/** Root mean square difference, in 8-bit codes. */
export function measureError(
  actual: Plane,
  expected: Pattern,
  region: Size & Partial<Rect> = actual,
): number {
  const getActual = toPattern(actual);
  return 255 * Math.sqrt(measureMean((x, y) => (getActual(x, y) - expected(x, y)) ** 2, region));
}

/** Root mean square difference between diagonal neighbours, in 8-bit codes. */
export function measureSharpness(plane: Plane): number {
  const getValue = toPattern(plane);
  return measureError(plane, (x, y) => getValue(x + 1, y + 1), {
    width: plane.width - 1,
    height: plane.height - 1,
  });
}

/** Root mean square second difference along rows, in 8-bit codes. Fine patterns raise it; gradients do not. */
export function measureCurvature(plane: Plane): number {
  const getValue = toPattern(plane);
  return measureError(plane, (x, y) => 2 * getValue(x + 1, y) - getValue(x + 2, y), {
    width: plane.width - 2,
    height: plane.height,
  });
}
