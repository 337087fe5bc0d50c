import { toBytes } from '../bitstream/bytes';
import { BufferPool, type BufferProvider } from '../compute/buffer-pool';
import { BUFFER_USAGES, WORD_BYTES } from './buffer-usage';
import type { CommandQueue } from './command-queue';
import type { DeviceContext } from './device-context';

type Usage = keyof typeof BUFFER_USAGES;

/** Owns every GPU buffer of one session. */
export class SessionMemory {
  readonly tensors = this.createPool('tensor', 'storage');
  readonly uploads = this.createWritablePool('upload', 'storage');
  readonly uniforms = this.createWritablePool('uniform', 'uniform');
  readonly readbacks = this.createPool('readback', 'readback');
  private readonly slotBuffers: GPUBuffer[] = [];
  private readonly bufferIds = new Map<GPUBuffer, number>();
  private readonly constants = new Map<ArrayBufferView, GPUBuffer>();

  constructor(
    private readonly context: DeviceContext,
    private readonly queue: CommandQueue,
  ) {}

  /** Writes `data`, of any length, to the start of a buffer from `uploads` or `uniforms`. */
  writeBuffer(buffer: GPUBuffer, data: ArrayBufferView): void {
    const { queue } = this.context.device;
    const bytes = toBytes(data);
    const alignedLength = bytes.length - (bytes.length % WORD_BYTES);
    if (alignedLength > 0) queue.writeBuffer(buffer, 0, bytes.buffer, bytes.byteOffset, alignedLength);
    if (alignedLength < bytes.length) {
      const lastWord = new Uint8Array(WORD_BYTES);
      lastWord.set(bytes.subarray(alignedLength));
      queue.writeBuffer(buffer, alignedLength, lastWord);
    }
  }

  /** Uploads `data` once for the session. */
  getConstantBuffer(label: string, usage: Usage, data: ArrayBufferView): GPUBuffer {
    let buffer = this.constants.get(data);
    if (!buffer) {
      buffer = this.createBuffer(label, usage, data.byteLength);
      this.writeBuffer(buffer, data);
      this.constants.set(data, buffer);
    }
    return buffer;
  }

  /** Grows the buffers for intermediate values. Runs execute one after another, so all programs share them. */
  reserveSlots(byteLengths: number[]): void {
    byteLengths.forEach((byteLength, index) => {
      const current = this.slotBuffers[index];
      if (current && current.size >= byteLength) return;
      // A buffer may be destroyed once the commands that use it are submitted.
      if (current) void this.queue.flush().then(() => current.destroy());
      this.slotBuffers[index] = this.createBuffer('intermediate', 'storage', byteLength);
    });
  }

  getSlotBuffer(index: number): GPUBuffer {
    return this.slotBuffers[index]!;
  }

  getBufferId(buffer: GPUBuffer): number | undefined {
    return this.bufferIds.get(buffer);
  }

  destroyBuffers(): void {
    for (const buffer of this.bufferIds.keys()) buffer.destroy();
    this.bufferIds.clear();
  }

  private createPool(label: string, usage: Usage): BufferPool<GPUBuffer> {
    return new BufferPool({
      allocate: (byteLength) => this.createBuffer(label, usage, byteLength),
      getByteLength: (buffer) => buffer.size,
    });
  }

  /** A write overtakes unsubmitted commands, so these buffers are recycled only after their readers' submission. */
  private createWritablePool(label: string, usage: Usage): BufferProvider<GPUBuffer> {
    const pool = this.createPool(label, usage);
    return {
      acquire: (byteLength) => pool.acquire(byteLength),
      release: (buffer) => void this.queue.flush().then(() => pool.release(buffer)),
    };
  }

  private createBuffer(label: string, usage: Usage, size: number): GPUBuffer {
    const { result: buffer } = this.context.captureErrors('out-of-memory', () =>
      this.context.device.createBuffer({ label, size, usage: BUFFER_USAGES[usage] }),
    );
    this.bufferIds.set(buffer, this.bufferIds.size);
    return buffer;
  }
}

/** What the parts of a session share. */
export interface SessionResources {
  context: DeviceContext;
  queue: CommandQueue;
  memory: SessionMemory;
}
