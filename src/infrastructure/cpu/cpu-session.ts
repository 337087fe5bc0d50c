import { AppError, toAppError } from '../../domain/errors';
import type { Graph, Shape, TensorType } from '../../domain/graph/graph';
import type { ComputeSession, DownloadRequest, Program, Tensor } from '../../domain/ports/compute';
import { toBytes } from '../bitstream/bytes';
import type { LruCache } from '../compute/lru-cache';
import { PendingOperations } from '../compute/pending-operations';
import { planConcatRows, planSliceRows, type RowCopyPlan } from '../compute/row-copies';
import { orderInputs, validateDownload, validateUpload } from '../compute/tensor-layout';
import { getGraphKey } from '../onnx/graph-key';
import { compileGraph, type CompiledGraph } from './compile-graph';
import { CpuTask } from './cpu-task';
import { CpuTensor } from './cpu-tensor';
import type { GraphRunner } from './graph-runner';
import { isMemoryShared, type HostMemoryPool } from './host-memory';
import type { RunnerPool } from './runner-pool';

/** Kept between sessions: enough for the next preview. */
const MAX_IDLE_BYTES = 64 * 2 ** 20;

/** Runs each enqueued task as soon as its inputs are ready and a runner is free. */
export class CpuSession implements ComputeSession {
  readonly kind = 'cpu';
  readonly concurrency: number;
  private readonly operations = new PendingOperations();

  constructor(
    private readonly runners: RunnerPool,
    private readonly memory: HostMemoryPool,
    private readonly compiledGraphs: LruCache<string, CompiledGraph>,
  ) {
    this.concurrency = runners.size;
  }

  async compile<Output extends string>(graph: Graph): Promise<Program<Output>> {
    try {
      const compiled = this.compiledGraphs.getOrCreate(getGraphKey(graph), () => compileGraph(graph));
      return { run: (inputs) => this.enqueueRun(compiled, inputs) };
    } catch (error) {
      throw toAppError(error);
    }
  }

  upload(data: ArrayBufferView, type: TensorType, shape: Shape): Tensor {
    validateUpload(data, { type, shape });
    const tensor = new CpuTensor({ type, shape }, this.memory);
    tensor.getBytes().set(toBytes(data));
    return tensor;
  }

  sliceRows(tensor: Tensor, startRow: number, endRow: number): Tensor {
    return this.enqueueRowCopies([tensor as CpuTensor], planSliceRows(tensor, startRow, endRow));
  }

  concatRows(tensors: Tensor[]): Tensor {
    return this.enqueueRowCopies([...tensors] as CpuTensor[], planConcatRows(tensors));
  }

  async download(requests: DownloadRequest[]): Promise<void> {
    requests.forEach(validateDownload);
    const tensors = requests.map(({ tensor }) => tensor as CpuTensor);
    const destinations = requests.map(({ destination }) => toBytes(destination));
    const task = new CpuTask(tensors, []);
    const copyTensors = () => {
      this.operations.throwIfAborted();
      tensors.forEach((tensor, index) => destinations[index]!.set(tensor.getBytes()));
    };
    await this.operations.track(task.schedule(() => task.execute(copyTensors)));
  }

  dispose(): void {
    this.operations.abort(new AppError('cancelled', 'The compute session was disposed'));
    this.memory.trim(MAX_IDLE_BYTES);
  }

  private enqueueRun(graph: CompiledGraph, namedInputs: Record<string, Tensor>): Record<string, Tensor> {
    const inputs = orderInputs(graph.inputs, namedInputs) as CpuTensor[];
    const outputs = graph.outputs.map((layout) => new CpuTensor(layout, this.memory));
    const sequenceNumber = this.runners.takeSequenceNumber();
    const task = new CpuTask(inputs, outputs);
    void task.schedule(async () => {
      const runner = await this.runners.acquire(sequenceNumber);
      try {
        this.operations.throwIfAborted();
        await task.execute(() => runGraph(runner, graph, inputs, outputs));
      } finally {
        this.runners.release(runner);
      }
    });
    return Object.fromEntries(graph.outputs.map(({ name }, index) => [name, outputs[index]!]));
  }

  private enqueueRowCopies(sources: CpuTensor[], { layout, copies }: RowCopyPlan): Tensor {
    const target = new CpuTensor(layout, this.memory);
    const copyRows = () => {
      for (const { sourceIndex, sourceOffset, targetOffset, byteLength } of copies) {
        const bytes = sources[sourceIndex]!.getBytes().subarray(sourceOffset, sourceOffset + byteLength);
        target.getBytes().set(bytes, targetOffset);
      }
    };
    const task = new CpuTask(sources, [target]);
    void task.schedule(() => task.execute(copyRows));
    return target;
  }
}

async function runGraph(
  runner: GraphRunner,
  graph: CompiledGraph,
  inputs: CpuTensor[],
  outputs: CpuTensor[],
): Promise<void> {
  const inputEntries = graph.inputs.map(({ name, type, shape }, index) => [
    name,
    { type, shape, bytes: inputs[index]!.getBytes() },
  ]);
  const destinations = Object.fromEntries(
    outputs.flatMap((output, index) =>
      output.isAlive ? [[graph.outputs[index]!.name, output.getBytes()]] : [],
    ),
  );
  const copiedOutputs = await runner.run({
    model: graph.model,
    inputs: Object.fromEntries(inputEntries),
    sharedOutputs: isMemoryShared() ? destinations : {},
  });
  for (const [name, bytes] of Object.entries(copiedOutputs)) destinations[name]?.set(bytes);
}
