export interface BufferAllocator<Buffer> {
  allocate(byteLength: number): Buffer;
  getByteLength(buffer: Buffer): number;
  free?(buffer: Buffer): void;
}

export type BufferProvider<Buffer> = Pick<BufferPool<Buffer>, 'acquire' | 'release'>;

/** Recycles buffers, so that a steady stream of frames allocates nothing. */
export class BufferPool<Buffer> {
  /** Least recently released first. */
  private readonly idle: { buffer: Buffer; byteLength: number }[] = [];

  constructor(private readonly allocator: BufferAllocator<Buffer>) {}

  /** Returns a buffer of at least `minByteLength` bytes, with undefined contents. */
  acquire(minByteLength: number): Buffer {
    const byteLength = getSizeClass(minByteLength);
    for (let index = this.idle.length - 1; index >= 0; index--) {
      if (this.idle[index]!.byteLength === byteLength) return this.idle.splice(index, 1)[0]!.buffer;
    }
    return this.allocator.allocate(byteLength);
  }

  release(buffer: Buffer): void {
    this.idle.push({ buffer, byteLength: this.allocator.getByteLength(buffer) });
  }

  /** Frees the oldest idle buffers until at most `maxIdleBytes` remain. */
  trim(maxIdleBytes: number): void {
    let idleBytes = this.idle.reduce((sum, { byteLength }) => sum + byteLength, 0);
    while (idleBytes > maxIdleBytes) {
      const { buffer, byteLength } = this.idle.shift()!;
      idleBytes -= byteLength;
      this.allocator.free?.(buffer);
    }
  }
}

const MIN_BYTE_LENGTH = 256;
const SIZE_CLASSES_PER_OCTAVE = 4;

/** Rounding up lets tensors of similar size share buffers, and wastes at most a fifth of each. */
function getSizeClass(byteLength: number): number {
  const step = Math.max(MIN_BYTE_LENGTH, 2 ** Math.floor(Math.log2(byteLength)) / SIZE_CLASSES_PER_OCTAVE);
  return Math.ceil(byteLength / step) * step;
}
