import type { TypedValue } from '../../onnx/typed-graph';
import { isInlineConstant } from './constants';
import { fuseOperations } from './fuse-operations';
import type { KernelPlan } from './kernel-plan';
import type { OperationGraph } from './operation-graph';

/** Fuses `graph` into kernels, and splits those that would bind more than `maxBufferCount` storage buffers. */
export function planKernels(graph: OperationGraph, maxBufferCount: number): KernelPlan[] {
  const forcedRoots = new Set<TypedValue>();
  for (;;) {
    const kernels = fuseOperations(graph, forcedRoots);
    const storedValues = new Set(kernels.flatMap(({ outputs }) => outputs));
    const splitPoints = kernels.flatMap(
      (kernel) => findSplitPoint(graph, kernel, storedValues, maxBufferCount) ?? [],
    );
    if (splitPoints.length === 0) return kernels;
    for (const value of splitPoints) forcedRoots.add(value);
  }
}

/** If `kernel` is over the limit, returns the value that takes the most buffers with it to a kernel of its own. */
function findSplitPoint(
  graph: OperationGraph,
  kernel: KernelPlan,
  storedValues: Set<TypedValue>,
  maxBufferCount: number,
): TypedValue | undefined {
  // A buffer is identified by its value, or by the operation whose weights it holds.
  const buffersByComputedValue = new Map<TypedValue, Set<object>>();

  function listBuffers(value: TypedValue): object[] {
    const operation = graph.get(value)?.operation;
    const isOutput = kernel.outputs.includes(value);
    if (!operation || (storedValues.has(value) && !isOutput)) return isInlineConstant(value) ? [] : [value];
    let buffers = buffersByComputedValue.get(value);
    if (!buffers) {
      buffers = new Set(operation.reads.flatMap((read) => listBuffers(read.value)));
      if (operation.bindsWeights) buffers.add(operation);
      if (isOutput) buffers.add(value);
      buffersByComputedValue.set(value, buffers);
    }
    return [...buffers];
  }

  if (new Set(kernel.outputs.flatMap(listBuffers)).size <= maxBufferCount) return undefined;
  const [best] = [...buffersByComputedValue]
    .map(([value, buffers]) => ({ value, bufferCount: buffers.size + (buffers.has(value) ? 0 : 1) }))
    .filter(({ value, bufferCount }) => value !== kernel.outputs[0] && bufferCount <= maxBufferCount)
    .sort((first, second) => second.bufferCount - first.bufferCount);
  if (!best)
    throw new Error(`"${kernel.outputs[0]!.name}" needs more than ${maxBufferCount} storage buffers`);
  return best.value;
}
