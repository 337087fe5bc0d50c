import type { TimeRange } from '../video';
import { getDurationUs, listNeighbours, type FramePair, type Neighbourhood } from './frame-pair';
import { isNegligible } from './repeats';

/** In 8-bit codes. Frames that differ by less show the same picture. */
const MAX_STILL_CHANGE = 0.25;

/** A variable-rate recorder writes no frames while nothing moves, so a longer interval is a pause. */
const MAX_INTERVAL_US = 260_000;

/** On the training footage, cuts have a similarity of about 0.1 or less, and nine in ten other pairs 0.9. */
const MAX_CUT_SIMILARITY = 0.4;
/** A cut is a spike in the residual. Water, fire and failed motion give a plateau. */
const SPIKE = { minResidual: 1.5, minRatio: 1.8 };
/** Frames this unlike are a cut whatever their neighbours are, as around a shot of one frame. */
const UNRELATED = { maxSimilarity: 0.15, minResidual: 25 };

/** Motion over a much longer or shorter interval says little about acceleration. */
const MAX_INTERVAL_RATIO = 3;

/** Whether frames may be made within a pair. If not, its first frame is shown until its second is due. */
export function hasContinuousMotion(pairs: Neighbourhood<FramePair>): boolean {
  return !isPause(pairs) && !isCut(pairs);
}

function isPause(pairs: Neighbourhood<FramePair>): boolean {
  const { current } = pairs;
  if (current.change <= MAX_STILL_CHANGE || getDurationUs(current) > MAX_INTERVAL_US) return true;
  return listNeighbours(pairs).some((neighbour) => isNegligible(current, neighbour));
}

function isCut(pairs: Neighbourhood<FramePair>): boolean {
  const { similarity, residual } = pairs.current;
  if (similarity < UNRELATED.maxSimilarity && residual > UNRELATED.minResidual) return true;
  const limits = listNeighbours(pairs).map((neighbour) => neighbour.residual * SPIKE.minRatio);
  return similarity < MAX_CUT_SIMILARITY && residual > Math.max(SPIKE.minResidual, ...limits);
}

/** Duration of `neighbour` relative to `current`, or 0 if its motion should not bend the current path. */
export function getRelativeInterval(current: TimeRange, neighbour: TimeRange): number {
  const ratio = getDurationUs(neighbour) / getDurationUs(current);
  return ratio >= 1 / MAX_INTERVAL_RATIO && ratio <= MAX_INTERVAL_RATIO ? ratio : 0;
}
