import { getWindow } from '../../onnx/operator-parameters';
import { getEnumAttribute, getInput, type TypedNode } from '../../onnx/typed-graph';
import { selectValue, type Index } from '../wgsl/indices';
import { formatLiteral, type Operand } from '../wgsl/scalars';
import type { ShaderBuilder } from '../wgsl/shader-builder';
import { accumulateInLoop, accumulateUnrolled, MAXIMUM, SUM } from './accumulate';
import { LOAD_SIZE, type Operation } from './operation';
import { createSlidingWindow } from './window';

const MAX_UNROLLED_TAP_COUNT = 25;

/** AveragePool and MaxPool. */
export function createPool(node: TypedNode): Operation {
  const value = getInput(node, 0);
  const window = createSlidingWindow(node);
  const tapCount = window.height * window.width;
  const isUnrolled = tapCount <= MAX_UNROLLED_TAP_COUNT;
  const accumulate = isUnrolled ? accumulateUnrolled : accumulateInLoop;
  const reducer = node.operator === 'MaxPool' ? MAXIMUM : SUM;
  const hasConstantDivisor = reducer === SUM && isDivisorConstant(node);

  function reduceWindow(
    shader: ShaderBuilder,
    indices: Index[],
    emitTap: (pixel: Index[]) => Operand,
  ): Operand {
    return accumulate(shader, reducer, window.height, (tapRow) =>
      accumulate(shader, reducer, window.width, (tapColumn) => {
        const { pixel, isInside } = window.locateTap(shader, indices.slice(2), [tapRow, tapColumn]);
        return selectValue(shader, isInside, () => emitTap(pixel), reducer.identity);
      }),
    );
  }

  return {
    reads: [window.read],
    codeSize: (isUnrolled ? tapCount : 1) * LOAD_SIZE,
    work: tapCount * LOAD_SIZE,
    emit({ shader, read }, indices) {
      const result = reduceWindow(shader, indices, (pixel) =>
        read(value, [...indices.slice(0, 2), ...pixel]),
      );
      if (reducer === MAXIMUM) return result;
      if (hasConstantDivisor) return shader.define(`${result} * ${formatLiteral(1 / tapCount, 'f32')}`);
      return shader.define(`${result} / ${reduceWindow(shader, indices, () => '1f')}`);
    },
  };
}

/** Otherwise the average is over the taps that are inside the input. */
function isDivisorConstant(node: TypedNode): boolean {
  const isPadded = getWindow(node).some(({ padBefore, padAfter }) => padBefore + padAfter > 0);
  if (!isPadded) return !node.attributes.ceil_mode;
  if (!node.attributes.count_include_pad) return false;
  getEnumAttribute(node, 'ceil_mode', 0, [0]);
  return true;
}
