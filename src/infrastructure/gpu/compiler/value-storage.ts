import type { Shape } from '../../../domain/graph/graph';
import { countElements, replaceAxis } from '../../onnx/shapes';
import type { ElementType, TypedValue } from '../../onnx/typed-graph';
import { WORD_BYTES } from '../buffer-usage';
import { clampIndex, divideIndex, flattenIndices, formatIndex, isStatic, type Index } from '../wgsl/indices';
import { COMPONENTS, VECTOR_WIDTH, type FloatType, type Operand } from '../wgsl/scalars';
import type { BufferDescription, ShaderBuilder } from '../wgsl/shader-builder';

/** How a value is laid out in its buffer. An array element holds `laneCount` consecutive indices of `laneAxis`. */
export interface ValueStorage {
  buffer: BufferDescription;
  laneAxis: number;
  laneCount: number;
  /** The array index, and the lane in that array element. */
  locate(shader: ShaderBuilder, indices: Index[]): { offset: Index; lane: Index };
  emitLoad(shader: ShaderBuilder, indices: Index[]): Operand;
  /** An expression for the array element that holds `lanes`. Missing lanes are zero. */
  packLanes(lanes: Operand[]): string;
}

const CHANNEL_AXIS = 1;

export function getElementsPerWord(type: ElementType): number {
  if (type === 'uint8') return 4;
  return type === 'uint16' ? 2 : 1;
}

/** Row-major, as tensors are outside a graph. 8-bit and 16-bit integers are packed into 32-bit words. */
export function createPlanarStorage(value: TypedValue): ValueStorage {
  const { name, type, shape, data } = value;
  const laneCount = getElementsPerWord(type);
  const laneBits = 32 / laneCount;
  const laneAxis = shape.length - 1;
  const isFloat = type === 'float32';
  const buffer = {
    label: name,
    byteLength: Math.ceil(countElements(shape) / laneCount) * WORD_BYTES,
    elementType: isFloat ? 'f32' : 'i32',
    data: data && (isFloat ? new Float32Array(data) : new Int32Array(data)),
  };

  function locate(shader: ShaderBuilder, indices: Index[]) {
    if (shape[laneAxis]! % laneCount === 0) return locateInLanes(shader, indices, shape, laneAxis, laneCount);
    const { quotient, remainder } = divideIndex(shader, flattenIndices(shader, indices, shape), laneCount);
    return { offset: quotient, lane: remainder };
  }

  return {
    buffer,
    laneAxis,
    laneCount,
    locate,
    emitLoad(shader, indices) {
      const { offset, lane } = locate(shader, clampChannel(shader, indices, shape));
      const word = loadArrayElement(shader, buffer, offset);
      if (type === 'bool') return shader.define(`${word} != 0`);
      return laneCount === 1
        ? word
        : shader.define(`(${word} >> u32(${formatIndex(lane)} * ${laneBits})) & ${2 ** laneBits - 1}`);
    },
    packLanes(lanes) {
      if (laneCount === 1) return `${buffer.elementType}(${lanes[0]})`;
      return lanes
        .map((lane, index) => `((${lane} & ${2 ** laneBits - 1}) << ${index * laneBits})`)
        .join(' | ');
    },
  };
}

/** Planes of vectors of up to four channels, for a float NCHW value that stays inside its graph. */
export function createVectorStorage({ name, shape }: TypedValue, floatType: FloatType): ValueStorage {
  const laneCount = shape[CHANNEL_AXIS] === 2 ? 2 : VECTOR_WIDTH;
  const elementType = `vec${laneCount}<${floatType}>`;
  const vectorCount = countElements(divideAxis(shape, CHANNEL_AXIS, laneCount));
  const buffer = {
    label: name,
    byteLength: vectorCount * laneCount * (floatType === 'f16' ? 2 : 4),
    elementType,
  };
  const locate = (shader: ShaderBuilder, indices: Index[]) =>
    locateInLanes(shader, indices, shape, CHANNEL_AXIS, laneCount);
  return {
    buffer,
    laneAxis: CHANNEL_AXIS,
    laneCount,
    locate,
    emitLoad(shader, indices) {
      const { offset, lane } = locate(shader, indices);
      const vector = loadArrayElement(shader, buffer, offset);
      return isStatic(lane)
        ? `${vector}.${COMPONENTS[lane.offset]}`
        : shader.define(`${vector}[${formatIndex(lane)}]`);
    },
    packLanes: (lanes) =>
      `${elementType}(${Array.from({ length: laneCount }, (_, index) => lanes[index] ?? 0).join(', ')})`,
  };
}

function divideAxis(shape: Shape, axis: number, laneCount: number): Shape {
  return replaceAxis(shape, axis, Math.ceil(shape[axis]! / laneCount));
}

function locateInLanes(
  shader: ShaderBuilder,
  indices: Index[],
  shape: Shape,
  axis: number,
  laneCount: number,
) {
  const { quotient, remainder } = divideIndex(shader, indices[axis]!, laneCount);
  const offset = flattenIndices(
    shader,
    replaceAxis(indices, axis, quotient),
    divideAxis(shape, axis, laneCount),
  );
  return { offset, lane: remainder };
}

function loadArrayElement(shader: ShaderBuilder, buffer: BufferDescription, offset: Index): Operand {
  return shader.define(`${shader.bindBuffer(buffer, 'read')}[${formatIndex(offset)}]`);
}

/** A looped convolution reads whole vectors of channels. Its zero weights would not cancel a stale NaN. */
function clampChannel(shader: ShaderBuilder, indices: Index[], shape: Shape): Index[] {
  if (shape.length !== 4) return indices;
  return replaceAxis(
    indices,
    CHANNEL_AXIS,
    clampIndex(shader, indices[CHANNEL_AXIS]!, shape[CHANNEL_AXIS]!, CHANNEL_AXIS),
  );
}
