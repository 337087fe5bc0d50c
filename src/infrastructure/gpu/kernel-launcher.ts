import { roundUp } from '../../domain/geometry';
import { LruCache } from '../compute/lru-cache';
import { createRange } from '../onnx/shapes';
import { MAX_SLICE_WORK } from './command-queue';
import type { Kernel } from './compiler/generate-kernel';
import type { SessionResources } from './session-memory';
import { VECTOR_WIDTH } from './wgsl/scalars';
import { WORKGROUP_SIZE } from './wgsl/shader-builder';

/** Enqueues a kernel. `buffers` are in the order of `Kernel.buffers`. */
export type KernelLauncher = (buffers: GPUBuffer[]) => void;

/** WebGPU's default `maxComputeWorkgroupsPerDimension`. */
const MAX_WORKGROUP_COUNT = 65535;
/** Tensors are pooled, so the same few combinations of buffers recur. */
const MAX_BIND_GROUP_COUNT = 32;

export function createKernelLauncher(
  { context, queue, memory }: SessionResources,
  kernel: Kernel,
  pipeline: GPUComputePipeline,
): KernelLauncher {
  const { label, threads } = kernel;
  const layout = pipeline.getBindGroupLayout(0);

  const bandLaunchers = splitIntoBands(kernel).map(({ startRow, endRow }) => {
    const parameters = new Int32Array(VECTOR_WIDTH + roundUp(kernel.parameters.length, VECTOR_WIDTH));
    parameters.set([0, startRow, threads.width, endRow, ...kernel.parameters]);
    const uniform = memory.getConstantBuffer(`${label} parameters`, 'uniform', parameters);
    const bindGroups = new LruCache<string, GPUBindGroup>(MAX_BIND_GROUP_COUNT);
    const work = (kernel.work * (endRow - startRow)) / threads.height;
    const workgroups = {
      width: Math.ceil(threads.width / WORKGROUP_SIZE.width),
      height: Math.ceil((endRow - startRow) / WORKGROUP_SIZE.height),
      depth: threads.depth,
    };

    function createBindGroup(buffers: GPUBuffer[]): GPUBindGroup {
      const storage = buffers.map((buffer, index) => ({ buffer, size: kernel.buffers[index]!.byteLength }));
      const entries = [{ buffer: uniform }, ...storage].map((resource, binding) => ({ binding, resource }));
      return context.device.createBindGroup({ label, layout, entries });
    }

    return (buffers: GPUBuffer[], key: string) => {
      const getBindGroup = () => bindGroups.getOrCreate(key, () => createBindGroup(buffers));
      queue.addDispatch({ pipeline, getBindGroup, workgroups, work });
    };
  });

  return (buffers) => {
    const key = buffers.map((buffer) => memory.getBufferId(buffer)).join();
    for (const launchBand of bandLaunchers) launchBand(buffers, key);
  };
}

/** Ranges of thread rows, each small enough for one dispatch and one submission. */
function splitIntoBands({ threads, work }: Kernel): { startRow: number; endRow: number }[] {
  const workgroupRowCount = Math.ceil(threads.height / WORKGROUP_SIZE.height);
  const affordableCount = Math.floor((workgroupRowCount * MAX_SLICE_WORK) / work);
  const bandHeight = Math.max(1, Math.min(affordableCount, MAX_WORKGROUP_COUNT)) * WORKGROUP_SIZE.height;
  return createRange(Math.ceil(threads.height / bandHeight)).map((band) => ({
    startRow: band * bandHeight,
    endRow: Math.min((band + 1) * bandHeight, threads.height),
  }));
}
