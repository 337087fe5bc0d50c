import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { OutputSchedule, SNAP_US } from './schedule';

interface Clip {
  timestampsUs: number[];
  endUs: number;
  fps: number;
}

const SOURCE_RATES = [24000 / 1001, 24, 25, 30000 / 1001, 30, 50, 60000 / 1001, 60];

const constantIntervals = fc
  .tuple(fc.constantFrom(...SOURCE_RATES), fc.integer({ min: 1, max: 100 }))
  .map(([rate, frameCount]) => Array<number>(frameCount).fill(1e6 / rate));
const variableIntervals = fc.array(fc.integer({ min: 16_667, max: 200_000 }), {
  minLength: 1,
  maxLength: 60,
});
const clips = fc
  .tuple(fc.oneof(constantIntervals, variableIntervals), fc.constantFrom(60, 120), fc.nat(1e9))
  .map((parameters) => createClip(...parameters));

function createClip(intervalsUs: number[], fps: number, startUs = 0): Clip {
  let timeUs = startUs;
  const endsUs = intervalsUs.map((intervalUs) => Math.round((timeUs += intervalUs)));
  return { timestampsUs: [startUs, ...endsUs.slice(0, -1)], endUs: endsUs.at(-1)!, fps };
}

/** Each output frame, with the instant of the source that it shows. */
function scheduleClip({ timestampsUs, endUs: clipEndUs, fps }: Clip) {
  const schedule = new OutputSchedule(timestampsUs[0]!, fps);
  return timestampsUs.flatMap((startUs, index) => {
    const remainingCount = timestampsUs.length - index - 1;
    const endUs = timestampsUs[index + 1] ?? clipEndUs;
    const frames =
      remainingCount === 0
        ? schedule.takeRemainder(clipEndUs)
        : schedule.takeInterval({ startUs, endUs }, remainingCount === 1 ? clipEndUs : undefined);
    return frames.map((frame) => ({ ...frame, shownUs: startUs + frame.time * (endUs - startUs) }));
  });
}

function assertForAllClips(check: (clip: Clip, frames: ReturnType<typeof scheduleClip>) => void): void {
  fc.assert(
    fc.property(clips, (clip) => check(clip, scheduleClip(clip))),
    { seed: 60120, numRuns: 300 },
  );
}

describe('for any clip', () => {
  it('every output frame lasts one period, to the microsecond', () => {
    assertForAllClips(({ fps }, frames) => {
      expect(frames.filter(({ durationUs }) => Math.abs(durationUs - 1e6 / fps) >= 1)).toEqual([]);
    });
  });

  it('each output frame starts where the one before ends', () => {
    assertForAllClips(({ timestampsUs }, frames) => {
      const endsUs = frames.map(({ timestampUs, durationUs }) => timestampUs + durationUs);
      expect(frames.map(({ timestampUs }) => timestampUs)).toEqual([timestampsUs[0], ...endsUs.slice(0, -1)]);
    });
  });

  it('the length stays within one output frame', () => {
    assertForAllClips(({ endUs, fps }, frames) => {
      const { timestampUs, durationUs } = frames.at(-1)!;
      expect(Math.abs(timestampUs + durationUs - endUs)).toBeLessThan(1e6 / fps);
    });
  });

  it('the first and last source frames are kept', () => {
    assertForAllClips(({ timestampsUs }, frames) => {
      expect([frames[0]!.shownUs, frames.at(-1)!.shownUs]).toEqual([timestampsUs[0], timestampsUs.at(-1)]);
    });
  });

  it('frames before the last show the source at their own timestamp', () => {
    assertForAllClips(({ timestampsUs }, frames) => {
      const errorsUs = frames
        .slice(0, -1)
        .map(({ shownUs, timestampUs }) => Math.abs(shownUs - Math.min(timestampUs, timestampsUs.at(-1)!)));
      expect(Math.max(...errorsUs)).toBeLessThanOrEqual(SNAP_US);
    });
  });

  it('time is at least 0 and below 1', () => {
    assertForAllClips((_, frames) => {
      expect(frames.filter(({ time }) => !(time >= 0 && time < 1))).toEqual([]);
    });
  });
});

it.each(SOURCE_RATES)('does not drift over ten minutes at %f fps', (rate) => {
  const frames = scheduleClip(createClip(Array<number>(Math.ceil(601 * rate)).fill(1e6 / rate), 120));
  const { timestampUs, shownUs } = frames[600 * 120]!;
  expect(timestampUs).toBe(600e6);
  expect(Math.abs(shownUs - 600e6)).toBeLessThanOrEqual(SNAP_US);
});

it('keeps a last frame that is shorter than an output frame without lengthening the clip', () => {
  const frames = scheduleClip(createClip([40_000, 5000], 60));
  expect(frames.map(({ shownUs }) => Math.round(shownUs))).toEqual([0, 16_667, 40_000]);
});

it('shows source frames unchanged when their timestamps are rounded to milliseconds', () => {
  const frames = scheduleClip(createClip([33_000, 34_000, 33_000], 60));
  expect(frames.map(({ time }) => time === 0)).toEqual([true, false, true, false, true, true]);
});
