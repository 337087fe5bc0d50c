import {
  createNodeError,
  findConstantInput,
  getInput,
  getNumberAttribute,
  type TypedNode,
  type TypedValue,
} from '../../onnx/typed-graph';
import { createRange } from '../../onnx/shapes';
import { VECTOR_WIDTH, type FloatType } from '../wgsl/scalars';
import { createSlidingWindow, type SlidingWindow } from './window';

/** The parameters of a Conv node. */
export interface ConvolutionLayer {
  name: string;
  input: TypedValue;
  window: SlidingWindow;
  groupCount: number;
  /** Input channels of one group. */
  inputCount: number;
  outputCount: number;
  tapCount: number;
  /** [outputCount, inputCount, tapCount]. Every graph that inlines a model shares this array. */
  weights: Float32Array;
  /** Shared like `weights`. */
  biases: ArrayLike<number> | undefined;
}

export function readConvolutionLayer(node: TypedNode): ConvolutionLayer {
  const { data: weights, shape } = getInput(node, 1);
  if (!(weights instanceof Float32Array)) throw createNodeError(node, 'the weights must be a float constant');
  const window = createSlidingWindow(node);
  return {
    name: node.name,
    input: getInput(node, 0),
    window,
    groupCount: getNumberAttribute(node, 'group', 1),
    inputCount: shape[1]!,
    outputCount: shape[0]!,
    tapCount: window.height * window.width,
    weights,
    biases: findConstantInput(node, 2) && getInput(node, 2).data,
  };
}

/** Channels that only pad a vector have zero weights. */
export function getWeight(layer: ConvolutionLayer, output: number, input: number, tap: number): number {
  if (output >= layer.outputCount || input >= layer.inputCount) return 0;
  return layer.weights[(output * layer.inputCount + input) * layer.tapCount + tap]!;
}

/** The weights from one input channel and tap to the four output channels of vector `outputVector`. */
export function getWeightVector(
  layer: ConvolutionLayer,
  outputVector: number,
  input: number,
  tap: number,
): number[] {
  return createRange(VECTOR_WIDTH).map((lane) =>
    getWeight(layer, outputVector * VECTOR_WIDTH + lane, input, tap),
  );
}

export function getBiasVector({ biases }: ConvolutionLayer, outputVector: number): number[] {
  return createRange(VECTOR_WIDTH).map((lane) => biases?.[outputVector * VECTOR_WIDTH + lane] ?? 0);
}

export function countVectors(channelCount: number): number {
  return Math.ceil(channelCount / VECTOR_WIDTH);
}

/** Caches a conversion of the weights, which is slow without a JIT, across the graphs that share them. */
export function cacheByWeights<Result>(
  convert: (layer: ConvolutionLayer, type: FloatType) => Result,
): typeof convert {
  const cache = new WeakMap<Float32Array, { biases: unknown; type: FloatType; result: Result }>();
  return (layer, type) => {
    const cached = cache.get(layer.weights);
    if (cached?.type === type && cached.biases === layer.biases) return cached.result;
    const result = convert(layer, type);
    cache.set(layer.weights, { biases: layer.biases, type, result });
    return result;
  };
}
