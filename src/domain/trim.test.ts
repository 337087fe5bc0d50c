import { describe, expect, it } from 'vitest';
import { clampTrim, createCenteredRange } from './trim';

describe('clampTrim', () => {
  it('lengthens a range to 1 s', () => {
    expect(clampTrim({ trimStartMs: 2000, trimEndMs: 2100 }, 5000)).toEqual({
      trimStartMs: 2000,
      trimEndMs: 3000,
    });
  });

  it('keeps a range inside the clip', () => {
    expect(clampTrim({ trimStartMs: 4900, trimEndMs: 9000 }, 5000)).toEqual({
      trimStartMs: 4000,
      trimEndMs: 5000,
    });
  });

  it('keeps a clip shorter than 1 s whole', () => {
    expect(clampTrim({ trimStartMs: 100, trimEndMs: 200 }, 400)).toEqual({ trimStartMs: 0, trimEndMs: 400 });
  });
});

describe('createCenteredRange', () => {
  it('shifts a range that would pass the end of the trim', () => {
    const range = createCenteredRange({ trimStartMs: 1000, trimEndMs: 6000 }, 5900, 2000);
    expect(range).toEqual({ startUs: 4_000_000, endUs: 6_000_000 });
  });
});
