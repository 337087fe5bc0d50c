import type { CompiledGraph } from './compiler/compile-graph';
import { createKernelLauncher } from './kernel-launcher';
import type { SessionMemory, SessionResources } from './session-memory';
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
  const internalBuffers = assignInternalBuffers(resources.memory, graph, external);
  const launchers = graph.kernels.map((kernel, index) =>
    createKernelLauncher(resources, kernel, pipelines[index]!),
  );
  return (tensorBuffers) => {
    const getBuffer = (description: BufferDescription) =>
      internalBuffers.get(description) ?? tensorBuffers[external.indexOf(description)]!;
    graph.kernels.forEach((kernel, index) => launchers[index]!(kernel.buffers.map(getBuffer)));
  };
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

/** Uploads the constants, and gives each intermediate value a buffer that is reused after its last read. */
function assignInternalBuffers(
  memory: SessionMemory,
  { kernels }: CompiledGraph,
  external: BufferDescription[],
): Map<BufferDescription, GPUBuffer> {
  const assigned = new Map<BufferDescription, GPUBuffer>();
  const lastUsers = new Map(
    kernels.flatMap((kernel) => kernel.buffers.map((buffer) => [buffer, kernel] as const)),
  );
  for (const kernel of kernels) {
    const internal = kernel.buffers.filter((description) => !external.includes(description));
    for (const description of internal.filter((candidate) => !assigned.has(candidate))) {
      const { label, data, byteLength } = description;
      assigned.set(
        description,
        data
          ? memory.getConstantBuffer(label, 'storage', data)
          : memory.intermediates.acquireBestFit(byteLength),
      );
    }
    for (const description of internal) {
      if (!description.data && lastUsers.get(description) === kernel)
        memory.intermediates.release(assigned.get(description)!);
    }
  }
  return assigned;
}
