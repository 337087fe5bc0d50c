import { describe, expect, it } from 'vitest';
import { computeSteadyFrameTime } from './measure-frame-time';

describe('computeSteadyFrameTime', () => {
  it('leaves out the initial burst', () => {
    expect(computeSteadyFrameTime([3000, 3010, 3020, 3600, 4000, 4400, 4800, 5200])).toBe(400);
  });

  it('returns null until enough frames follow the warm-up', () => {
    expect(computeSteadyFrameTime([0, 2000, 4000, 6000])).toBeNull();
  });
});
