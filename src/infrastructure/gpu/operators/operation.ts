import type { Shape } from '../../../domain/graph/graph';
import { countElements } from '../../onnx/shapes';
import type { TypedNode, TypedValue } from '../../onnx/typed-graph';
import type { Index } from '../wgsl/indices';
import type { FloatType, Operand } from '../wgsl/scalars';
import type { ShaderBuilder } from '../wgsl/shader-builder';

/**
 * How one node computes an element of its output, and what the planner must know to fuse it.
 * In every shape, the last two axes are the pixel's row and column; the others are its channels.
 */
export interface Operation {
  reads: Read[];
  /** Approximate number of instructions in the source for each output element. */
  codeSize: number;
  /** Instructions executed for each output element, where loops make that differ from `codeSize`. */
  work?: number;
  /** Only rearranges its input, so consumers can always read through it. */
  isView?: boolean;
  /** Needs the channel indices at compile time. */
  needsStaticChannels?: boolean;
  /** Needs each thread to compute an aligned square of output pixels with this side. */
  blockSize?: number;
  /** Exception to `needsStaticChannels`: the index may have a dynamic part that is a multiple of this. */
  channelBlockSize?: number;
  /** Binds a buffer of its own, in addition to those of `reads`. */
  bindsWeights?: boolean;
  emit(context: EmitContext, indices: Index[]): Operand;
}

export type Read = { value: TypedValue } & (
  | /** At the output's own pixel, divided by `divisor`. */ { pattern: 'aligned'; divisor?: number }
  | /** At `tapCount` other pixels, which no other output pixel reads. */ {
      pattern: 'shifted';
      tapCount?: number;
    }
  | /** Each element once, at channel indices known only at run time. */ { pattern: 'permuted' }
  | /** Several output pixels read the same element. */ { pattern: 'repeated' }
);

export interface EmitContext {
  shader: ShaderBuilder;
  /** The precision in which the operation computes. `read` converts floats to it. */
  floatType: FloatType;
  read(value: TypedValue, indices: Index[]): Operand;
}

/** Throws if the node has an unsupported attribute. */
export type OperationFactory = (node: TypedNode) => Operation;

export type NchwIndices = [batch: Index, channel: Index, row: Index, column: Index];

export function getPlaneSize(shape: Shape): { height: number; width: number } {
  return { height: shape[shape.length - 2] ?? 1, width: shape[shape.length - 1] ?? 1 };
}

export function countPixels(shape: Shape): number {
  return countElements(shape.slice(-2));
}

export function countChannels(shape: Shape): number {
  return countElements(shape.slice(0, -2));
}

export function isChannelAxis(shape: Shape, axis: number): boolean {
  return axis < shape.length - 2;
}

/** The `codeSize` of one buffer load with its address arithmetic. */
export const LOAD_SIZE = 4;
