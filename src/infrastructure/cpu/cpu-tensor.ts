import { PooledTensor } from '../compute/pooled-tensor';
import { getByteLength } from '../compute/tensor-layout';

export class CpuTensor extends PooledTensor<ArrayBufferLike> {
  /** Settles when the task that writes this tensor has ended. */
  ready: Promise<void> = Promise.resolve();
  onLastRelease?: () => void;

  override release(): void {
    super.release();
    if (!this.isAlive) this.onLastRelease?.();
  }

  getBytes(): Uint8Array {
    return new Uint8Array(this.getBuffer(), 0, getByteLength(this));
  }
}
