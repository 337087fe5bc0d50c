import type { CompiledGraph } from './compiler/compile-graph';
import { createKernelLauncher } from './kernel-launcher';
import type { SessionResources } from './session-memory';
import type { BufferDescription } from './wgsl/shader-builder';

/** Enqueues one run. `tensorBuffers` are the graph's inputs followed by its outputs. */
export type GraphLauncher = (tensorBuffers: GPUBuffer[]) => void;

/** `pipelines` has one entry for each kernel. */
export function createGraphLauncher(
  resources: SessionResources,
  graph: CompiledGraph,
  pipelines: GPUComputePipeline[],
): GraphLauncher {
  validateBufferSizes(graph, resources.context.device.limits.maxStorageBufferBindingSize);
  const external = [...graph.inputs, ...graph.outputs].map(({ buffer }) => buffer);
  const { memory } = resources;
  memory.reserveSlots(graph.slots.map(({ byteLength }) => byteLength));

  function createLookup(description: BufferDescription): (tensorBuffers: GPUBuffer[]) => GPUBuffer {
    if (description.data) {
      const buffer = memory.getConstantBuffer(description.label, 'storage', description.data);
      return () => buffer;
    }
    const tensorIndex = external.indexOf(description);
    if (tensorIndex >= 0) return (tensorBuffers) => tensorBuffers[tensorIndex]!;
    const slotIndex = graph.slots.findIndex(({ occupants }) => occupants.includes(description));
    return () => memory.getSlotBuffer(slotIndex);
  }

  const launchers = graph.kernels.map((kernel, index): GraphLauncher => {
    const launchKernel = createKernelLauncher(resources, kernel, pipelines[index]!);
    const lookups = kernel.buffers.map(createLookup);
    return (tensorBuffers) => launchKernel(lookups.map((lookUpBuffer) => lookUpBuffer(tensorBuffers)));
  });
  return (tensorBuffers) => launchers.forEach((launchKernel) => launchKernel(tensorBuffers));
}

function validateBufferSizes({ kernels }: CompiledGraph, maxByteLength: number): void {
  const oversized = kernels
    .flatMap(({ buffers }) => buffers)
    .find(({ byteLength }) => byteLength > maxByteLength);
  if (oversized) {
    throw new Error(
      `"${oversized.label}" needs ${oversized.byteLength} bytes, and the device binds at most ${maxByteLength}`,
    );
  }
}
