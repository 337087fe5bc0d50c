import { describe, expect, it } from 'vitest';
import { buildEncoderCodecString, type StreamShape } from './codec-strings';

const FULL_HD: StreamShape = { width: 1920, height: 1080, fps: 30, bitrate: 16_000_000, bitDepth: 8 };
const PORTRAIT_8K: StreamShape = { ...FULL_HD, width: 4320, height: 7680 };

describe('buildEncoderCodecString', () => {
  it.each<[string, Partial<StreamShape>, string]>([
    ['size', {}, 'avc1.640028'],
    ['frame rate', { fps: 120 }, 'avc1.640033'],
    ['bitrate', { bitrate: 40_000_000 }, 'avc1.64002a'],
  ])('chooses the lowest level that holds the %s', (_, shape, expected) => {
    expect(buildEncoderCodecString('avc', { ...FULL_HD, ...shape })).toBe(expected);
  });

  it('rules out H.264 at 8K', () => {
    expect(buildEncoderCodecString('avc', PORTRAIT_8K)).toBeNull();
  });

  it('uses a 10-bit profile, and never H.264, for 10-bit frames', () => {
    const codecs = ['avc', 'hevc', 'vp9'] as const;
    const strings = codecs.map((codec) => buildEncoderCodecString(codec, { ...PORTRAIT_8K, bitDepth: 10 }));
    expect(strings).toEqual([null, 'hvc1.2.4.L183.B0', 'vp09.02.61.10']);
  });
});
