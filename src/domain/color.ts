/** Colour signalling as ITU-T H.273 code points. Never "unspecified": the probe resolves missing tags. */
export interface ColorSpace {
  primaries: number;
  transfer: number;
  matrix: number;
  fullRange: boolean;
}

export const PRIMARIES = { bt709: 1, bt470bg: 5, smpte170m: 6, bt2020: 9, displayP3: 12 } as const;
export const TRANSFER = { bt709: 1, smpte170m: 6, srgb: 13, pq: 16, hlg: 18 } as const;
export const MATRIX = { bt709: 1, bt470bg: 5, smpte170m: 6, bt2020: 9 } as const;

/** The weights of red, green and blue in luma. */
export function getLumaCoefficients(matrix: number): [number, number, number] {
  if (matrix === MATRIX.bt2020) return [0.2627, 0.678, 0.0593];
  if (matrix === MATRIX.bt470bg || matrix === MATRIX.smpte170m) return [0.299, 0.587, 0.114];
  return [0.2126, 0.7152, 0.0722];
}
