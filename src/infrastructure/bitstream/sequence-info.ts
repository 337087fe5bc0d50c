import type { ColorSpace } from '../../domain/color';
import type { Size } from '../../domain/geometry';

/** Colour signalling as a file states it. A field that it leaves unspecified is undefined. */
export type ColorTags = Partial<ColorSpace>;

/** What the sequence header of a stream says about its frames. */
export interface SequenceInfo {
  bitDepth: number;
  colorTags: ColorTags;
  interlaced: boolean;
  /** Visible size. Undefined for codecs whose frames each state their own. */
  size?: Size;
}

const UNSPECIFIED_CODE_POINTS = [0, 2, 3];

/** Builds tags from H.273 code points, leaving out those that are reserved or mean "unspecified". */
export function createColorTags(
  [primaries, transfer, matrix]: readonly (number | undefined)[],
  fullRange?: boolean,
): ColorTags {
  return {
    primaries: omitUnspecified(primaries),
    transfer: omitUnspecified(transfer),
    matrix: omitUnspecified(matrix),
    fullRange,
  };
}

function omitUnspecified(codePoint: number | undefined): number | undefined {
  return codePoint === undefined || UNSPECIFIED_CODE_POINTS.includes(codePoint) ? undefined : codePoint;
}
