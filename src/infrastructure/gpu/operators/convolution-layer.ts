import {
  createNodeError,
  findConstantInput,
  getInput,
  getNumberAttribute,
  type TypedNode,
  type TypedValue,
} from '../../onnx/typed-graph';
import { createRange } from '../../onnx/shapes';
import { formatVector, VECTOR_WIDTH, type FloatType, type Operand } from '../wgsl/scalars';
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
  biases: number[];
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
    biases: findConstantInput(node, 2) ?? [],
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

export function formatBiasVector(
  { biases }: ConvolutionLayer,
  outputVector: number,
  type: FloatType,
): Operand {
  return formatVector(biases.slice(outputVector * VECTOR_WIDTH), type);
}

export function countVectors(channelCount: number): number {
  return Math.ceil(channelCount / VECTOR_WIDTH);
}

/** Caches a conversion of the weights, which is slow without a JIT, across the graphs that share them. */
export function cacheByWeights<Result>(
  convert: (layer: ConvolutionLayer, type: FloatType) => Result,
): typeof convert {
  const caches = { f32: new WeakMap<Float32Array, Result>(), f16: new WeakMap<Float32Array, Result>() };
  return (layer, type) => {
    const result = caches[type].get(layer.weights) ?? convert(layer, type);
    caches[type].set(layer.weights, result);
    return result;
  };
}
