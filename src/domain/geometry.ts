export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** A region of the displayed picture, in fractions (0 to 1) of its width and height. */
export type NormalizedRect = Rect;

export const FULL_RECT: NormalizedRect = { x: 0, y: 0, width: 1, height: 1 };

export type Rotation = 0 | 90 | 180 | 270;

/** Maps coded frames to the display: rotate clockwise by `rotationDeg`, then flip left to right if `mirrored`. */
export interface Orientation {
  rotationDeg: Rotation;
  mirrored: boolean;
}

/** Converts a size between coded and display orientation, in either direction. */
export function rotateSize({ width, height }: Size, rotationDeg: Rotation): Size {
  return rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function countPixels({ width, height }: Size): number {
  return width * height;
}

/** Rounds to an integer, then down to an even number, which 4:2:0 encoders require. */
export function roundToEven(length: number): number {
  return Math.max(2, Math.floor(Math.round(length) / 2) * 2);
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: roundToEven(width * scale), height: roundToEven(height * scale) };
}

/** Shrinks `size` to an even size whose long edge is at most `maxEdge`. Never enlarges. */
export function limitSize(size: Size, maxEdge: number): Size {
  return scaleSize(size, Math.min(1, maxEdge / Math.max(size.width, size.height)));
}

export function roundUp(value: number, multiple: number): number {
  return Math.ceil(value / multiple) * multiple;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function toDisplayRect(codedRect: Rect, { rotationDeg, mirrored }: Orientation): NormalizedRect {
  const rotated = rotateRect(codedRect, rotationDeg);
  return mirrored ? mirrorRect(rotated) : rotated;
}

export function toCodedRect(displayRect: NormalizedRect, { rotationDeg, mirrored }: Orientation): Rect {
  return rotateRect(mirrored ? mirrorRect(displayRect) : displayRect, (360 - rotationDeg) % 360);
}

function mirrorRect(rect: Rect): Rect {
  return { ...rect, x: 1 - rect.x - rect.width };
}

function rotateRect(rect: Rect, rotationDeg: number): Rect {
  if (rotationDeg === 0) return rect;
  const quarterTurn = { x: 1 - rect.y - rect.height, y: rect.x, width: rect.height, height: rect.width };
  return rotateRect(quarterTurn, rotationDeg - 90);
}
