import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { FixtureName } from '../../../test/fixtures/recipes';
import { searchBox } from '../../../test/support/media-edits';
import { readFixture } from '../../../test/support/media-fixtures';
import { concatBytes } from './bytes';
import { buildCodecString, buildDecoderRecord, parseDecoderRecord } from './decoder-record';
import { inspectKeyFrame } from './key-frame';
import { isSps, type NalCodec } from './nal-units';
import { addAvcReorderLimit, parseSps, setSpsColor } from './sps';

const SEED = 265;
/** Baseline profile, 176x144. */
const AVC_SPS_WITHOUT_VUI = Uint8Array.of(0x67, 0x42, 0x00, 0x0a, 0xf8, 0x58, 0x9c, 0x80);

function readRecord(codec: NalCodec, name: FixtureName): Uint8Array {
  return searchBox(readFixture(name), codec === 'avc' ? 'avcC' : 'hvcC')!;
}

function readSps(codec: NalCodec, name: FixtureName): Uint8Array {
  return parseDecoderRecord(codec, readRecord(codec, name)).nalUnits.find((nalUnit) =>
    isSps(codec, nalUnit),
  )!;
}

describe.each<[NalCodec, FixtureName, string]>([
  ['avc', '720p30-sound.mp4', 'avc1.64001f'],
  ['hevc', 'open-gop-hevc.mp4', 'hvc1.2.4.L30.90'],
])('an %s decoder record', (codec, name, codecString) => {
  const record = readRecord(codec, name);

  it('is rebuilt from its parameter sets as ffmpeg wrote it', () => {
    expect(buildDecoderRecord(codec, parseDecoderRecord(codec, record).nalUnits)).toEqual(record);
  });

  it('gives the codec string', () => {
    expect(buildCodecString(codec, record)).toBe(codecString);
  });
});

describe('setSpsColor', () => {
  const codePoint = fc.integer({ min: 4, max: 22 });
  const anyColor = fc.record({
    primaries: codePoint,
    transfer: codePoint,
    matrix: codePoint,
    fullRange: fc.boolean(),
  });

  it.each<[string, NalCodec, Uint8Array]>([
    ['without a VUI', 'avc', AVC_SPS_WITHOUT_VUI],
    ['without colour tags', 'avc', readSps('avc', 'moving-24fps.mp4')],
    ['with other colour tags', 'hevc', readSps('hevc', 'hdr10-hevc.mp4')],
  ])('writes any colour into an SPS %s', (_, codec, sps) => {
    const { size, bitDepth } = parseSps(codec, sps);
    const property = fc.property(anyColor, (color) => {
      expect(parseSps(codec, setSpsColor(codec, sps, color))).toMatchObject({
        size,
        bitDepth,
        colorTags: { ...color },
      });
    });
    fc.assert(property, { seed: SEED });
  });

  it('changes no bit of an SPS that already has the colour', () => {
    const sps = readSps('hevc', 'hdr10-hevc.mp4');
    expect(setSpsColor('hevc', sps, { primaries: 9, transfer: 16, matrix: 9, fullRange: false })).toEqual(
      sps,
    );
  });
});

describe('addAvcReorderLimit', () => {
  it('keeps an SPS that states a limit', () => {
    const sps = readSps('avc', 'moving-24fps.mp4');
    expect(addAvcReorderLimit(sps)).toBe(sps);
  });

  it('gives the same SPS whether or not it has to create the VUI', () => {
    const color = { primaries: 1, transfer: 1, matrix: 1, fullRange: false };
    const spsWithVui = setSpsColor('avc', AVC_SPS_WITHOUT_VUI, color);
    const limited = addAvcReorderLimit(spsWithVui);
    expect(limited).not.toEqual(spsWithVui);
    expect(limited).toEqual(setSpsColor('avc', addAvcReorderLimit(AVC_SPS_WITHOUT_VUI), color));
  });
});

describe('inspectKeyFrame', () => {
  it.each([
    ['avc', [0, 0, 1, 0x67, 100]],
    ['hevc', [0, 0, 1, 0x42, 1]],
    ['vp9', []],
    ['av1', [0x08]],
  ] as const)('throws at most a RangeError on an arbitrary %s sequence header', (codec, prefix) => {
    const property = fc.property(fc.uint8Array({ maxLength: 80, size: 'max' }), (bytes) => {
      try {
        inspectKeyFrame(codec, concatBytes([prefix, bytes]));
      } catch (error) {
        expect(error).toBeInstanceOf(RangeError);
      }
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});
