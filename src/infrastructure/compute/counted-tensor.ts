import type { Shape, TensorType } from '../../domain/graph/graph';
import type { Tensor } from '../../domain/ports/compute';
import type { TensorLayout } from './tensor-layout';

/** Reference counting for the tensors of both back ends. A new tensor has one reference. */
export abstract class CountedTensor implements Tensor {
  readonly type: TensorType;
  readonly shape: Shape;
  private referenceCount = 1;

  constructor({ type, shape }: TensorLayout) {
    this.type = type;
    this.shape = shape;
  }

  retain(): this {
    this.assertAlive();
    this.referenceCount++;
    return this;
  }

  release(): void {
    this.assertAlive();
    if (--this.referenceCount === 0) this.freeStorage();
  }

  assertAlive(): void {
    if (this.referenceCount === 0)
      throw new Error(`Tensor ${this.type} [${this.shape}] is used after its last release`);
  }

  protected abstract freeStorage(): void;
}
