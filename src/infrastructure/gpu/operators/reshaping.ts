import type { Shape } from '../../../domain/graph/graph';
import { getPermutation } from '../../onnx/operator-parameters';
import { areShapesEqual, countElements } from '../../onnx/shapes';
import {
  getEnumAttribute,
  getInput,
  getNumberAttribute,
  getOutput,
  type TypedNode,
} from '../../onnx/typed-graph';
import {
  addIndices,
  createStaticIndex,
  divideIndex,
  flattenIndices,
  isStatic,
  transformIndex,
  unflattenIndex,
  type Index,
} from '../wgsl/indices';
import type { ShaderBuilder } from '../wgsl/shader-builder';
import { isChannelAxis, type NchwIndices, type Operation } from './operation';

export function createTranspose(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const permutation = getPermutation(node);
  const keepsPixels = permutation.every(
    (source, axis) => isChannelAxis(value.shape, axis) || source === axis,
  );
  return {
    reads: [{ value, pattern: keepsPixels ? 'aligned' : 'permuted' }],
    codeSize: 0,
    isView: true,
    emit({ read }, indices) {
      const source = value.shape.map((_, axis) => indices[permutation.indexOf(axis)]!);
      return read(value, source);
    },
  };
}

export function createReshape(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const { shape } = getOutput(node);
  const groups = groupAxes(value.shape, shape);
  return {
    reads: [
      { value, pattern: areShapesEqual(value.shape.slice(-2), shape.slice(-2)) ? 'aligned' : 'permuted' },
    ],
    codeSize: 0,
    isView: true,
    emit({ shader, read }, indices) {
      const remaining = [...indices];
      const source = groups.flatMap(({ inputSizes, outputSizes }) => {
        const group = remaining.splice(0, outputSizes.length);
        const flatten = group.every(isStatic) ? flattenWithLiterals : flattenIndices;
        return unflattenIndex(shader, flatten(shader, group, outputSizes), inputSizes);
      });
      return read(value, source);
    },
  };
}

export function createDepthToSpace(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const blockSize = getNumberAttribute(node, 'blocksize');
  const mode = getEnumAttribute(node, 'mode', 'DCR', ['DCR', 'CRD']);
  const channelCount = getOutput(node).shape[1]!;
  return {
    reads: [{ value, pattern: 'aligned', divisor: blockSize }],
    codeSize: 0,
    blockSize,
    emit({ shader, read }, indices) {
      const [batch, channel, row, column] = indices as NchwIndices;
      const y = divideIndex(shader, row, blockSize);
      const x = divideIndex(shader, column, blockSize);
      const sourceChannel =
        mode === 'CRD'
          ? flattenWithLiterals(
              shader,
              [channel, y.remainder, x.remainder],
              [channelCount, blockSize, blockSize],
            )
          : flattenWithLiterals(
              shader,
              [y.remainder, x.remainder, channel],
              [blockSize, blockSize, channelCount],
            );
      return read(value, [batch, sourceChannel, y.quotient, x.quotient]);
    },
  };
}

export function createSpaceToDepth(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const blockSize = getNumberAttribute(node, 'blocksize');
  return {
    reads: [{ value, pattern: 'shifted', tapCount: blockSize ** 2 }],
    codeSize: 0,
    isView: true,
    emit({ shader, read }, indices) {
      const [batch, channel, row, column] = indices as NchwIndices;
      const [rowPhase, columnPhase, sourceChannel] = unflattenIndex(shader, channel, [
        blockSize,
        blockSize,
        value.shape[1]!,
      ]);
      const y = addIndices(shader, transformIndex(row, blockSize, 0), rowPhase!);
      const x = addIndices(shader, transformIndex(column, blockSize, 0), columnPhase!);
      return read(value, [batch, sourceChannel!, y, x]);
    },
  };
}

/** Like `flattenIndices`, but static indices give a static result. */
function flattenWithLiterals(shader: ShaderBuilder, indices: Index[], shape: Shape): Index {
  return indices.reduce(
    (offset, index, axis) => addIndices(shader, transformIndex(offset, shape[axis]!, 0), index),
    createStaticIndex(0),
  );
}

/** Splits both shapes into the shortest runs of equal element count, so that unchanged axes need no arithmetic. */
function groupAxes(inputShape: Shape, outputShape: Shape): { inputSizes: Shape; outputSizes: Shape }[] {
  const input = [...inputShape];
  const output = [...outputShape];
  const groups = [];
  while (input.length > 0 || output.length > 0) {
    const inputSizes = input.splice(0, 1);
    const outputSizes = inputSizes.length > 0 ? [] : output.splice(0);
    while (countElements(inputSizes) !== countElements(outputSizes)) {
      if (countElements(inputSizes) < countElements(outputSizes)) inputSizes.push(input.shift()!);
      else outputSizes.push(output.shift()!);
    }
    groups.push({ inputSizes, outputSizes });
  }
  return groups;
}
