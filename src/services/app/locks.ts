import { AppError } from '../../domain/errors';
import type { Device, Unsubscribe } from '../../domain/ports/platform';

/** Held for the length of an export, so that only one runs across all instances of the app. */
export const EXPORT_LOCK = 'burnish/export';

/** Held while the files named after `ownerId` are being written, or are in temporary use. */
export function getOwnerLock(ownerId: string): string {
  return `burnish/owner/${ownerId}`;
}

export async function acquireLock(device: Device, name: string): Promise<Unsubscribe> {
  const release = await device.tryLock(name);
  if (!release) throw new AppError('busy', `Lock "${name}" is held`);
  return release;
}

/** Runs `operation` under the lock. Rejects with `busy` if the lock is held. */
export async function runLocked<Result>(
  device: Device,
  name: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const release = await acquireLock(device, name);
  return operation().finally(release);
}

/** Runs `operation` under the lock. Skips it if the lock is held. */
export async function runIfUnlocked(
  device: Device,
  name: string,
  operation: () => Promise<void>,
): Promise<void> {
  const release = await device.tryLock(name);
  if (release) await operation().finally(release);
}
