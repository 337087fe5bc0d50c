import { getStrides } from '../../onnx/shapes';
import type { TypedValue } from '../../onnx/typed-graph';
import { countPixels } from '../operators/operation';
import { clampIndex, flattenIndices, formatIndex, isStatic, type Index } from '../wgsl/indices';
import { formatLiteral, getScalarType, type Operand } from '../wgsl/scalars';
import type { ShaderBuilder } from '../wgsl/shader-builder';

/** Constants this small often hold sizes, so they are parameters. Larger ones are weights, and are literals. */
const MAX_PARAMETER_ELEMENT_COUNT = 4;

/** Scalars and per-channel constants need no buffer. */
export function isInlineConstant(value: TypedValue): boolean {
  return value.data !== undefined && countPixels(value.shape) === 1;
}

export function emitInlineConstant(
  shader: ShaderBuilder,
  { name, type, shape, data = [] }: TypedValue,
  indices: Index[],
): Operand {
  const scalarType = getScalarType(type, 'f32');
  if (indices.some((index, axis) => shape[axis]! > 1 && !isStatic(index))) {
    const literals = Array.from(data, (element) => formatLiteral(element, scalarType));
    const offset = clampIndex(shader, flattenIndices(shader, indices, shape), data.length, 0);
    return shader.define(`array(${literals.join(', ')})[${formatIndex(offset)}]`);
  }
  const offset = getStrides(shape).reduce(
    (sum, stride, axis) => sum + (shape[axis]! > 1 ? stride * indices[axis]!.offset : 0),
    0,
  );
  const element = data[offset]!;
  if (data.length > MAX_PARAMETER_ELEMENT_COUNT) return shader.define(formatLiteral(element, scalarType));
  const role = `${name} ${offset}`;
  return type === 'float32'
    ? shader.addFloatParameter(role, element)
    : shader.addIntegerParameter(role, element);
}
