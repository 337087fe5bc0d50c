import { roundUp } from '../../domain/geometry';
import { AppError } from '../../domain/errors';
import type { Graph, Shape, TensorType } from '../../domain/graph/graph';
import type { ComputeSession, DownloadRequest, Program, Tensor } from '../../domain/ports/compute';
import { toBytes } from '../bitstream/bytes';
import { PendingOperations } from '../compute/pending-operations';
import { PooledTensor } from '../compute/pooled-tensor';
import { planConcatRows, planSliceRows, type RowCopyPlan } from '../compute/row-copies';
import { orderInputs, validateDownload, validateUpload, type TensorLayout } from '../compute/tensor-layout';
import { MAP_MODE_READ, WORD_BYTES } from './buffer-usage';
import { CommandQueue } from './command-queue';
import { copyBytes } from './copy-bytes';
import type { DeviceContext } from './device-context';
import { createGraphLauncher } from './graph-launcher';
import { SessionMemory, type SessionResources } from './session-memory';

/**
 * The GPU executes commands in order, so a released tensor's buffer can be reused at once. After `dispose` or a
 * device loss, calls enqueue nothing, and `compile` and `download` reject.
 */
export class GpuSession implements ComputeSession {
  readonly kind = 'gpu';
  readonly concurrency = 1;
  private readonly resources: SessionResources;
  private readonly operations = new PendingOperations();
  private readonly removeLossListener: () => void;

  constructor(context: DeviceContext) {
    const queue = new CommandQueue(context);
    this.resources = { context, queue, memory: new SessionMemory(context, queue) };
    this.removeLossListener = context.addLossListener((error) => this.abort(error));
  }

  compile<Output extends string>(graph: Graph): Promise<Program<Output>> {
    return this.operations.track(this.createProgram(graph));
  }

  upload(data: ArrayBufferView, type: TensorType, shape: Shape): Tensor {
    validateUpload(data, { type, shape });
    const tensor = new PooledTensor({ type, shape }, this.resources.memory.uploads);
    if (!this.operations.isAborted) this.resources.memory.writeBuffer(getBuffer(tensor), data);
    return tensor;
  }

  sliceRows(tensor: Tensor, startRow: number, endRow: number): Tensor {
    return this.copyRows([tensor], planSliceRows(tensor, startRow, endRow));
  }

  concatRows(tensors: Tensor[]): Tensor {
    return this.copyRows(tensors, planConcatRows(tensors));
  }

  download(requests: DownloadRequest[]): Promise<void> {
    return this.operations.track(this.readTensors(requests));
  }

  dispose(): void {
    this.removeLossListener();
    this.abort(new AppError('cancelled', 'The compute session was disposed'));
  }

  private abort(reason: AppError): void {
    this.operations.abort(reason);
    this.resources.queue.discard();
    this.resources.memory.destroyBuffers();
  }

  private createTensor(layout: TensorLayout): Tensor {
    return new PooledTensor(layout, this.resources.memory.tensors);
  }

  private async createProgram(graph: Graph): Promise<Program> {
    this.operations.throwIfAborted();
    const { context } = this.resources;
    const compiled = await context.getCompiledGraph(graph);
    const pipelines = await Promise.all(
      compiled.kernels.map(({ label, source }) => context.getPipeline(label, source)),
    );
    this.operations.throwIfAborted();
    const launchGraph = createGraphLauncher(this.resources, compiled, pipelines);
    return {
      run: (namedInputs) => {
        const inputs = orderInputs(compiled.inputs, namedInputs);
        const outputs = compiled.outputs.map((layout) => this.createTensor(layout));
        if (!this.operations.isAborted) launchGraph([...inputs, ...outputs].map(getBuffer));
        return Object.fromEntries(compiled.outputs.map(({ name }, index) => [name, outputs[index]!]));
      },
    };
  }

  private copyRows(sources: Tensor[], { layout, copies }: RowCopyPlan): Tensor {
    const target = this.createTensor(layout);
    if (this.operations.isAborted) return target;
    for (const { sourceIndex, ...range } of copies) {
      copyBytes(this.resources, {
        ...range,
        source: getBuffer(sources[sourceIndex]!),
        target: getBuffer(target),
      });
    }
    return target;
  }

  /** All tensors share one readback buffer, because react-native-webgpu polls each `mapAsync` on a timer. */
  private async readTensors(requests: DownloadRequest[]): Promise<void> {
    this.operations.throwIfAborted();
    requests.forEach(validateDownload);
    if (requests.length === 0) return;
    const { context, queue, memory } = this.resources;
    let totalLength = 0;
    const regions = requests.map(({ tensor, destination }) => {
      const targetOffset = totalLength;
      const byteLength = roundUp(destination.byteLength, WORD_BYTES);
      totalLength += byteLength;
      return { source: getBuffer(tensor), sourceOffset: 0, targetOffset, byteLength, destination };
    });
    const readback = memory.readbacks.acquire(totalLength);
    for (const region of regions) queue.addCopy({ ...region, target: readback });

    try {
      await queue.flush();
      this.operations.throwIfAborted();
      await Promise.all([queue.validation, readback.mapAsync(MAP_MODE_READ, 0, totalLength)]);
    } catch (error) {
      // Disposal also rejects the mapping, by destroying the buffer.
      if (!this.operations.isAborted) context.reportLoss(error);
    }
    this.operations.throwIfAborted();
    const mapped = readback.getMappedRange(0, totalLength);
    for (const { targetOffset, destination } of regions) {
      toBytes(destination).set(new Uint8Array(mapped, targetOffset, destination.byteLength));
    }
    readback.unmap();
    memory.readbacks.release(readback);
  }
}

function getBuffer(tensor: Tensor): GPUBuffer {
  return (tensor as PooledTensor<GPUBuffer>).getBuffer();
}
