import { BufferPool } from '../compute/buffer-pool';

export type HostMemoryPool = BufferPool<ArrayBufferLike>;

/** Browsers define SharedArrayBuffer only on a cross-origin isolated page. */
export function isMemoryShared(): boolean {
  return typeof SharedArrayBuffer !== 'undefined';
}

/** Allocates memory that workers can access without a copy, where the page allows it. */
export function allocateHostMemory(byteLength: number): ArrayBufferLike {
  return isMemoryShared() ? new SharedArrayBuffer(byteLength) : new ArrayBuffer(byteLength);
}

export function createHostMemoryPool(): HostMemoryPool {
  return new BufferPool({ allocate: allocateHostMemory, getByteLength: (buffer) => buffer.byteLength });
}
