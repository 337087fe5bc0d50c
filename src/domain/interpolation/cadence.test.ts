import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CadenceRetimer, MAX_LEAD_US } from './cadence';
import { getDurationUs, type FramePair } from './frame-pair';

/** `spans` are each pair's length in frames of `frameUs`, and `distances` how far the picture moves in it. */
function retimeClip(spans: number[], distances: number[], frameUs = 30_000, cutIndex = -1) {
  let endUs = 0;
  const pairs = spans.map((span, index): FramePair => {
    const range = { startUs: endUs, endUs: (endUs += span * frameUs) };
    return {
      ...range,
      repeatCount: span - 1,
      distance: distances[index] ?? 1,
      change: 50,
      similarity: 1,
      residual: 0,
    };
  });
  const retimer = new CadenceRetimer();
  const ranges = pairs.map((current, index) =>
    retimer.retimePair({ previous: pairs[index - 1], current, next: pairs[index + 1] }, index !== cutIndex),
  );
  const leadsUs = ranges.map((range, index) => pairs[index]!.endUs - range.endUs);
  return { ranges, leadsUs, durationsUs: ranges.map(getDurationUs) };
}

it('evens out 24 fps inside 30', () => {
  expect(retimeClip([2, 1, 1, 1, 2, 1, 1, 1], []).durationsUs).toEqual(Array(8).fill(37_500));
});

it('evens out 25 fps inside 30 once it has seen one period', () => {
  expect(retimeClip([2, 1, 1, 1, 1, 2, 1, 1, 1, 1], []).durationsUs.slice(5)).toEqual(Array(5).fill(36_000));
});

it('evens out 24 fps inside 60 once it has seen two periods', () => {
  expect(retimeClip([3, 2, 3, 2, 3, 2, 3, 2], [], 16_000).durationsUs.slice(4)).toEqual(
    Array(4).fill(40_000),
  );
});

it.each([
  ['a dropped frame', [1, 2, 1], [1, 2, 1]],
  ['animation on twos', [2, 2, 2], [1, 1, 1]],
  ['uneven motion without repeats', [1, 1, 1], [1, 5, 0.2]],
])('keeps the timestamps of %s', (_, spans, distances) => {
  expect(retimeClip(spans, distances).leadsUs).toEqual([0, 0, 0]);
});

it('shows a cut at its own timestamp', () => {
  expect(retimeClip([2, 1, 1], [], 30_000, 1).leadsUs).toEqual([22_500, 0, 0]);
});

it('gives consecutive, non-empty ranges close to the sound for any cadence', () => {
  const spans = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 40, size: 'max' });
  const distances = fc.array(fc.integer({ min: 0, max: 4 }));
  const property = fc.property(spans, distances, fc.constantFrom(16_667, 33_333, 41_667), (...parameters) => {
    const { ranges, leadsUs, durationsUs } = retimeClip(...parameters);
    expect(ranges.slice(1).map(({ startUs }) => startUs)).toEqual(
      ranges.slice(0, -1).map(({ endUs }) => endUs),
    );
    expect(Math.min(...durationsUs)).toBeGreaterThan(0);
    expect(Math.max(...leadsUs.map(Math.abs))).toBeLessThanOrEqual(MAX_LEAD_US);
  });
  fc.assert(property, { seed: 2430 });
});
