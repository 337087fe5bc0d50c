import type { CpuTensor } from './cpu-tensor';

/**
 * A node in the graph of enqueued work. It keeps its inputs alive. If all of its outputs are released before it
 * executes, it is dropped, and so are the tasks that only it depended on.
 */
export class CpuTask {
  private isPending = true;

  constructor(
    private readonly inputs: CpuTensor[],
    private readonly outputs: CpuTensor[],
  ) {
    for (const input of inputs) input.retain();
    for (const output of outputs) output.onLastRelease = () => this.dropIfUnused();
  }

  /** Calls `onReady` once the inputs are ready. Its failure, or that of an input, passes on to the outputs. */
  schedule(onReady: () => Promise<void>): Promise<void> {
    const completion = Promise.all(this.inputs.map(({ ready }) => ready))
      .then(onReady)
      .finally(() => this.releaseInputs());
    // A failure is reported by the download that depends on it, if there is one.
    completion.catch(() => {});
    for (const output of this.outputs) output.ready = completion;
    return completion;
  }

  /** Calls `writeOutputs` unless the task was dropped. Outputs that are alive stay so until it has ended. */
  async execute(writeOutputs: () => void | Promise<void>): Promise<void> {
    if (!this.isPending) return;
    const retained = this.outputs.filter(({ isAlive }) => isAlive).map((output) => output.retain());
    try {
      await writeOutputs();
    } finally {
      for (const output of retained) output.release();
    }
  }

  private dropIfUnused(): void {
    if (!this.outputs.some(({ isAlive }) => isAlive)) this.releaseInputs();
  }

  private releaseInputs(): void {
    if (!this.isPending) return;
    this.isPending = false;
    // Otherwise a recurrent tensor would keep every earlier task reachable.
    for (const output of this.outputs) output.onLastRelease = undefined;
    for (const input of this.inputs) input.release();
  }
}
