import type { ElementType } from '../../onnx/typed-graph';

/** WGSL source text that can be used as an operand without parentheses. */
export type Operand = string;
export type FloatType = 'f32' | 'f16';
export type ScalarType = FloatType | 'i32' | 'bool';

export const VECTOR_WIDTH = 4;
export const COMPONENTS = 'xyzw';

const MAX_FLOAT32 = 3.4028234e38;

/** Integers of every width are computed as i32. */
export function getScalarType(type: ElementType, floatType: FloatType): ScalarType {
  if (type === 'float32') return floatType;
  return type === 'bool' ? 'bool' : 'i32';
}

/** WGSL has no infinite literals, so infinities become the largest finite values. */
export function formatLiteral(value: number, type: ScalarType): Operand {
  if (type === 'bool') return String(value !== 0);
  const magnitude = Math.min(Math.abs(value), MAX_FLOAT32);
  const digits =
    type === 'i32' ? `${magnitude}i` : `${Number(magnitude.toPrecision(9))}${type === 'f16' ? 'h' : 'f'}`;
  return value < 0 ? `(-${digits})` : digits;
}

/** A vec4 of `values`, padded with zeros. */
export function formatVector(values: number[], type: FloatType): Operand {
  const components = Array.from(COMPONENTS, (_, index) => Number((values[index] ?? 0).toPrecision(9)));
  return `vec4<${type}>(${components.join(', ')})`;
}
