import { clamp } from '../geometry';
import type { TimeRange } from '../video';
import { getDurationUs, listNeighbours, type FramePair, type Neighbourhood } from './frame-pair';

/** Pairs from one inserted repeat to the next: 4 for 24 fps inside 30, which is assumed until measured. */
const DEFAULT_PERIOD = 4;
const MAX_PERIOD = 6;

/** The picture never leads the sound by more than this. */
export const MAX_LEAD_US = 34_000;

/**
 * Evens out the intervals around dropped repeats.
 *
 * A repeat either replaced a picture (animation on twos, a dropped frame) or was inserted to pad the rate
 * (24 fps inside 30). In the first case the motion across the gap is as long as the gap, and the timestamps
 * are right. In the second it is one ordinary step, so the surplus time is shared among the following pairs.
 */
export class CadenceRetimer {
  /** How much earlier than its timestamp the latest frame is shown. */
  private leadUs = 0;
  private leadDecrementUs = 0;
  private pairsSinceInsertion = Infinity;

  /** Returns when the current pair is shown. Call it for every pair, in order. */
  retimePair(pairs: Neighbourhood<FramePair>, isContinuous: boolean): TimeRange {
    const startUs = pairs.current.startUs - this.leadUs;
    if (isContinuous) this.updateLead(measureSurplusUs(pairs));
    else this.leadUs = 0;
    this.pairsSinceInsertion++;
    return { startUs, endUs: pairs.current.endUs - this.leadUs };
  }

  private updateLead(surplusUs: number): void {
    if (surplusUs > 0) {
      const period = this.pairsSinceInsertion <= MAX_PERIOD ? this.pairsSinceInsertion : DEFAULT_PERIOD;
      this.leadUs += surplusUs;
      this.leadDecrementUs = this.leadUs / period;
      this.pairsSinceInsertion = 0;
    }
    this.leadUs = clamp(this.leadUs - this.leadDecrementUs, 0, MAX_LEAD_US);
  }
}

/** The part of the current pair's duration that inserted repeats added. */
function measureSurplusUs(pairs: Neighbourhood<FramePair>): number {
  const { current } = pairs;
  const reference = listNeighbours(pairs).find((pair) => pair.repeatCount === current.repeatCount - 1);
  if (!reference) return 0;
  const durationRatio = getDurationUs(current) / getDurationUs(reference);
  // The geometric mean separates a distance ratio of 1 (inserted) from one of durationRatio (replaced).
  const isInserted = current.distance < reference.distance * Math.sqrt(durationRatio);
  return isInserted ? getDurationUs(current) - getDurationUs(reference) : 0;
}
