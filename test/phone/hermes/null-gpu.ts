/** A WebGPU that accepts every call, computes nothing and reads back zeros. */
export function createNullGpu(): GPU {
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
    createBuffer: ({ size }: GPUBufferDescriptor) => ({
      size,
      mapAsync: () => new Promise((resolve) => setTimeout(resolve, 0)),
      getMappedRange: () => new ArrayBuffer(size),
      unmap: doNothing,
      destroy: doNothing,
    }),
    destroy: doNothing,
  };
  const adapter = { ...properties, requestDevice: async () => device };
  return { requestAdapter: async () => adapter } as unknown as GPU;
}
