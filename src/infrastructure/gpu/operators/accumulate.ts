import { createRange } from '../../onnx/shapes';
import { createDynamicIndex, createStaticIndex, type Index } from '../wgsl/indices';
import { formatLiteral, type Operand } from '../wgsl/scalars';
import type { ShaderBuilder } from '../wgsl/shader-builder';

/** An associative operation on f32. */
export interface Reducer {
  identity: Operand;
  combine(first: Operand, second: Operand): string;
}

export const SUM: Reducer = { identity: '0f', combine: (a, b) => `${a} + ${b}` };
export const MINIMUM: Reducer = {
  identity: formatLiteral(Infinity, 'f32'),
  combine: (a, b) => `min(${a}, ${b})`,
};
export const MAXIMUM: Reducer = {
  identity: formatLiteral(-Infinity, 'f32'),
  combine: (a, b) => `max(${a}, ${b})`,
};

type EmitTerm = (index: Index) => Operand;

export function accumulateUnrolled(
  shader: ShaderBuilder,
  reducer: Reducer,
  count: number,
  emitTerm: EmitTerm,
): Operand {
  return createRange(count)
    .map((index) => emitTerm(createStaticIndex(index)))
    .reduce((result, term) => shader.define(reducer.combine(result, term)));
}

export function accumulateInLoop(
  shader: ShaderBuilder,
  reducer: Reducer,
  count: number,
  emitTerm: EmitTerm,
): Operand {
  const result = shader.declareVariable(reducer.identity);
  shader.addLoop(shader.addIntegerParameter('count', count), (counter) => {
    const term = emitTerm(createDynamicIndex(counter, 0, count - 1));
    shader.addStatement(`${result} = ${reducer.combine(result, term)};`);
  });
  return result;
}
