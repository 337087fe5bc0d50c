import type { ComputeBackend } from '../../../src/domain/ports/compute';
import { createGpuBackend } from '../../../src/infrastructure/gpu/gpu-backend';

/** Called with a buffer's size when it is created, and with the negated size when it is destroyed. */
type AllocationListener = (byteCount: number) => void;

/** The real GPU back end, on a WebGPU that accepts every call, computes nothing and reads back zeros. */
export function createNullGpuBackend(onAllocation: AllocationListener = () => {}): ComputeBackend {
  const backend = createGpuBackend(createNullGpu(onAllocation));
  // It would fail the self-check, which the engine skips for a CPU session.
  return { createSession: async () => Object.assign(await backend.createSession(), { kind: 'cpu' }) };
}

function createNullGpu(onAllocation: AllocationListener): GPU {
  const doNothing = () => undefined;
  const properties = {
    features: new Set(['shader-f16']),
    limits: {
      maxBufferSize: 2 ** 28,
      maxStorageBufferBindingSize: 2 ** 27,
      maxStorageBuffersPerShaderStage: 8,
    },
    info: {},
  };
  const pass = {
    setPipeline: doNothing,
    setBindGroup: doNothing,
    dispatchWorkgroups: doNothing,
    end: doNothing,
  };
  const device = {
    ...properties,
    lost: new Promise(doNothing),
    queue: { submit: doNothing, writeBuffer: doNothing, onSubmittedWorkDone: async () => undefined },
    pushErrorScope: doNothing,
    popErrorScope: async () => null,
    createShaderModule: doNothing,
    createComputePipelineAsync: async () => ({ getBindGroupLayout: doNothing }),
    createBindGroup: () => ({}),
    createCommandEncoder: () => ({
      beginComputePass: () => pass,
      copyBufferToBuffer: doNothing,
      finish: doNothing,
    }),
    createBuffer({ size }: GPUBufferDescriptor) {
      onAllocation(size);
      return {
        size,
        mapAsync: () => new Promise((resolve) => setTimeout(resolve, 0)),
        getMappedRange: () => new ArrayBuffer(size),
        unmap: doNothing,
        destroy: () => onAllocation(-size),
      };
    },
    destroy: doNothing,
  };
  const adapter = { ...properties, requestDevice: async () => device };
  return { requestAdapter: async () => adapter } as unknown as GPU;
}
