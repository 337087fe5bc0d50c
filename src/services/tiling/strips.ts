import { roundUp } from '../../domain/geometry';
import type { ComputeSession, Tensor } from '../../domain/ports/compute';

/** Full-width strips of equal height, so that one compiled program serves them all. */
export interface StripPlan {
  rowCount: number;
  stripHeight: number;
  /** First row of each strip. The last strip may extend past `rowCount`. */
  startRows: number[];
}

export interface StripConstraints {
  rowCount: number;
  /** Strips start on multiples of this. */
  alignment: number;
  /** Rows that each strip computes in addition to its own. */
  overlap: number;
  /** Size of one row of the largest tensor in the strip's graph. */
  bytesPerRow: number;
}

export interface TilingOptions {
  /** Upper bound on the largest tensor of a strip, overlap excluded. */
  maxTensorBytes?: number;
}

/** About four tensors of this size are live in a strip's graph, on the GPU or in each CPU worker. */
const MAX_TENSOR_BYTES = 32 * 2 ** 20;
/** Strips that exist only to occupy more workers add at most this fraction of redundant work. */
const MAX_PARALLEL_OVERHEAD = 0.25;

export function planStrips(
  { concurrency }: Pick<ComputeSession, 'concurrency'>,
  { rowCount, alignment, overlap, bytesPerRow }: StripConstraints,
  { maxTensorBytes = MAX_TENSOR_BYTES }: TilingOptions = {},
): StripPlan {
  const countForMemory = Math.ceil((rowCount * bytesPerRow) / maxTensorBytes);
  const countForWorkers = Math.min(concurrency, Math.floor((rowCount * MAX_PARALLEL_OVERHEAD) / overlap));
  const stripHeight = roundUp(rowCount / Math.max(countForMemory, countForWorkers), alignment);
  const startRows = Array.from(
    { length: Math.ceil(rowCount / stripHeight) },
    (_, index) => index * stripHeight,
  );
  return { rowCount, stripHeight, startRows };
}

/** The same strips in a plane that has one row for every `factor` rows. `factor` divides the alignment. */
export function subsampleStrips({ rowCount, stripHeight, startRows }: StripPlan, factor: number): StripPlan {
  return {
    rowCount: Math.ceil(rowCount / factor),
    stripHeight: stripHeight / factor,
    startRows: startRows.map((row) => row / factor),
  };
}

/** Drops the rows of a strip's output that lie below the plane. Takes over the reference to `strip`. */
export function trimStrip(
  session: ComputeSession,
  plan: StripPlan,
  stripIndex: number,
  strip: Tensor,
): Tensor {
  const remainingRowCount = plan.rowCount - plan.startRows[stripIndex]!;
  if (remainingRowCount >= plan.stripHeight) return strip;
  const trimmed = session.sliceRows(strip, 0, remainingRowCount);
  strip.release();
  return trimmed;
}

/** Joins the outputs of all strips into one plane. Takes over the references to `strips`. */
export function joinStrips(session: ComputeSession, plan: StripPlan, strips: Tensor[]): Tensor {
  const trimmed = strips.map((strip, stripIndex) => trimStrip(session, plan, stripIndex, strip));
  if (trimmed.length === 1) return trimmed[0]!;
  const plane = session.concatRows(trimmed);
  for (const strip of trimmed) strip.release();
  return plane;
}
