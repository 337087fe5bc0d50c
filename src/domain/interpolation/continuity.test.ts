import { describe, expect, it } from 'vitest';
import { getRelativeInterval, hasContinuousMotion } from './continuity';
import type { FramePair } from './frame-pair';

const MOVING: FramePair = {
  startUs: 0,
  endUs: 40_000,
  change: 50,
  repeatCount: 0,
  similarity: 0.95,
  residual: 1,
  distance: 0.01,
};

describe('hasContinuousMotion', () => {
  it.each<[string, Partial<FramePair>, boolean]>([
    ['ordinary motion', {}, true],
    ['a flash, which keeps the detail', { similarity: 0.7, residual: 70 }, true],
    ['a small object that appears', { similarity: 0, residual: 1.2 }, true],
    ['a cut between similar shots', { similarity: 0.3, residual: 6 }, false],
    ['identical frames', { change: 0 }, false],
    ['a gap in a screen recording', { endUs: 2e6 }, false],
  ])('between moving pairs, for %s', (_, overrides, expected) => {
    expect(
      hasContinuousMotion({ previous: MOVING, current: { ...MOVING, ...overrides }, next: MOVING }),
    ).toBe(expected);
  });

  it('is true throughout turbulent motion', () => {
    const turbulent = { ...MOVING, similarity: 0.1, residual: 12 };
    expect(hasContinuousMotion({ previous: turbulent, current: turbulent, next: MOVING })).toBe(true);
  });

  it('is false for two cuts in a row', () => {
    const cut = { ...MOVING, similarity: 0.03, residual: 60 };
    expect(hasContinuousMotion({ previous: MOVING, current: cut, next: cut })).toBe(false);
  });
});

describe('getRelativeInterval', () => {
  it('is the ratio of the durations', () => {
    expect(getRelativeInterval(MOVING, { startUs: 40_000, endUs: 100_000 })).toBe(1.5);
  });

  it('is 0 for a much longer neighbour', () => {
    expect(getRelativeInterval(MOVING, { startUs: 40_000, endUs: 200_000 })).toBe(0);
  });
});
