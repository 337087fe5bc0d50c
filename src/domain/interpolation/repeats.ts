export interface MeasuredFrame {
  timestampUs: number;
  /** Difference from the preceding frame in its most changed block, in 8-bit codes. Infinity for the first. */
  change: number;
}

export interface RepeatDecision<Frame> {
  kept: Frame[];
  dropped: Frame[];
}

/**
 * A repeat differs only by coding noise: under this many codes, and a small part of the changes around it.
 * Repeats in training clips encoded by x264 at CRF 23 and 28 reached 8 codes and a ratio of about 0.15.
 */
const MAX_REPEAT_CHANGE = 9;
const MAX_REPEAT_CHANGE_RATIO = 0.16;

/** Animation on threes at 24 fps holds a picture for 125 ms. A longer hold is a real pause. */
const MAX_HOLD_US = 140_000;

/**
 * Finds frames that only repeat the picture before them. The threshold is relative to the changes on both
 * sides, so the uniformly small changes of a dark or slow scene never qualify.
 */
export class RepeatFilter<Frame extends MeasuredFrame> {
  private lastKept: MeasuredFrame | undefined;
  private candidates: Frame[] = [];

  /** Returns the frames that `frame` decides, in order. A possible repeat is withheld until its run ends. */
  push(frame: Frame): RepeatDecision<Frame> {
    const { lastKept } = this;
    const isShortHold = lastKept !== undefined && frame.timestampUs - lastKept.timestampUs <= MAX_HOLD_US;
    if (isShortHold && isNegligible(frame, lastKept)) {
      this.candidates.push(frame);
      return { kept: [], dropped: [] };
    }
    const run = this.flush();
    this.lastKept = frame;
    return isShortHold && run.every((candidate) => isNegligible(candidate, frame))
      ? { kept: [frame], dropped: run }
      : { kept: [...run, frame], dropped: [] };
  }

  /** Returns the withheld frames. At the end of a clip no motion follows them, so they are kept. */
  flush(): Frame[] {
    return this.candidates.splice(0);
  }
}

/** Whether `change` is mere coding noise beside the change of an adjacent frame. */
export function isNegligible({ change }: { change: number }, adjacent: { change: number }): boolean {
  return change < Math.min(MAX_REPEAT_CHANGE, adjacent.change * MAX_REPEAT_CHANGE_RATIO);
}
