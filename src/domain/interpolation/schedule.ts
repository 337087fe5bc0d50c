import type { FrameTiming } from '../frame';
import type { TimeRange } from '../video';

export interface ScheduledFrame extends FrameTiming {
  /** Position between two source frames, from 0 (exactly the first) up to but excluding 1. */
  time: number;
}

/** An output frame this close to a source frame shows it unchanged. Matroska rounds timestamps to 1 ms. */
export const SNAP_US = 1000;

/** Hands out evenly spaced output frames to consecutive source intervals. */
export class OutputSchedule {
  private nextIndex = 0;

  constructor(
    private readonly startUs: number,
    private readonly fps: number,
  ) {}

  /**
   * Takes the output frames between two source frames. Pass `clipEndUs` if the second is the clip's last,
   * so that an output frame is left for it.
   */
  takeInterval({ startUs, endUs }: TimeRange, clipEndUs = Infinity): ScheduledFrame[] {
    const indexLimit = Math.max(1, this.countFrames(clipEndUs) - 1);
    const frames: ScheduledFrame[] = [];
    while (this.nextIndex < indexLimit && this.getTimestampUs(this.nextIndex) < endUs - SNAP_US) {
      const timing = this.takeTiming();
      const elapsedUs = timing.timestampUs - startUs;
      frames.push({ ...timing, time: elapsedUs <= SNAP_US ? 0 : elapsedUs / (endUs - startUs) });
    }
    return frames;
  }

  /** Takes the output frames that show the last source frame: always at least one. */
  takeRemainder(clipEndUs: number): ScheduledFrame[] {
    const length = Math.max(1, this.countFrames(clipEndUs) - this.nextIndex);
    return Array.from({ length }, () => ({ ...this.takeTiming(), time: 0 }));
  }

  private takeTiming(): FrameTiming {
    const timestampUs = this.getTimestampUs(this.nextIndex++);
    return { timestampUs, durationUs: this.getTimestampUs(this.nextIndex) - timestampUs };
  }

  /** Computed from the index and never accumulated, so rounding cannot drift against the audio. */
  private getTimestampUs(index: number): number {
    return this.startUs + Math.round((index * 1e6) / this.fps);
  }

  private countFrames(endUs: number): number {
    return Math.round(((endUs - this.startUs) * this.fps) / 1e6);
  }
}
