import { describe, expect, it } from 'vitest';
import { createCapability, createVideoInfo, LIMIT_8K } from '../../test/support/records';
import { TRANSFER } from './color';
import {
  findExportBlocker,
  getOutputHdrFormat,
  listExportWarnings,
  listFrameRateOptions,
} from './export-rules';

function createDolbyVisionInfo(dolbyVisionProfile, transfer) {
  const color = { primaries: 9, matrix: 9, fullRange: false, transfer };
  return createVideoInfo({ hdr: 'dolbyVision', bitDepth: 10, dolbyVisionProfile, color });
}

describe('listFrameRateOptions', () => {
  it.each([
    [23.976, ['original', 60, 120]],
    [59.94, ['original', 120]],
    [60.056, ['original', 120]],
    [119.88, ['original']],
  ])('offers a %d fps source %j', (fps, expected) => {
    const options = listFrameRateOptions(createVideoInfo({ fps }), createCapability());
    expect(options.map(({ targetFps }) => targetFps)).toEqual(expected);
  });

  it('marks 120 as unsupported when no encoder reaches it', () => {
    const options = listFrameRateOptions(createVideoInfo(), createCapability([{ ...LIMIT_8K, maxFps: 60 }]));
    expect(options.map(({ supported }) => supported)).toEqual([true, true, false]);
  });
});

describe('Dolby Vision', () => {
  it.each([
    ['8.4', 'hlg', TRANSFER.hlg],
    ['8.1', 'hdr10', TRANSFER.pq],
  ])('writes profile %s as %s, with a warning, if the encoder lacks it', (profile, expected, transfer) => {
    const source = createDolbyVisionInfo(profile, transfer);
    expect(getOutputHdrFormat(source, createCapability())).toBe(expected);
    expect(listExportWarnings(source, createCapability())).toEqual(['dolbyVisionDropped']);
  });

  it('keeps a profile that the encoder has', () => {
    const source = createDolbyVisionInfo('8.4', TRANSFER.hlg);
    expect(getOutputHdrFormat(source, createCapability(undefined, ['8.4']))).toBe('dolbyVision');
  });
});

describe('findExportBlocker', () => {
  it.each([
    [null, {}, 60],
    [null, { fps: 240 }, 'original'],
    ['hdrUnsupported', { bitDepth: 10 }, 'original'],
    ['sourceTooLarge', { width: 8192, height: 4320 }, 'original'],
    ['frameRateUnsupported', { fps: 60 }, 60],
  ])('returns %s for source %j at rate %s', (expected, source, targetFps) => {
    expect(findExportBlocker(createVideoInfo(source), { targetFps }, createCapability([LIMIT_8K]))).toBe(
      expected,
    );
  });
});
