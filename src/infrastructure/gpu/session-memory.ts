import { BufferPool } from '../compute/buffer-pool';
import { BUFFER_USAGES } from './buffer-usage';
import type { CommandQueue } from './command-queue';
import type { DeviceContext } from './device-context';

type Usage = keyof typeof BUFFER_USAGES;

/** Owns every GPU buffer of one session. */
export class SessionMemory {
  readonly tensors = this.createPool('tensor', 'storage');
  /** Values inside a graph. Runs execute one after another, so all programs share these buffers. */
  readonly intermediates = this.createPool('intermediate', 'storage');
  readonly uniforms = this.createPool('uniform', 'uniform');
  readonly readbacks = this.createPool('readback', 'readback');
  private readonly bufferIds = new Map<GPUBuffer, number>();
  private readonly constants = new Map<ArrayBufferView, GPUBuffer>();

  constructor(
    private readonly context: DeviceContext,
    private readonly queue: CommandQueue,
  ) {}

  /** Uploads `data` once for the session. */
  getConstantBuffer(label: string, usage: Usage, data: ArrayBufferView): GPUBuffer {
    let buffer = this.constants.get(data);
    if (!buffer) {
      buffer = this.createBuffer(label, usage, data.byteLength);
      this.queue.writeBuffer(buffer, data);
      this.constants.set(data, buffer);
    }
    return buffer;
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
