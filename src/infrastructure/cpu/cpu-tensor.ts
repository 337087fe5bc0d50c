import { CountedTensor } from '../compute/counted-tensor';
import { getByteLength, type TensorLayout } from '../compute/tensor-layout';
import type { HostMemoryPool } from './host-memory';

export class CpuTensor extends CountedTensor {
  /** Settles when the task that writes this tensor has ended. */
  ready: Promise<void> = Promise.resolve();
  private buffer: ArrayBufferLike | undefined;

  constructor(
    layout: TensorLayout,
    private readonly memory: HostMemoryPool,
  ) {
    super(layout);
  }

  /** Memory is acquired on first access, so the outputs of queued tasks occupy none. */
  getBytes(): Uint8Array {
    const byteLength = getByteLength(this);
    this.buffer ??= this.memory.acquire(byteLength);
    return new Uint8Array(this.buffer, 0, byteLength);
  }

  protected freeStorage(): void {
    if (this.buffer) this.memory.release(this.buffer);
  }
}
