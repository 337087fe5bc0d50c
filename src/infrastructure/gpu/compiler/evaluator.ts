import type { TypedValue } from '../../onnx/typed-graph';
import type { EmitContext } from '../operators/operation';
import { formatIndex, type Index } from '../wgsl/indices';
import type { FloatType, Operand } from '../wgsl/scalars';
import type { ShaderBuilder } from '../wgsl/shader-builder';
import { emitInlineConstant, isInlineConstant } from './constants';
import type { KernelPlan } from './kernel-plan';
import type { OperationGraph } from './operation-graph';
import type { ValueStorage } from './value-storage';

/** The decisions that all kernels of a graph share. */
export interface GraphLayout {
  graph: OperationGraph;
  /** Has an entry for each value that is in a buffer. */
  storages: Map<TypedValue, ValueStorage>;
  halfPrecisionValues: Set<TypedValue>;
}

/** Returns an operand for one element of a value, in the value's own precision. */
export type Evaluator = (value: TypedValue, indices: Index[]) => Operand;

/** Fusion happens here: a value that is not in a buffer is computed from its inputs, recursively. */
export function createEvaluator(
  shader: ShaderBuilder,
  kernel: KernelPlan,
  { graph, storages, halfPrecisionValues }: GraphLayout,
): Evaluator {
  const getFloatType = (value: TypedValue): FloatType => (halfPrecisionValues.has(value) ? 'f16' : 'f32');
  const convert = (operand: Operand, from: FloatType, to: FloatType) =>
    from === to ? operand : shader.define(`${to}(${operand})`);
  const createContext = (floatType: FloatType): EmitContext => ({
    shader,
    floatType,
    read: (value, indices) => convert(evaluate(value, indices), getFloatType(value), floatType),
  });
  const contexts = { f32: createContext('f32'), f16: createContext('f16') };

  function emitElement(value: TypedValue, indices: Index[]): Operand {
    if (isInlineConstant(value)) return emitInlineConstant(shader, value, indices);
    const storage = storages.get(value);
    if (storage && !kernel.outputs.includes(value)) return storage.emitLoad(shader, indices);

    const { operation } = graph.get(value)!;
    const isHalf =
      halfPrecisionValues.has(value) &&
      operation.reads.every((read) => read.value.data || halfPrecisionValues.has(read.value));
    const floatType = isHalf ? 'f16' : 'f32';
    return convert(operation.emit(contexts[floatType], indices), floatType, getFloatType(value));
  }

  function evaluate(value: TypedValue, indices: Index[]): Operand {
    return shader.memoize(`${value.name}[${indices.map(formatIndex).join()}]`, () =>
      emitElement(value, indices),
    );
  }

  return evaluate;
}
