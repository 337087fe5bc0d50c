import { clamp } from '../../domain/geometry';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import type { StripGraphBuilder } from '../tiling/strip-graph-builder';
import type { ResamplingFilter } from './resampling-filter';

/**
 * Resamples the width of `planes`. It transposes and gathers rows, because in onnxruntime-web that is over ten
 * times as fast as gathering columns or as a cubic Resize.
 */
export function addHorizontalResampling(
  builder: GraphBuilder,
  planes: Value,
  inputWidth: number,
  filter: ResamplingFilter,
): Value {
  const outputWidth = filter.starts.length;
  if (isIdentity(filter)) return addCrop(builder, planes, 3, inputWidth, outputWidth);

  const addTranspose = (value: Value) => builder.addNode('Transpose', [value], { perm: [0, 1, 3, 2] });
  const { indices, weights } = flattenTaps(filter, inputWidth);
  const taps = {
    indices: builder.addIntegers(indices),
    weights: builder.addFloats(weights, [1, 1, weights.length, 1]),
  };
  return addTranspose(addWeightedRows(builder, addTranspose(planes), filter, taps));
}

/** Resamples the height of `planes`. `filters` has one filter per strip, relative to the strip's first row. */
export function addVerticalResampling(
  builder: StripGraphBuilder,
  planes: Value,
  inputHeight: number,
  filters: ResamplingFilter[],
): Value {
  const filter = filters[0]!;
  if (filters.every(isIdentity)) return addCrop(builder, planes, 2, inputHeight, filter.starts.length);

  const tables = filters.map((stripFilter) => flattenTaps(stripFilter, inputHeight));
  const indices = tables.map((table) => Int32Array.from(table.indices));
  const weights = tables.map((table) => Float32Array.from(table.weights));
  const length = filter.tapCount * filter.starts.length;
  return addWeightedRows(builder, planes, filter, {
    indices: builder.addTable(indices, [length]),
    weights: builder.addTable(weights, [1, 1, length, 1]),
  });
}

function isIdentity({ tapCount, starts }: ResamplingFilter): boolean {
  return tapCount === 1 && starts[0] === 0;
}

function addCrop(
  builder: GraphBuilder,
  planes: Value,
  axis: number,
  length: number,
  keptLength: number,
): Value {
  return keptLength === length ? planes : builder.addSlice(planes, axis, 0, keptLength);
}

/** Lists the first tap of every output, then the second, and so on. */
function flattenTaps({ tapCount, starts, weights }: ResamplingFilter, inputLength: number) {
  const taps = Array.from({ length: tapCount }, (_, tap) => tap);
  return {
    indices: taps.flatMap((tap) => starts.map((start) => clamp(start + tap, 0, inputLength - 1))),
    weights: taps.flatMap((tap) => weights.map((outputWeights) => outputWeights[tap]!)),
  };
}

function addWeightedRows(
  builder: GraphBuilder,
  planes: Value,
  { tapCount, starts }: ResamplingFilter,
  taps: { indices: Value; weights: Value },
): Value {
  const terms = Array.from({ length: tapCount }, (_, tap) => {
    const [start, end] = [tap * starts.length, (tap + 1) * starts.length];
    const rows = builder.addNode('Gather', [planes, builder.addSlice(taps.indices, 0, start, end)], {
      axis: 2,
    });
    return builder.addNode('Mul', [rows, builder.addSlice(taps.weights, 2, start, end)]);
  });
  return terms.reduce((sum, term) => builder.addNode('Add', [sum, term]));
}
