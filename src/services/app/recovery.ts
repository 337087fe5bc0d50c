import { isRunning } from '../../domain/job';
import { DIRECTORIES, getOwnerId } from '../../domain/storage-paths';
import type { ServiceContext } from './context';
import { getOwnerLock, runIfUnlocked } from './locks';

/** Fails each job that is marked as running but that no instance of the app is working on. */
export async function failInterruptedJobs({
  store,
  device,
  files,
  records,
  repositories,
}: ServiceContext): Promise<void> {
  for (const { id } of store.getState().jobs.filter(isRunning)) {
    await runIfUnlocked(device, getOwnerLock(id), async () => {
      // Another tab may have finished the job between our read and our taking the lock.
      const storedJob = await repositories.jobs.get(id);
      if (!storedJob || !isRunning(storedJob)) return;
      const partialFiles = (await files.list(DIRECTORIES.outputs)).filter((path) => getOwnerId(path) === id);
      for (const path of partialFiles) await files.remove(path);
      await records.update(id, { state: 'failed', errorCode: 'interrupted', progress: 0 });
    });
  }
}

/** Removes files that belong to no job: what a kill during an import, a preview or a delete leaves behind. */
export async function removeOrphanFiles({
  store,
  device,
  files,
  repositories,
}: ServiceContext): Promise<void> {
  const jobIds = new Set(store.getState().jobs.map(({ id }) => id));
  const listings = await Promise.all(Object.values(DIRECTORIES).map((directory) => files.list(directory)));
  for (const path of listings.flat()) {
    const ownerId = getOwnerId(path);
    if (jobIds.has(ownerId)) continue;
    await runIfUnlocked(device, getOwnerLock(ownerId), async () => {
      if (!(await repositories.jobs.has(ownerId))) await files.remove(path);
    });
  }
}
