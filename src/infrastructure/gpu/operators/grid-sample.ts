import { getEnumAttribute, getInput, type TypedNode } from '../../onnx/typed-graph';
import { clampIndex, createStaticIndex } from '../wgsl/indices';
import type { Operand } from '../wgsl/scalars';
import type { ShaderBuilder } from '../wgsl/shader-builder';
import {
  convertToIndex,
  createCubicFilter,
  createDynamicTaps,
  interpolate,
  LINEAR_FILTER,
  type Taps,
} from './interpolation';
import { LOAD_SIZE, type NchwIndices, type Operation } from './operation';

const FILTERS = { nearest: undefined, bilinear: LINEAR_FILTER, bicubic: createCubicFilter(-0.75) };

/** Lowering has transposed the grid to [batch, 2, height, width]. */
export function createGridSample(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const grid = getInput(node, 1);
  const filter = FILTERS[getEnumAttribute(node, 'mode', 'bilinear', ['nearest', 'bilinear', 'bicubic'])];
  const alignCorners = getEnumAttribute(node, 'align_corners', 0, [0, 1]);
  getEnumAttribute(node, 'padding_mode', 'zeros', ['border']);

  function locateTaps(shader: ShaderBuilder, coordinate: Operand, axis: number): Taps {
    const size = value.shape[axis]!;
    const radius = shader.addFloatParameter(`radius ${axis}`, (size - alignCorners) / 2);
    const center = shader.addFloatParameter(`center ${axis}`, (size - 1) / 2);
    const position = shader.define(`${coordinate} * ${radius} + ${center}`);
    if (filter) return createDynamicTaps(shader, filter, position);
    return { start: clampIndex(shader, convertToIndex(shader, `round(${position})`), size, axis) };
  }

  return {
    reads: [
      { value, pattern: 'repeated' },
      { value: grid, pattern: 'aligned' },
    ],
    codeSize: (filter?.length ?? 1) ** 2 * LOAD_SIZE,
    emit(context, indices) {
      const [batch, channel, row, column] = indices as NchwIndices;
      const readCoordinate = (component: number) =>
        context.read(grid, [batch, createStaticIndex(component), row, column]);
      return interpolate(context, value, [
        { start: batch },
        { start: channel },
        locateTaps(context.shader, readCoordinate(1), 2),
        locateTaps(context.shader, readCoordinate(0), 3),
      ]);
    },
  };
}
