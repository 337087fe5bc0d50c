import { AppError, toAppError } from '../../domain/errors';
import type { Graph } from '../../domain/graph/graph';
import { LruCache } from '../compute/lru-cache';
import { getGraphKey } from '../onnx/graph-key';
import { compileGraph, type CompiledGraph, type CompilerTarget } from './compiler/compile-graph';

/** Both are above what a job that uses every stage needs. */
const MAX_COMPILED_GRAPH_COUNT = 64;
const MAX_PIPELINE_COUNT = 512;

export async function openDeviceContext(gpu: GPU): Promise<DeviceContext> {
  try {
    const adapter = await gpu.requestAdapter({ powerPreference: 'high-performance' });
    if (!adapter) throw new Error('There is no WebGPU adapter');
    const { maxBufferSize, maxStorageBufferBindingSize, maxStorageBuffersPerShaderStage } = adapter.limits;
    // A software adapter emulates f16, which makes it slower than f32.
    const hasFastFloat16 = adapter.features.has('shader-f16') && !adapter.info.isFallbackAdapter;
    const device = await adapter.requestDevice({
      label: 'compute',
      requiredFeatures: hasFastFloat16 ? ['shader-f16'] : [],
      requiredLimits: { maxBufferSize, maxStorageBufferBindingSize, maxStorageBuffersPerShaderStage },
    });
    return new DeviceContext(device);
  } catch (error) {
    throw toAppError(error, 'gpuUnavailable');
  }
}

/** A device and the compiled code that its sessions share. */
export class DeviceContext {
  private readonly target: CompilerTarget;
  private readonly compiledGraphs = new LruCache<string, Promise<CompiledGraph>>(MAX_COMPILED_GRAPH_COUNT);
  private readonly pipelines = new LruCache<string, Promise<GPUComputePipeline>>(MAX_PIPELINE_COUNT);
  private readonly lossListeners = new Set<(error: AppError) => void>();

  constructor(readonly device: GPUDevice) {
    this.target = {
      maxStorageBufferCount: device.limits.maxStorageBuffersPerShaderStage,
      supportsFloat16: device.features.has('shader-f16'),
    };
    void device.lost.then(({ message }) => this.reportLoss(`The GPU device was lost: ${message}`));
  }

  /** Returns a function that removes the listener. */
  addLossListener(listener: (error: AppError) => void): () => void {
    this.lossListeners.add(listener);
    return () => this.lossListeners.delete(listener);
  }

  /** Fails every session as `gpuLost` and retires the device, whose state is unknown after any error. */
  reportLoss(cause: unknown): AppError {
    const error = toAppError(cause, 'gpuLost');
    for (const listener of this.lossListeners) listener(error);
    this.lossListeners.clear();
    this.device.destroy();
    return error;
  }

  /** Runs `action` in an error scope. `checked` resolves after any error in it has been reported as a loss. */
  captureErrors<Result>(
    filter: GPUErrorFilter,
    action: () => Result,
  ): { result: Result; checked: Promise<void> } {
    this.device.pushErrorScope(filter);
    const result = action();
    const checked = this.device.popErrorScope().then(
      (error) => void (error && this.reportLoss(`WebGPU ${filter} error: ${error.message}`)),
      (error: unknown) => void this.reportLoss(error),
    );
    return { result, checked };
  }

  getCompiledGraph(graph: Graph): Promise<CompiledGraph> {
    return this.compiledGraphs.getOrCreate(getGraphKey(graph), () => compileGraph(graph, this.target));
  }

  getPipeline(label: string, source: string): Promise<GPUComputePipeline> {
    return this.pipelines.getOrCreate(source, async () => {
      const { result: module, checked } = this.captureErrors('validation', () =>
        this.device.createShaderModule({ label, code: source }),
      );
      try {
        return await this.device.createComputePipelineAsync({
          label,
          layout: 'auto',
          compute: { module, entryPoint: 'main' },
        });
      } catch (error) {
        // The module's error, if there is one, says more than the pipeline's.
        await checked;
        throw this.reportLoss(error);
      }
    });
  }
}
