import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCapability, createVideoInfo, LIMIT_8K } from '../../test/support/records';
import { computeOutputSize } from './output-size';

const LIMIT_4K = { ...LIMIT_8K, maxWidth: 3840, maxHeight: 2160, maxPixels: 3840 * 2160 };

function computeSize(source, scale, { limits = [LIMIT_8K], targetFps = 'original' } = {}) {
  return computeOutputSize(createVideoInfo(source), { scale, targetFps }, createCapability(limits));
}

describe('computeOutputSize', () => {
  it('multiplies the display size by the scale', () => {
    expect(computeSize({ width: 1280, height: 720 }, 1.5)).toEqual({
      width: 1920,
      height: 1080,
      scale: 1.5,
      limit: null,
    });
  });

  it('rounds odd lengths down to even', () => {
    expect(computeSize({ width: 161, height: 121 }, 1)).toMatchObject({ width: 160, height: 120 });
  });

  it.each([
    [3840, 2160, 7680, 4320],
    [2160, 3840, 4320, 7680],
    [2160, 2160, 4320, 4320],
  ])('clamps %ix%i to %ix%i', (sourceWidth, sourceHeight, width, height) => {
    expect(computeSize({ width: sourceWidth, height: sourceHeight }, 4)).toEqual({
      width,
      height,
      scale: 2,
      limit: '8k',
    });
  });

  it("clamps to the encoder's limit", () => {
    expect(computeSize({}, 4, { limits: [LIMIT_4K] })).toEqual({
      width: 3840,
      height: 2160,
      scale: 3,
      limit: 'device',
    });
  });

  it("applies the encoder's limit in coded orientation", () => {
    const portrait = { width: 720, height: 1280, rotationDeg: 90 };
    expect(computeSize(portrait, 4, { limits: [LIMIT_4K] })).toMatchObject({ width: 2160, height: 3840 });
  });

  it('uses the limit of the target frame rate', () => {
    const limits = [{ ...LIMIT_8K, maxFps: 30 }, LIMIT_4K];
    expect(computeSize({}, 4, { limits }).scale).toBe(4);
    expect(computeSize({}, 4, { limits, targetFps: 120 }).scale).toBe(3);
  });

  it('gives an even size within 8K for any source and scale', () => {
    const lengths = [fc.integer({ min: 2, max: 7680 }), fc.integer({ min: 2, max: 4320 })];
    const property = fc.property(...lengths, fc.integer({ min: 10, max: 40 }), (width, height, tenths) => {
      const size = computeSize({ width, height }, tenths / 10);
      expect([size.width % 2, size.height % 2]).toEqual([0, 0]);
      expect(Math.max(size.width, size.height)).toBeLessThanOrEqual(7680);
      expect(Math.min(size.width, size.height)).toBeLessThanOrEqual(4320);
    });
    fc.assert(property, { seed: 1 });
  });
});
