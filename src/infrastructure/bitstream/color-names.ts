import { MATRIX, PRIMARIES, TRANSFER, type ColorSpace } from '../../domain/color';

const PRIMARIES_NAMES: Record<number, string> = {
  [PRIMARIES.bt470bg]: 'bt470bg',
  [PRIMARIES.smpte170m]: 'smpte170m',
  [PRIMARIES.bt2020]: 'bt2020',
  [PRIMARIES.displayP3]: 'smpte432',
};
const TRANSFER_NAMES: Record<number, string> = {
  [TRANSFER.smpte170m]: 'smpte170m',
  [TRANSFER.srgb]: 'iec61966-2-1',
  [TRANSFER.pq]: 'pq',
  [TRANSFER.hlg]: 'hlg',
};
const MATRIX_NAMES: Record<number, string> = {
  [MATRIX.bt470bg]: 'bt470bg',
  [MATRIX.smpte170m]: 'smpte170m',
  [MATRIX.bt2020]: 'bt2020-ncl',
};

/** The WebCodecs names of `color`. A code point that has none (BT.2020's SDR curve, xvYCC) becomes BT.709. */
export function toNamedColorSpace({
  primaries,
  transfer,
  matrix,
  fullRange,
}: ColorSpace): VideoColorSpaceInit {
  // TypeScript's DOM types lack the wide-gamut and HDR names of the specification.
  return {
    primaries: PRIMARIES_NAMES[primaries] ?? 'bt709',
    transfer: TRANSFER_NAMES[transfer] ?? 'bt709',
    matrix: MATRIX_NAMES[matrix] ?? 'bt709',
    fullRange,
  } as VideoColorSpaceInit;
}
