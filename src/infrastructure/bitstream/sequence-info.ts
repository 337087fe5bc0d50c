import type { ColorSpace } from '../../domain/color';
import type { Size } from '../../domain/geometry';

/** Colour signalling as a file states it. A field that it leaves unspecified is undefined. */
export type ColorTags = Partial<ColorSpace>;

/** What the sequence header of a stream says about its frames. */
export interface SequenceInfo {
  bitDepth: number;
  colorTags: ColorTags;
  /** Chroma is not subsampled (4:4:4). */
  hasFullChroma: boolean;
  interlaced: boolean;
  /** Visible size. Undefined for codecs whose frames each state their own. */
  size?: Size;
}

/** The H.273 matrix of streams whose planes hold G, B and R. */
export const IDENTITY_MATRIX = 0;

const UNSPECIFIED_CODE_POINTS = [2, 3];

/** Builds tags from H.273 code points, leaving out those that are reserved or mean "unspecified". */
export function createColorTags(codePoints: readonly (number | undefined)[], fullRange?: boolean): ColorTags {
  const [primaries, transfer, matrix] = codePoints.map((codePoint) =>
    codePoint !== undefined && UNSPECIFIED_CODE_POINTS.includes(codePoint) ? undefined : codePoint,
  );
  // 0 is reserved for primaries and transfer, but is a valid matrix.
  return { primaries: primaries || undefined, transfer: transfer || undefined, matrix, fullRange };
}
