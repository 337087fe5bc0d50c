import { getResizeAxes } from '../../onnx/operator-parameters';
import {
  createNodeError,
  getEnumAttribute,
  getInput,
  getNumberAttribute,
  type TypedNode,
} from '../../onnx/typed-graph';
import { createDynamicIndex, divideIndex, formatIndex, getAxisSize, type Index } from '../wgsl/indices';
import type { ShaderBuilder } from '../wgsl/shader-builder';
import {
  createCubicFilter,
  createDynamicTaps,
  createStaticTaps,
  interpolate,
  LINEAR_FILTER,
  type Filter,
  type Taps,
} from './interpolation';
import { LOAD_SIZE, type Operation } from './operation';

type LocateTaps = (shader: ShaderBuilder, index: Index) => Taps;

export function createResize(node: TypedNode): Operation {
  const value = getInput(node, 0);
  getEnumAttribute(node, 'antialias', 0, [0]);
  getEnumAttribute(node, 'exclude_outside', 0, [0]);
  getEnumAttribute(node, 'keep_aspect_ratio_policy', 'stretch', ['stretch']);
  const filter = getFilter(node);
  const axes = getResizeAxes(node);
  const locators = axes.map(({ scale }, axis): LocateTaps => {
    if (scale === 1) return (_, index) => ({ start: index });
    return filter ? createFilterLocator(filter, scale, axis) : createNearestLocator(node, axis);
  });
  const resizedAxisCount = axes.filter(({ scale }) => scale !== 1).length;
  return {
    reads: [{ value, pattern: resizedAxisCount > 0 ? 'repeated' : 'aligned' }],
    codeSize: (filter?.length ?? 1) ** resizedAxisCount * LOAD_SIZE,
    isView: resizedAxisCount === 0,
    emit(context, indices) {
      const taps = locators.map((locateTaps, axis) => locateTaps(context.shader, indices[axis]!));
      return interpolate(context, value, taps);
    },
  };
}

function getFilter(node: TypedNode): Filter | undefined {
  const mode = getEnumAttribute(node, 'mode', 'nearest', ['nearest', 'linear', 'cubic']);
  if (mode === 'nearest') return undefined;
  getEnumAttribute(node, 'coordinate_transformation_mode', 'half_pixel', ['half_pixel']);
  return mode === 'linear'
    ? LINEAR_FILTER
    : createCubicFilter(getNumberAttribute(node, 'cubic_coeff_a', -0.75));
}

function createFilterLocator(filter: Filter, scale: number, axis: number): LocateTaps {
  return (shader, index) => {
    // Where a thread covers whole source pixels, its outputs share their loads and have constant weights.
    if (Number.isInteger(scale) && index.scale % scale === 0) {
      const { quotient, remainder } = divideIndex(shader, index, scale);
      return createStaticTaps(filter, quotient, (remainder.offset + 0.5) / scale - 0.5);
    }
    const step = shader.addFloatParameter(`step ${axis}`, 1 / scale);
    return createDynamicTaps(
      shader,
      filter,
      shader.define(`(f32(${formatIndex(index)}) + 0.5) * ${step} - 0.5`),
    );
  };
}

/** Uses integers, because a GPU's inexact float division would break ties differently from pixel to pixel. */
function createNearestLocator(node: TypedNode, axis: number): LocateTaps {
  const transformation = getEnumAttribute(node, 'coordinate_transformation_mode', 'half_pixel', [
    'half_pixel',
    'asymmetric',
  ]);
  const isCentered = transformation === 'half_pixel';
  getEnumAttribute(node, 'nearest_mode', 'round_prefer_floor', [isCentered ? 'round_prefer_floor' : 'floor']);
  const inputSize = getInput(node, 0).shape[axis]!;
  const { size, scale } = getResizeAxes(node)[axis]!;
  if (Math.fround(size / inputSize) !== Math.fround(scale)) {
    throw createNodeError(node, `scale ${scale} of ${inputSize} elements is not supported in nearest mode`);
  }
  return (shader, index) => {
    const input = getAxisSize(shader, inputSize, axis);
    const output = getAxisSize(shader, size, axis);
    const source = isCentered
      ? `((2 * ${formatIndex(index)} + 1) * ${input} - 1) / (2 * ${output})`
      : `${formatIndex(index)} * ${input} / ${output}`;
    return { start: createDynamicIndex(shader.define(source), 0, inputSize - 1) };
  };
}
