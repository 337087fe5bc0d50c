import { AppError } from '../../domain/errors';
import type { Preferences } from '../../domain/job';
import { createOutputFileName } from '../../domain/output-name';
import type { SaveOutcome, VideoDelivery } from '../../domain/ports/platform';
import type { StoredPath, VideoInfo } from '../../domain/video';
import type { ServiceContext } from './context';
import type { ExportService } from './export-service';
import { getOwnerLock, runLocked } from './locks';

/** Methods that need a job's output reject with `outputMissing` if it is gone. */
export interface LibraryService extends Pick<VideoDelivery, 'saveTarget' | 'canShare'> {
  /** A URI that image views and players can load, for a thumbnail, a source or an output. */
  resolveUri(path: StoredPath): Promise<string>;
  /** Facts read from the output file itself. */
  probeOutput(jobId: string): Promise<VideoInfo>;
  saveOutput(jobId: string): Promise<SaveOutcome>;
  shareOutput(jobId: string): Promise<void>;
  /** Deletes the output, if there is one, and makes a done job a draft again. */
  reopenJob(jobId: string): Promise<void>;
  /** Deletes the record, the output and our copy of the source. Rejects with `busy` if another tab runs it. */
  deleteJob(jobId: string): Promise<void>;
  /** Deletes every output file. The jobs stay, without `outputUri`. */
  clearOutputs(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createLibraryService(context: ServiceContext, exporter: ExportService): LibraryService {
  const { records, store, files, delivery, device, engine, repositories } = context;

  async function locateOutput(jobId: string): Promise<{ path: StoredPath; fileName: string }> {
    const { job, source } = records.get(jobId);
    if (!job.outputUri || !(await files.exists(job.outputUri))) {
      throw new AppError('outputMissing', `Job "${jobId}" has no output file`);
    }
    return { path: job.outputUri, fileName: createOutputFileName(source.name, job, job.outputUri) };
  }

  async function deleteOutput(jobId: string): Promise<void> {
    const { outputUri } = records.get(jobId).job;
    if (!outputUri) return;
    await files.remove(outputUri);
    await records.update(jobId, { outputUri: undefined, outputBytes: undefined });
  }

  return {
    saveTarget: delivery.saveTarget,
    canShare: delivery.canShare,
    resolveUri: (path) => files.resolveUri(path),
    probeOutput: async (jobId) => engine.probe((await locateOutput(jobId)).path),

    async saveOutput(jobId) {
      const { path, fileName } = await locateOutput(jobId);
      const { deleteAfterSave } = store.getState().preferences;
      const outcome = await delivery.saveVideo(path, fileName, { needsConfirmation: deleteAfterSave });
      if (outcome !== 'cancelled') await records.update(jobId, { savedToPhotos: true });
      if (outcome === 'confirmed' && deleteAfterSave) await deleteOutput(jobId);
      return outcome;
    },

    async shareOutput(jobId) {
      const { path, fileName } = await locateOutput(jobId);
      await delivery.shareVideo(path, fileName);
    },

    async reopenJob(jobId) {
      if (records.get(jobId).job.state !== 'done') return;
      await deleteOutput(jobId);
      await records.update(jobId, { state: 'draft', progress: 0, savedToPhotos: false });
    },

    async deleteJob(jobId) {
      if (store.getState().activeExport?.jobId === jobId) await exporter.cancelExport();
      await runLocked(device, getOwnerLock(jobId), async () => {
        const { job, source } = records.get(jobId);
        // The record goes first: files that a kill leaves behind are removed as orphans at the next launch.
        await records.remove(jobId);
        const paths = [job.outputUri, source.uri, source.thumbnailUri].filter((path) => path !== undefined);
        await Promise.all(paths.map((path) => files.remove(path)));
      });
    },

    async clearOutputs() {
      for (const { id } of store.getState().jobs) await deleteOutput(id);
    },

    async updatePreferences(changes) {
      const preferences = { ...store.getState().preferences, ...changes };
      store.setState({ preferences });
      await repositories.preferences.save(preferences);
    },
  };
}
