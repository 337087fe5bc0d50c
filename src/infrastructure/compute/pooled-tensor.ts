import type { Shape, TensorType } from '../../domain/graph/graph';
import type { Tensor } from '../../domain/ports/compute';
import type { BufferProvider } from './buffer-pool';
import { getByteLength, type TensorLayout } from './tensor-layout';

/** A tensor that returns its buffer to a pool on its last release. A new tensor has one reference. */
export class PooledTensor<Buffer> implements Tensor {
  readonly type: TensorType;
  readonly shape: Shape;
  private referenceCount = 1;
  private buffer: Buffer | undefined;

  constructor(
    { type, shape }: TensorLayout,
    private readonly pool: BufferProvider<Buffer>,
  ) {
    this.type = type;
    this.shape = shape;
  }

  get isAlive(): boolean {
    return this.referenceCount > 0;
  }

  retain(): this {
    this.assertAlive();
    this.referenceCount++;
    return this;
  }

  release(): void {
    this.assertAlive();
    if (--this.referenceCount === 0 && this.buffer) this.pool.release(this.buffer);
  }

  /** The buffer is acquired on first access, so the outputs of queued work occupy no memory. */
  getBuffer(): Buffer {
    this.assertAlive();
    return (this.buffer ??= this.pool.acquire(getByteLength(this)));
  }

  private assertAlive(): void {
    if (!this.isAlive) throw new Error(`Tensor ${this.type} [${this.shape}] is used after its last release`);
  }
}
