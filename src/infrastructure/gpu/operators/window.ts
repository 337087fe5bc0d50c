import { getWindow } from '../../onnx/operator-parameters';
import { getInput, type TypedNode } from '../../onnx/typed-graph';
import {
  addIndices,
  checkBounds,
  combineConditions,
  transformIndex,
  type Condition,
  type Index,
} from '../wgsl/indices';
import type { ShaderBuilder } from '../wgsl/shader-builder';
import type { Read } from './operation';

/** The geometry of a Conv or pooling node. Pixels and taps are [row, column]. */
export interface SlidingWindow {
  height: number;
  width: number;
  read: Read;
  locateTap(
    shader: ShaderBuilder,
    outputPixel: Index[],
    tap: Index[],
  ): { pixel: Index[]; isInside: Condition };
}

export function createSlidingWindow(node: TypedNode): SlidingWindow {
  const value = getInput(node, 0);
  const axes = getWindow(node);
  const [{ size: height }, { size: width }] = axes;
  const isPadded =
    axes.some(({ padBefore, padAfter }) => padBefore + padAfter > 0) || node.attributes.ceil_mode === 1;

  function describeRead(): Read {
    if (!isPadded && axes.every(({ size, stride }) => size === 1 && stride === 1))
      return { value, pattern: 'aligned' };
    const isOverlapping = axes.some(({ size, stride, dilation }) => (size - 1) * dilation >= stride);
    return isOverlapping
      ? { value, pattern: 'repeated' }
      : { value, pattern: 'shifted', tapCount: height * width };
  }

  return {
    height,
    width,
    read: describeRead(),
    locateTap(shader, outputPixel, tap) {
      const pixel = axes.map(({ stride, dilation, padBefore }, axis) =>
        addIndices(
          shader,
          transformIndex(outputPixel[axis]!, stride, -padBefore),
          transformIndex(tap[axis]!, dilation, 0),
        ),
      );
      const checks = isPadded
        ? pixel.map((index, axis) => checkBounds(shader, index, value.shape[axis + 2]!, axis + 2))
        : [];
      return { pixel, isInside: combineConditions(shader, checks) };
    },
  };
}
