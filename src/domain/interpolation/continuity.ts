import type { TimeRange } from '../video';
import { getDurationUs, listNeighbours, type FramePair, type Neighbourhood } from './frame-pair';

/** In 8-bit codes. Frames that differ by less show the same picture. */
const MAX_STILL_CHANGE = 0.25;

/** A variable-rate recorder writes no frames while nothing moves, so a longer interval is a pause. */
const MAX_INTERVAL_US = 260_000;

const MAX_CUT_SIMILARITY = 0.5;
const MIN_CUT_RESIDUAL = 2;
const MIN_CUT_RESIDUAL_RATIO = 2;

/** Motion over a much longer or shorter interval says little about acceleration. */
const MAX_INTERVAL_RATIO = 3;

/** Whether frames may be made within a pair. If not, its first frame is shown until its second is due. */
export function hasContinuousMotion(pairs: Neighbourhood<FramePair>): boolean {
  const { current } = pairs;
  return current.change > MAX_STILL_CHANGE && getDurationUs(current) <= MAX_INTERVAL_US && !isCut(pairs);
}

export function isCut(pairs: Neighbourhood<FramePair>): boolean {
  const { similarity, residual } = pairs.current;
  if (similarity > MAX_CUT_SIMILARITY || residual < MIN_CUT_RESIDUAL) return false;
  return listNeighbours(pairs).every((pair) => residual > pair.residual * MIN_CUT_RESIDUAL_RATIO);
}

/** Duration of `neighbour` relative to `current`, or 0 if its motion should not bend the current path. */
export function getRelativeInterval(current: TimeRange, neighbour: TimeRange): number {
  const ratio = getDurationUs(neighbour) / getDurationUs(current);
  return ratio >= 1 / MAX_INTERVAL_RATIO && ratio <= MAX_INTERVAL_RATIO ? ratio : 0;
}
