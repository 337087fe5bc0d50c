import type { TypedValue } from '../../onnx/typed-graph';
import { ELEMENTWISE_OPERATIONS } from '../operators/elementwise';
import { countChannels } from '../operators/operation';
import type { GraphLayout } from './evaluator';

/**
 * In a kernel that is a looped convolution followed by per-channel arithmetic, every slice of channels can run the
 * same code, which shortens the shader and gives a small plane more threads. Returns undefined for other kernels.
 */
export function getChannelSliceSize(
  outputs: TypedValue[],
  { graph, storages }: GraphLayout,
): number | undefined {
  const channelCount = countChannels(outputs[0]!.shape);
  let sliceSize: number | undefined;
  const values = new Set(outputs);
  for (const value of values) {
    const definition = graph.get(value);
    if (!definition || (storages.has(value) && !outputs.includes(value))) continue;
    if (value.shape.length !== 4 || value.shape[0] !== 1 || value.shape[1] !== channelCount) return undefined;
    const { node, operation } = definition;
    if (operation.channelBlockSize) {
      sliceSize = operation.channelBlockSize;
    } else if (node.operator in ELEMENTWISE_OPERATIONS || node.operator === 'Slice') {
      for (const read of operation.reads) values.add(read.value);
    } else {
      return undefined;
    }
  }
  return sliceSize && channelCount % sliceSize === 0 ? sliceSize : undefined;
}
