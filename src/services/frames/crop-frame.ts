import { allocateFrameBuffer, getBytesPerSample, getPlaneSizes, type RawFrame } from '../../domain/frame';
import { clamp, roundUp, type Rect, type Size } from '../../domain/geometry';

/** Copies the pixels of `rect`, whose corner must be even, into a frame that owns its data. */
export function cropFrame(frame: RawFrame, rect: Rect): RawFrame {
  const cropped = allocateFrameBuffer(frame.format, rect);
  const origins = getPlaneSizes(frame.format, { width: rect.x, height: rect.y });
  getPlaneSizes(frame.format, rect).forEach(({ height: rowCount }, planeIndex) => {
    const source = frame.planes[planeIndex]!;
    const target = cropped.planes[planeIndex]!;
    const origin = origins[planeIndex]!;
    const firstOffset =
      source.offset + origin.height * source.stride + origin.width * getBytesPerSample(frame.format);
    for (let row = 0; row < rowCount; row++) {
      const rowOffset = firstOffset + row * source.stride;
      cropped.data.set(
        frame.data.subarray(rowOffset, rowOffset + target.stride),
        target.offset + row * target.stride,
      );
    }
  });
  return { ...frame, ...cropped };
}

export function copyFrame(frame: RawFrame): RawFrame {
  return cropFrame(frame, { x: 0, y: 0, width: frame.width, height: frame.height });
}

/** The smallest pixel rectangle that covers `region` plus `margin`, with edges on multiples of `alignment`. */
export function toPixelRect(region: Rect, size: Size, alignment: number, margin = 0): Rect {
  const [x, width] = coverInterval(region.x, region.width, size.width);
  const [y, height] = coverInterval(region.y, region.height, size.height);
  return { x, y, width, height };

  function coverInterval(start: number, length: number, extent: number): [number, number] {
    const lastBlockStart = Math.floor(Math.max(0, extent - 2) / alignment) * alignment;
    const first = clamp(Math.floor((start * extent - margin) / alignment) * alignment, 0, lastBlockStart);
    const end = roundUp((start + length) * extent + margin, alignment);
    return [first, clamp(end, first + alignment, extent) - first];
  }
}

export function normalizeRect(rect: Rect, { width, height }: Size): Rect {
  return { x: rect.x / width, y: rect.y / height, width: rect.width / width, height: rect.height / height };
}
