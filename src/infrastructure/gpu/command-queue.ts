import { viewBytes } from '../compute/tensor-layout';
import { WORD_BYTES } from './buffer-usage';
import type { DeviceContext } from './device-context';

/**
 * Instructions in one submission: about 7 ms on a GPU that sustains 150 billion a second. Many phone GPUs switch
 * to the screen's work only between submissions.
 */
export const MAX_SLICE_WORK = 1e9;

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

/** Batches a session's commands into submissions of bounded work. Commands take effect in call order. */
export class CommandQueue {
  private commands: (Dispatch | BufferCopy)[] = [];
  private work = 0;
  private validation: Promise<void> = Promise.resolve();

  constructor(private readonly context: DeviceContext) {}

  addDispatch(dispatch: Dispatch): void {
    if (this.work + dispatch.work > MAX_SLICE_WORK) void this.submit();
    this.work += dispatch.work;
    this.commands.push(dispatch);
  }

  /** Offsets and length must be multiples of `WORD_BYTES`. */
  addCopy(copy: BufferCopy): void {
    this.commands.push(copy);
  }

  /** Writes `data`, of any length, to the start of `buffer`. */
  writeBuffer(buffer: GPUBuffer, data: ArrayBufferView): void {
    // The write would overtake unsubmitted commands, which may use the previous contents of a recycled buffer.
    void this.submit();
    const { queue } = this.context.device;
    const bytes = viewBytes(data);
    const alignedLength = bytes.length - (bytes.length % WORD_BYTES);
    if (alignedLength > 0) queue.writeBuffer(buffer, 0, bytes.buffer, bytes.byteOffset, alignedLength);
    if (alignedLength < bytes.length) {
      const lastWord = new Uint8Array(WORD_BYTES);
      lastWord.set(bytes.subarray(alignedLength));
      queue.writeBuffer(buffer, alignedLength, lastWord);
    }
  }

  /** Resolves when every submission so far has been checked for errors, which may be before it has executed. */
  submit(): Promise<void> {
    const { commands } = this;
    if (commands.length > 0) {
      this.discard();
      const { device } = this.context;
      const { checked } = this.context.captureErrors('validation', () =>
        device.queue.submit([encodeCommands(device, commands)]),
      );
      this.validation = this.validation.then(() => checked);
    }
    return this.validation;
  }

  discard(): void {
    this.commands = [];
    this.work = 0;
  }
}

function encodeCommands(device: GPUDevice, commands: (Dispatch | BufferCopy)[]): GPUCommandBuffer {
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
