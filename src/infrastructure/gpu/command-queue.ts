import type { DeviceContext } from './device-context';

/**
 * Instructions in one submission: about 7 ms on a GPU that sustains 150 billion a second. Many phone GPUs switch
 * to the screen's work only between submissions.
 */
export const MAX_SLICE_WORK = 1e9;

/** Metal blocks the submitting thread while 64 command buffers are unfinished, and two sessions may be active. */
const MAX_UNFINISHED_SLICE_COUNT = 24;
/** react-native-webgpu polls each asynchronous call on a timer, so completion is not awaited for every slice. */
const SLICES_PER_FENCE = 8;

export interface Dispatch {
  pipeline: GPUComputePipeline;
  /** Called during submission, so that a validation error is captured. */
  getBindGroup(): GPUBindGroup;
  workgroups: { width: number; height: number; depth: number };
  work: number;
}

export interface BufferCopy {
  source: GPUBuffer;
  sourceOffset: number;
  target: GPUBuffer;
  targetOffset: number;
  byteLength: number;
}

type Command = Dispatch | BufferCopy;

/**
 * Batches a session's commands into slices of bounded work, and submits them as the GPU catches up. Commands take
 * effect in call order.
 */
export class CommandQueue {
  /** Resolves when every submission so far has been checked for errors. */
  validation: Promise<void> = Promise.resolve();
  private commands: Command[] = [];
  private work = 0;
  private closedSlices: { commands: Command[]; onSubmitted: () => void }[] = [];
  private submittedCount = 0;
  private finishedCount = 0;

  constructor(private readonly context: DeviceContext) {}

  addDispatch(dispatch: Dispatch): void {
    if (this.work + dispatch.work > MAX_SLICE_WORK) void this.flush();
    this.work += dispatch.work;
    this.commands.push(dispatch);
  }

  /** Offsets and length must be multiples of `WORD_BYTES`. */
  addCopy(copy: BufferCopy): void {
    this.commands.push(copy);
  }

  /** Resolves when every command so far has been submitted. Never settles if they are discarded. */
  flush(): Promise<void> {
    const submitted = new Promise<void>((onSubmitted) =>
      this.closedSlices.push({ commands: this.commands, onSubmitted }),
    );
    this.commands = [];
    this.work = 0;
    this.submitClosedSlices();
    return submitted;
  }

  discard(): void {
    this.commands = [];
    this.closedSlices = [];
  }

  private submitClosedSlices(): void {
    while (
      this.closedSlices.length > 0 &&
      this.submittedCount - this.finishedCount < MAX_UNFINISHED_SLICE_COUNT
    ) {
      const { commands, onSubmitted } = this.closedSlices.shift()!;
      if (commands.length > 0) this.submitSlice(commands);
      onSubmitted();
    }
  }

  private submitSlice(commands: Command[]): void {
    const { device } = this.context;
    const { checked } = this.context.captureErrors('validation', () =>
      device.queue.submit([encodeCommands(device, commands)]),
    );
    this.validation = this.validation.then(() => checked);
    if (++this.submittedCount % SLICES_PER_FENCE !== 0) return;
    device.queue
      .onSubmittedWorkDone()
      .then(() => {
        this.finishedCount += SLICES_PER_FENCE;
        this.submitClosedSlices();
      })
      .catch((error: unknown) => this.context.reportLoss(error));
  }
}

function encodeCommands(device: GPUDevice, commands: Command[]): GPUCommandBuffer {
  const encoder = device.createCommandEncoder({ label: 'compute slice' });
  let pass: GPUComputePassEncoder | undefined;
  for (const command of commands) {
    if ('pipeline' in command) {
      pass ??= encoder.beginComputePass();
      pass.setPipeline(command.pipeline);
      pass.setBindGroup(0, command.getBindGroup());
      const { width, height, depth } = command.workgroups;
      pass.dispatchWorkgroups(width, height, depth);
    } else {
      pass?.end();
      pass = undefined;
      const { source, sourceOffset, target, targetOffset, byteLength } = command;
      encoder.copyBufferToBuffer(source, sourceOffset, target, targetOffset, byteLength);
    }
  }
  pass?.end();
  return encoder.finish();
}
