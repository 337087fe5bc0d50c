import { concatBytes, encodeUint, readUint } from './bytes';

/** SMPTE ST 2086 values. */
export interface MasteringDisplay {
  /** CIE 1931 x and y of red, green, blue and the white point. */
  chromaticities: number[];
  /** In cd/m². */
  maxLuminance: number;
  minLuminance: number;
}

const CHROMATICITY_SCALE = 50_000;
const LUMINANCE_SCALE = 10_000;
/** `mdcv` orders the primaries green, blue, red. */
const MDCV_CHROMATICITY_ORDER = [2, 3, 4, 5, 0, 1, 6, 7];

/** Returns the payload of an `mdcv` box. */
export function encodeMasteringDisplay({
  chromaticities,
  maxLuminance,
  minLuminance,
}: MasteringDisplay): Uint8Array {
  return concatBytes([
    ...MDCV_CHROMATICITY_ORDER.map((index) =>
      encodeUint(Math.round(chromaticities[index]! * CHROMATICITY_SCALE), 2),
    ),
    ...[maxLuminance, minLuminance].map((luminance) =>
      encodeUint(Math.round(luminance * LUMINANCE_SCALE), 4),
    ),
  ]);
}

/** Converts the fixed-point layout of AV1's metadata and VP9's `SmDm` box to the payload of an `mdcv` box. */
export function convertFixedPointMasteringDisplay(bytes: Uint8Array): Uint8Array {
  return encodeMasteringDisplay({
    chromaticities: Array.from({ length: 8 }, (_, index) => readUint(bytes, 2 * index, 2) / 2 ** 16),
    maxLuminance: readUint(bytes, 16, 4) / 2 ** 8,
    minLuminance: readUint(bytes, 20, 4) / 2 ** 14,
  });
}
