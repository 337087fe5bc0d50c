import { AppError } from '../../domain/errors';
import type { Job } from '../../domain/job';
import type { Repositories } from '../../domain/ports/repositories';
import type { SourceVideo } from '../../domain/video';
import { createSerialQueue } from '../serial-queue';
import { selectJob, type AppStore } from './state';

export interface JobEntry {
  job: Job;
  source: SourceVideo;
}

/** Keeps the jobs in the store and in the repositories equal. */
export interface JobRecords {
  load(): Promise<void>;
  get(jobId: string): JobEntry;
  add(entry: JobEntry): Promise<void>;
  /** Updates the store at once, and resolves when the change is stored. */
  update(jobId: string, changes: Partial<Job>): Promise<void>;
  remove(jobId: string): Promise<void>;
}

type JobPatch = Partial<Job> & Pick<Job, 'id'>;

export function createJobRecords(store: AppStore, repositories: Repositories): JobRecords {
  // Read-modify-write updates must not interleave.
  const enqueueOperation = createSerialQueue();
  /** In the store but not yet in storage. A reload must not undo them. */
  const pendingPatches = new Set<JobPatch>();

  function getEntry(jobId: string): JobEntry {
    const job = selectJob(store.getState(), jobId);
    const source = job && store.getState().sources[job.sourceId];
    if (!job || !source) throw new AppError('internal', `No job with id "${jobId}"`);
    return { job, source };
  }

  return {
    get: getEntry,

    load: () =>
      enqueueOperation(async () => {
        const storedJobs = await repositories.jobs.getAll();
        const storedSources = await repositories.sources.getAll();
        const sources = Object.fromEntries(storedSources.map((source) => [source.id, source]));
        const jobs = storedJobs
          .filter((job) => job.sourceId in sources)
          .map((job) => [...pendingPatches].reduce(applyPatch, job))
          .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
        store.setState({ jobs, sources });
      }),

    add: ({ job, source }) =>
      enqueueOperation(async () => {
        await repositories.sources.save(source);
        await repositories.jobs.save(job);
        store.setState(({ jobs, sources }) => ({
          jobs: [job, ...jobs],
          sources: { ...sources, [source.id]: source },
        }));
      }),

    update(jobId, changes) {
      const patch = { ...changes, id: jobId, updatedAt: new Date().toISOString() };
      pendingPatches.add(patch);
      store.setState(({ jobs }) => ({ jobs: jobs.map((job) => applyPatch(job, patch)) }));
      return enqueueOperation(async () => {
        pendingPatches.delete(patch);
        // Patching the stored record, not writing our copy, preserves what another tab changed or deleted.
        const storedJob = await repositories.jobs.get(jobId);
        if (storedJob) await repositories.jobs.save(applyPatch(storedJob, patch));
      });
    },

    remove(jobId) {
      const { source } = getEntry(jobId);
      return enqueueOperation(async () => {
        await repositories.jobs.remove(jobId);
        await repositories.sources.remove(source.id);
        store.setState(({ jobs }) => ({ jobs: jobs.filter(({ id }) => id !== jobId) }));
      });
    },
  };
}

function applyPatch(job: Job, patch: JobPatch): Job {
  return job.id === patch.id ? { ...job, ...patch } : job;
}
