/** Separable interpolation with clamped edges, for Resize and GridSample. */
import { replaceAxis } from '../../onnx/shapes';
import type { TypedValue } from '../../onnx/typed-graph';
import { clampIndex, createDynamicIndex, transformIndex, type Index } from '../wgsl/indices';
import { formatLiteral, type Operand } from '../wgsl/scalars';
import type { ShaderBuilder } from '../wgsl/shader-builder';
import type { EmitContext } from './operation';

/** For each tap, its weight as a polynomial of the position's fraction, highest power first. */
export type Filter = number[][];

/** Consecutive taps along one axis. Without weights, the element at `start` is taken as it is. */
export interface Taps {
  start: Index;
  weights?: Operand[];
}

export const LINEAR_FILTER: Filter = [
  [-1, 1],
  [1, 0],
];

/** Keys' cubic convolution kernel with parameter `a`. */
export function createCubicFilter(a: number): Filter {
  return [
    [a, -2 * a, a, 0],
    [a + 2, -a - 3, 0, 1],
    [-a - 2, 2 * a + 3, -a, 0],
    [-a, a, 0, 0],
  ];
}

/** Taps around an f32 `position`, in source pixels. */
export function createDynamicTaps(shader: ShaderBuilder, filter: Filter, position: Operand): Taps {
  const whole = shader.define(`floor(${position})`);
  const fraction = shader.define(`${position} - ${whole}`);
  const weights = filter.map((coefficients) => {
    const literals = coefficients.map((coefficient) => formatLiteral(coefficient, 'f32'));
    return shader.define(literals.reduce((result, literal) => `(${result} * ${fraction} + ${literal})`));
  });
  return { start: transformIndex(convertToIndex(shader, whole), 1, getFirstTapOffset(filter)), weights };
}

/** Taps around `base + offset`, with weights computed at compile time. */
export function createStaticTaps(filter: Filter, base: Index, offset: number): Taps {
  const whole = Math.floor(offset);
  const weights = filter.map((coefficients) => {
    const weight = coefficients.reduce((result, coefficient) => result * (offset - whole) + coefficient);
    return formatLiteral(weight, 'f32');
  });
  return { start: transformIndex(base, 1, whole + getFirstTapOffset(filter)), weights };
}

export function convertToIndex(shader: ShaderBuilder, wholeNumber: string): Index {
  return createDynamicIndex(shader.define(`i32(${wholeNumber})`), -Infinity, Infinity);
}

/** `taps` has one entry for each axis of `value`. */
export function interpolate({ shader, read }: EmitContext, value: TypedValue, taps: Taps[]): Operand {
  function interpolateFrom(axis: number, indices: Index[]): Operand {
    if (axis === taps.length) return read(value, indices);
    const { start, weights } = taps[axis]!;
    if (!weights) return interpolateFrom(axis + 1, indices);
    const terms = weights.map((weight, tap) => {
      const index = clampIndex(shader, transformIndex(start, 1, tap), value.shape[axis]!, axis);
      return `${interpolateFrom(axis + 1, replaceAxis(indices, axis, index))} * ${weight}`;
    });
    return shader.define(terms.join(' + '));
  }
  const startIndices = taps.map(({ start }) => start);
  return interpolateFrom(0, startIndices);
}

function getFirstTapOffset(filter: Filter): number {
  return 1 - filter.length / 2;
}
