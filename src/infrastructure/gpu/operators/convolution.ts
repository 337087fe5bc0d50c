import type { TypedNode } from '../../onnx/typed-graph';
import { readConvolutionLayer, type ConvolutionLayer } from './convolution-layer';
import { createLoopedConvolution } from './looped-convolution';
import type { Operation } from './operation';
import { createSparseConvolution } from './sparse-convolution';
import { createUnrolledConvolution } from './unrolled-convolution';

/** A 3×3 layer of 16 channels. Larger unrolled layers compile slowly and overflow a phone's instruction cache. */
const MAX_UNROLLED_WEIGHT_COUNT = 2304;
/** Enough to tell a trained layer from a hand-written filter. */
const DENSITY_SAMPLE_COUNT = 256;

export function createConvolution(node: TypedNode): Operation {
  const layer = readConvolutionLayer(node);
  if (!isDense(layer)) return createSparseConvolution(layer);
  return layer.weights.length <= MAX_UNROLLED_WEIGHT_COUNT
    ? createUnrolledConvolution(layer)
    : createLoopedConvolution(layer);
}

/** Whether `node` is a layer of a network, as opposed to a fixed filter or another operator. */
export function isDenseConvolution(node: TypedNode): boolean {
  return node.operator === 'Conv' && isDense(readConvolutionLayer(node));
}

function isDense({ groupCount, outputCount, weights }: ConvolutionLayer): boolean {
  const sample = weights.subarray(0, DENSITY_SAMPLE_COUNT);
  return (
    groupCount === 1 && outputCount > 2 && sample.filter((weight) => weight !== 0).length > sample.length / 4
  );
}
