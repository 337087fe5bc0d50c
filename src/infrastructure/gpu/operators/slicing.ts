import { getAxis, getPadding, getSliceRanges } from '../../onnx/operator-parameters';
import { getStrides, replaceAxis, resolveIndex } from '../../onnx/shapes';
import {
  findConstantInput,
  getEnumAttribute,
  getInput,
  getOutput,
  type TypedNode,
} from '../../onnx/typed-graph';
import {
  addIndices,
  checkBounds,
  clampIndex,
  combineConditions,
  createDynamicIndex,
  createStaticIndex,
  getAxisSize,
  isStatic,
  selectValue,
  transformIndex,
  type Index,
} from '../wgsl/indices';
import { formatLiteral, getScalarType, type Operand } from '../wgsl/scalars';
import type { ShaderBuilder } from '../wgsl/shader-builder';
import { isChannelAxis, type EmitContext, type Operation } from './operation';

/** Larger offsets are crop positions or frame sizes, which must not appear in the source. */
const MAX_LITERAL_OFFSET = 16;

export function createSlice(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const ranges = getSliceRanges(node);
  const keepsPixels = ranges.every(
    ({ step, count }, axis) =>
      isChannelAxis(value.shape, axis) || (step === 1 && count === value.shape[axis]),
  );
  return {
    reads: [{ value, pattern: keepsPixels ? 'aligned' : 'shifted' }],
    codeSize: 0,
    isView: true,
    emit({ shader, read }, indices) {
      const source = ranges.map(({ start, step }, axis) =>
        shiftIndex(shader, transformIndex(indices[axis]!, step, 0), start, axis),
      );
      return read(value, source);
    },
  };
}

export function createPad(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const mode = getEnumAttribute(node, 'mode', 'constant', ['constant', 'edge']);
  const padding = getPadding(node);
  const fillValue = findConstantInput(node, 2)?.[0] ?? 0;
  const keepsPixels = padding.slice(-2).every(({ before, after }) => before === 0 && after === 0);
  return {
    reads: [{ value, pattern: keepsPixels ? 'aligned' : 'shifted' }],
    codeSize: 0,
    isView: true,
    emit({ shader, floatType, read }, indices) {
      const source = padding.map(({ before }, axis) => shiftIndex(shader, indices[axis]!, -before, axis));
      if (mode === 'edge') {
        const clamped = source.map((index, axis) => clampIndex(shader, index, value.shape[axis]!, axis));
        return read(value, clamped);
      }
      const checks = source.map((index, axis) => checkBounds(shader, index, value.shape[axis]!, axis));
      const fill = formatLiteral(fillValue, getScalarType(value.type, floatType));
      return selectValue(shader, combineConditions(shader, checks), () => read(value, source), fill);
    },
  };
}

export function createConcat(node: TypedNode): Operation {
  const axis = getAxis(node);
  const values = node.inputs.map((_, index) => getInput(node, index));
  // A dynamic index evaluates every input, so only loads should be behind it.
  const pattern = isChannelAxis(getOutput(node).shape, axis) ? 'aligned' : 'repeated';
  return {
    reads: values.map((value) => ({ value, pattern })),
    codeSize: 0,
    emit({ shader, read }, indices) {
      let result: Operand | undefined;
      let start = 0;
      for (const value of values) {
        const index = shiftIndex(shader, indices[axis]!, -start, axis);
        const isInside = checkBounds(shader, index, value.shape[axis]!, axis);
        start += value.shape[axis]!;
        if (isInside === false) continue;
        const emitElement = () => read(value, replaceAxis(indices, axis, index));
        result = result === undefined ? emitElement() : selectValue(shader, isInside, emitElement, result);
      }
      return result!;
    },
  };
}

export function createGather(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const table = getInput(node, 1);
  const axis = getAxis(node, 0);
  const size = value.shape[axis]!;
  const tableStrides = getStrides(table.shape);

  function lookUpIndex({ shader, read }: EmitContext, indices: Index[]): Index {
    if (table.data && indices.every(isStatic)) {
      const offset = indices.reduce(
        (sum, index, tableAxis) => sum + index.offset * tableStrides[tableAxis]!,
        0,
      );
      return createStaticIndex(resolveIndex(table.data[offset]!, size));
    }
    const entry = read(table, indices);
    const resolved = shader.define(`${entry} + select(0, ${getAxisSize(shader, size, axis)}, ${entry} < 0)`);
    return createDynamicIndex(resolved, 0, size - 1);
  }

  return {
    reads: [value, table].map((input) => ({ value: input, pattern: 'repeated' })),
    codeSize: 1,
    emit(context, indices) {
      const end = axis + table.shape.length;
      const index = lookUpIndex(context, indices.slice(axis, end));
      return context.read(value, [...indices.slice(0, axis), index, ...indices.slice(end)]);
    },
  };
}

function shiftIndex(shader: ShaderBuilder, index: Index, offset: number, axis: number): Index {
  if (isStatic(index) || Math.abs(offset) <= MAX_LITERAL_OFFSET) return transformIndex(index, 1, offset);
  const parameter = shader.addIntegerParameter(`offset ${axis}`, offset);
  return addIndices(shader, index, createDynamicIndex(parameter, offset, offset));
}
