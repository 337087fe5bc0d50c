import type { TimeRange } from '../video';

export interface MotionStatistics {
  /** Correlation of the two frames' detail once they are aligned, from -1 to 1. Independent of exposure. */
  similarity: number;
  /** Mean luma difference that remains after alignment, in 8-bit codes. */
  residual: number;
  /** Mean displacement of the parts that changed, as a fraction of the frame's sides. */
  distance: number;
}

/** Two consecutive distinct frames. The range runs from the first one's timestamp to the second one's. */
export interface FramePair extends TimeRange, MotionStatistics {
  /** The second frame's `MeasuredFrame.change`. */
  change: number;
  /** Repeats of the first frame that were dropped between the two. */
  repeatCount: number;
}

/** An item with those beside it, which are undefined at the ends of a clip. */
export interface Neighbourhood<Item> {
  previous?: Item;
  current: Item;
  next?: Item;
}

export function getDurationUs({ startUs, endUs }: TimeRange): number {
  return endUs - startUs;
}

export function listNeighbours<Item>({ previous, next }: Neighbourhood<Item>): Item[] {
  return [previous, next].filter((item) => item !== undefined);
}
