import { AppError, toAppError } from '../../domain/errors';
import { hasEnoughSpace } from '../../domain/estimates';
import { planExport } from '../../domain/export-plan';
import { isEditable, type Job } from '../../domain/job';
import type { ExportProgress } from '../../domain/ports/video-engine';
import { DIRECTORIES } from '../../domain/storage-paths';
import type { ServiceContext } from './context';
import { EXPORT_LOCK, getOwnerLock, runLocked } from './locks';
import { createRemainingTimeEstimator } from './remaining-time';

export interface ExportService {
  /**
   * Resolves once the job is processing; follow it from there in the store. Rejects, leaving the job
   * unchanged, with `busy`, `sourceMissing`, `notEnoughSpace` or the plan's blocker.
   */
  startExport(jobId: string): Promise<void>;
  /** Resolves once the job is cancelled and its partial file is deleted. */
  cancelExport(): Promise<void>;
}

type StopReason = 'cancelled' | 'interrupted';

/** Stored progress is read only by other tabs, so it is written in coarse steps. */
const STORED_PROGRESS_STEP = 0.05;

export function createExportService(context: ServiceContext): ExportService {
  const { engine, device, records, store } = context;
  let stopReason: StopReason | null = null;
  let completion: Promise<void> = Promise.resolve();

  async function stopExport(reason: StopReason): Promise<void> {
    if (!store.getState().activeExport) return;
    stopReason ??= reason;
    await engine.cancel();
    await completion;
  }

  /** Runs the engine, and returns the changes that end the job. */
  async function processJob(
    jobId: string,
    onProgress: (progress: ExportProgress) => void,
  ): Promise<Partial<Job>> {
    const { job, source } = records.get(jobId);
    try {
      await records.update(jobId, { state: 'processing', progress: 0, errorCode: undefined });
      if (stopReason) throw new AppError(stopReason, `Job "${jobId}" stopped before the engine started`);
      const request = {
        sourceUri: source.uri,
        settings: job,
        outputBasePath: `${DIRECTORIES.outputs}/${jobId}`,
      };
      const { outputUri, bytes } = await engine.start(request, onProgress);
      return { state: 'done', progress: 1, outputUri, outputBytes: bytes, savedToPhotos: false };
    } catch (error) {
      const errorCode = stopReason ?? toAppError(error).code;
      return errorCode === 'cancelled'
        ? { state: 'cancelled', progress: 0 }
        : { state: 'failed', progress: 0, errorCode };
    }
  }

  async function runJob(jobId: string, onStarted: () => void): Promise<void> {
    const frameCount = await checkPreconditions(context, jobId);
    stopReason = null;
    const allowSleep = device.keepAwake();
    const unsubscribe = device.onSuspend(() => void stopExport('interrupted'));
    try {
      const outcome = processJob(jobId, trackProgress(context, jobId, frameCount));
      onStarted();
      await records.update(jobId, await outcome);
    } finally {
      unsubscribe();
      allowSleep();
      store.setState({ activeExport: null });
    }
  }

  return {
    startExport: (jobId) =>
      new Promise((resolve, reject) => {
        const handleStarted = () => {
          completion = run;
          resolve();
        };
        const runOwnedJob = () => runLocked(device, getOwnerLock(jobId), () => runJob(jobId, handleStarted));
        const run = runLocked(device, EXPORT_LOCK, runOwnedJob).catch(reject);
      }),
    cancelExport: () => stopExport('cancelled'),
  };
}

/** Throws the reason why the job cannot start, or returns its expected frame count. */
async function checkPreconditions({ records, store, files }: ServiceContext, jobId: string): Promise<number> {
  const { job, source } = records.get(jobId);
  if (!isEditable(job)) throw new AppError('busy', `Job "${jobId}" cannot start from state "${job.state}"`);
  const { blocker, estimatedBytes, frameCount } = planExport(source, job, store.getState().capability);
  if (blocker) throw new AppError(blocker, `Job "${jobId}" is not supported on this device`);
  if (!(await files.exists(source.uri))) throw new AppError('sourceMissing', `No file at "${source.uri}"`);
  const freeBytes = await files.getFreeBytes();
  if (!hasEnoughSpace(freeBytes, estimatedBytes)) {
    throw new AppError(
      'notEnoughSpace',
      `${freeBytes} bytes are free for an output of ${estimatedBytes} bytes`,
    );
  }
  return frameCount;
}

/** Publishes the active export, and returns the listener that keeps it current. */
function trackProgress({ store, records }: ServiceContext, jobId: string, total: number) {
  const identity = { jobId, startedAtMs: Date.now() };
  const estimateRemainingMs = createRemainingTimeEstimator();
  let storedProgress = 0;
  store.setState({
    activeExport: { ...identity, progress: 0, frame: 0, total, thermal: 'nominal', remainingMs: null },
  });

  return (update: ExportProgress) => {
    // Progress from a worker travels on its own channel, and can arrive after the result.
    if (store.getState().activeExport?.jobId !== jobId || records.get(jobId).job.state !== 'processing')
      return;
    const remainingMs = estimateRemainingMs(update.progress, Date.now());
    store.setState({ activeExport: { ...identity, ...update, remainingMs } });
    if (update.progress - storedProgress < STORED_PROGRESS_STEP) return;
    storedProgress = update.progress;
    void records.update(jobId, { progress: storedProgress });
  };
}
