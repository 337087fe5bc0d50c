import { describe, expect, it } from 'vitest';
import { MATRIX, PRIMARIES, TRANSFER } from '../../../domain/color';
import { resolveColor } from './resolve-color';

const HD = { width: 1920, height: 1080 };
const BT709 = { primaries: PRIMARIES.bt709, transfer: TRANSFER.bt709, matrix: MATRIX.bt709 };
const HLG = { primaries: PRIMARIES.bt2020, transfer: TRANSFER.hlg, matrix: MATRIX.bt2020 };

describe('resolveColor', () => {
  it.each([
    { width: 720, height: 480, matrix: MATRIX.smpte170m, primaries: PRIMARIES.smpte170m },
    { width: 720, height: 576, matrix: MATRIX.smpte170m, primaries: PRIMARIES.bt470bg },
    { width: 480, height: 854, matrix: MATRIX.smpte170m, primaries: PRIMARIES.smpte170m },
    { width: 1280, height: 536, matrix: MATRIX.bt709, primaries: PRIMARIES.bt709 },
  ])('infers the colour of an untagged $width x $height clip', ({ width, height, ...expected }) => {
    expect(resolveColor({}, {}, { width, height })).toEqual({
      ...expected,
      transfer: TRANSFER.bt709,
      fullRange: false,
    });
  });

  it('prefers the bitstream to the container', () => {
    expect(resolveColor({ matrix: MATRIX.bt470bg }, BT709, HD)).toMatchObject({
      ...BT709,
      matrix: MATRIX.bt470bg,
    });
  });

  it('keeps HDR that only the container signals', () => {
    expect(resolveColor(BT709, HLG, HD)).toMatchObject(HLG);
  });

  it('infers BT.2020 from an HDR transfer', () => {
    expect(resolveColor({ transfer: TRANSFER.hlg }, {}, HD)).toMatchObject(HLG);
  });
});
