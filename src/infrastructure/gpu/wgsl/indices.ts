/**
 * Integer arithmetic on tensor indices, done at compile time where possible. This is what removes channel
 * shuffles and redundant bounds checks from the shaders.
 */
import type { Shape } from '../../../domain/graph/graph';
import type { Operand } from './scalars';
import type { ShaderBuilder } from './shader-builder';

/** `variable * scale + offset`, which lies between `min` and `max` inclusive. A static index has no variable. */
export interface Index {
  variable?: Operand;
  scale: number;
  offset: number;
  min: number;
  max: number;
}

/** A condition that is a boolean is known at compile time. */
export type Condition = Operand | boolean;

/** Larger divisors are frame sizes, which must not appear in the source. */
const MAX_LITERAL_DIVISOR = 4;

export function createStaticIndex(value: number): Index {
  return { variable: undefined, scale: 0, offset: value, min: value, max: value };
}

export function createDynamicIndex(variable: Operand, min: number, max: number): Index {
  return { variable, scale: 1, offset: 0, min, max };
}

export function isStatic(index: Index): boolean {
  return index.variable === undefined;
}

export function formatIndex({ variable, scale, offset }: Index): Operand {
  if (variable === undefined) return offset < 0 ? `(${offset})` : `${offset}`;
  if (scale === 1 && offset === 0) return variable;
  return `(${variable}${scale === 1 ? '' : ` * ${scale}`}${offset === 0 ? '' : ` + ${offset}`})`;
}

/** Returns `index * scale + offset`. */
export function transformIndex(index: Index, scale: number, offset: number): Index {
  return {
    variable: index.variable,
    scale: index.scale * scale,
    offset: index.offset * scale + offset,
    min: (scale < 0 ? index.max : index.min) * scale + offset,
    max: (scale < 0 ? index.min : index.max) * scale + offset,
  };
}

export function addIndices(shader: ShaderBuilder, first: Index, second: Index): Index {
  if (isStatic(first)) return transformIndex(second, 1, first.offset);
  if (isStatic(second)) return transformIndex(first, 1, second.offset);
  const sum = shader.define(`${formatIndex(first)} + ${formatIndex(second)}`);
  return createDynamicIndex(sum, first.min + second.min, first.max + second.max);
}

/** The result is unspecified where `index` is negative. */
export function divideIndex(
  shader: ShaderBuilder,
  index: Index,
  divisor: number,
): { quotient: Index; remainder: Index } {
  const min = Math.floor(index.min / divisor);
  const max = Math.floor(index.max / divisor);
  if (index.scale % divisor === 0) {
    const offset = Math.floor(index.offset / divisor);
    return {
      quotient: { variable: index.variable, scale: index.scale / divisor, offset, min, max },
      remainder: createStaticIndex(index.offset - offset * divisor),
    };
  }
  const operand = divisor <= MAX_LITERAL_DIVISOR ? divisor : shader.addIntegerParameter('divisor', divisor);
  const quotient = shader.define(`i32(u32(${formatIndex(index)}) / u32(${operand}))`);
  const remainder = shader.define(`${formatIndex(index)} - ${quotient} * ${operand}`);
  return {
    quotient: createDynamicIndex(quotient, min, max),
    remainder: createDynamicIndex(remainder, 0, divisor - 1),
  };
}

export function getAxisSize(shader: ShaderBuilder, size: number, axis: number): Operand {
  return shader.addIntegerParameter(`size ${axis}`, size);
}

/** Limits `index` to an axis of `size` elements. */
export function clampIndex(shader: ShaderBuilder, index: Index, size: number, axis: number): Index {
  if (index.min >= 0 && index.max < size) return index;
  const clamp = (value: number) => Math.max(0, Math.min(value, size - 1));
  if (isStatic(index)) return createStaticIndex(clamp(index.offset));
  let expression = formatIndex(index);
  if (index.min < 0) expression = `max(${expression}, 0)`;
  if (index.max >= size) expression = `min(${expression}, ${getAxisSize(shader, size - 1, axis)})`;
  return createDynamicIndex(shader.define(expression), clamp(index.min), clamp(index.max));
}

/** Whether `index` is inside an axis of `size` elements. */
export function checkBounds(shader: ShaderBuilder, index: Index, size: number, axis: number): Condition {
  if (index.max < 0 || index.min >= size) return false;
  if (index.min >= 0 && index.max < size) return true;
  // A negative index wraps to a large unsigned one, so one comparison checks both ends.
  return shader.define(`u32(${formatIndex(index)}) < u32(${getAxisSize(shader, size, axis)})`);
}

export function combineConditions(shader: ShaderBuilder, conditions: Condition[]): Condition {
  if (conditions.includes(false)) return false;
  const dynamic = conditions.filter((condition) => condition !== true);
  return dynamic.length > 1 ? shader.define(dynamic.join(' & ')) : (dynamic[0] ?? true);
}

/** Branch-free: `emitValue` also executes where `condition` is false, and may then read out of bounds. */
export function selectValue(
  shader: ShaderBuilder,
  condition: Condition,
  emitValue: () => Operand,
  fallback: Operand,
): Operand {
  if (typeof condition === 'boolean') return condition ? emitValue() : fallback;
  return shader.define(`select(${fallback}, ${emitValue()}, ${condition})`);
}

/** The row-major offset of `indices` in `shape`. */
export function flattenIndices(shader: ShaderBuilder, indices: Index[], shape: Shape): Index {
  let offset = createStaticIndex(0);
  let stride = 1;
  for (let axis = shape.length - 1; axis >= 0; axis--) {
    if (shape[axis] === 1) continue;
    offset = addIndices(shader, offset, multiplyByStride(shader, indices[axis]!, stride, axis));
    stride *= shape[axis]!;
  }
  return offset;
}

export function unflattenIndex(shader: ShaderBuilder, offset: Index, shape: Shape): Index[] {
  const indices = shape.map(() => createStaticIndex(0));
  const outermostAxis = shape.findIndex((size) => size > 1);
  if (outermostAxis < 0) return indices;
  let remaining = offset;
  for (let axis = shape.length - 1; axis > outermostAxis; axis--) {
    const { quotient, remainder } = divideIndex(shader, remaining, shape[axis]!);
    indices[axis] = remainder;
    remaining = quotient;
  }
  indices[outermostAxis] = remaining;
  return indices;
}

function multiplyByStride(shader: ShaderBuilder, index: Index, stride: number, axis: number): Index {
  if (stride === 1 || (isStatic(index) && index.offset === 0)) return index;
  const product = shader.define(
    `${formatIndex(index)} * ${shader.addIntegerParameter(`stride ${axis}`, stride)}`,
  );
  return createDynamicIndex(product, index.min * stride, index.max * stride);
}
