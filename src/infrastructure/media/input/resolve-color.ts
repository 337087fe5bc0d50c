import { MATRIX, PRIMARIES, TRANSFER, type ColorSpace } from '../../../domain/color';
import type { Size } from '../../../domain/geometry';
import { IDENTITY_MATRIX, type ColorTags } from '../../bitstream/sequence-info';

const PAL_HEIGHTS = [288, 576];

export function isHdrTransfer(transfer: number | undefined): boolean {
  return transfer === TRANSFER.pq || transfer === TRANSFER.hlg;
}

/**
 * Combines the tags of a bitstream and its container, and fills the gaps with what players assume at this
 * size. Outputs are always tagged, so an untagged SD clip keeps its colours once it is HD.
 */
export function resolveColor(bitstreamTags: ColorTags, containerTags: ColorTags, size: Size): ColorSpace {
  // Remuxers often mislabel the container, so it takes precedence only where it alone signals HDR.
  const prefersContainer = isHdrTransfer(containerTags.transfer) && !isHdrTransfer(bitstreamTags.transfer);
  const [first, second] = prefersContainer ? [containerTags, bitstreamTags] : [bitstreamTags, containerTags];
  const transfer = first.transfer ?? second.transfer ?? TRANSFER.bt709;
  const primaries = first.primaries ?? second.primaries;
  // Subsampled video cannot be RGB, so an identity matrix here is a zeroed field.
  const matrix =
    [first.matrix, second.matrix].find((value) => value !== undefined && value !== IDENTITY_MATRIX) ??
    inferMatrix(primaries, transfer, size);
  return {
    primaries: primaries ?? inferPrimaries(matrix, size),
    transfer,
    matrix,
    fullRange: bitstreamTags.fullRange ?? containerTags.fullRange ?? false,
  };
}

function inferMatrix(primaries: number | undefined, transfer: number, size: Size): number {
  if (primaries === PRIMARIES.bt2020 || isHdrTransfer(transfer)) return MATRIX.bt2020;
  return isHighDefinition(size) ? MATRIX.bt709 : MATRIX.smpte170m;
}

function inferPrimaries(matrix: number, size: Size): number {
  if (matrix === MATRIX.bt2020) return PRIMARIES.bt2020;
  if (matrix === MATRIX.bt709 || isHighDefinition(size)) return PRIMARIES.bt709;
  return PAL_HEIGHTS.includes(size.height) ? PRIMARIES.bt470bg : PRIMARIES.smpte170m;
}

function isHighDefinition({ width, height }: Size): boolean {
  return Math.max(width, height) >= 1280 || Math.min(width, height) >= 720;
}
