import type { BufferDescription } from '../wgsl/shader-builder';
import type { Kernel } from './generate-kernel';

/** A buffer that intermediate values occupy one after another. */
export interface Slot {
  byteLength: number;
  occupants: BufferDescription[];
}

/** Gives each intermediate value a slot, which is reused after the value's last read. Largest slot first. */
export function assignSlots(kernels: Kernel[], external: BufferDescription[]): Slot[] {
  const lastUses = new Map(
    kernels.flatMap(({ buffers }, index) => buffers.map((buffer) => [buffer, index] as const)),
  );
  const slots: (Slot & { lastUse: number })[] = [];
  const assigned = new Set(external);
  kernels.forEach(({ buffers }, kernelIndex) => {
    for (const buffer of buffers.filter((candidate) => !candidate.data && !assigned.has(candidate))) {
      const free = slots.filter(({ lastUse }) => lastUse < kernelIndex);
      // The smallest free slot that is large enough; otherwise the largest grows.
      let slot = free.filter(({ byteLength }) => byteLength >= buffer.byteLength).pop() ?? free[0];
      if (!slot) {
        slot = { byteLength: 0, occupants: [], lastUse: 0 };
        slots.push(slot);
      }
      slot.byteLength = Math.max(slot.byteLength, buffer.byteLength);
      slot.occupants.push(buffer);
      slot.lastUse = lastUses.get(buffer)!;
      slots.sort((first, second) => second.byteLength - first.byteLength);
      assigned.add(buffer);
    }
  });
  return slots;
}
