import { clamp } from '../../domain/geometry';
import { isEditable, type Job, type JobSettings } from '../../domain/job';
import { computeOutputSize } from '../../domain/output-size';
import { clampTrim, getTrimMidpointMs, type TrimRange } from '../../domain/trim';
import type { ServiceContext } from './context';

/** Each change shows in the store at once. Changes to a running or finished job are ignored. */
export interface EditorService {
  /** The job keeps the requested scale; `planExport` gives the clamped one. */
  updateSettings(jobId: string, changes: Partial<Omit<JobSettings, keyof TrimRange>>): Promise<void>;
  /** Also moves the preview frame to the midpoint of the new range. */
  setTrim(jobId: string, trim: TrimRange): Promise<void>;
  setPreviewFrame(jobId: string, frameMs: number): Promise<void>;
  isSourceAvailable(jobId: string): Promise<boolean>;
}

export function createEditorService({ records, store, files }: ServiceContext): EditorService {
  async function editJob(job: Job, changes: Partial<Job>): Promise<void> {
    if (isEditable(job)) await records.update(job.id, changes);
  }

  return {
    async updateSettings(jobId, changes) {
      const { job, source } = records.get(jobId);
      const { width, height } = computeOutputSize(
        source,
        { ...job, ...changes },
        store.getState().capability,
      );
      await editJob(job, { ...changes, outWidth: width, outHeight: height });
    },
    async setTrim(jobId, trim) {
      const { job, source } = records.get(jobId);
      const clamped = clampTrim(trim, source.durationMs);
      await editJob(job, { ...clamped, previewFrameMs: getTrimMidpointMs(clamped) });
    },
    async setPreviewFrame(jobId, frameMs) {
      const { job } = records.get(jobId);
      await editJob(job, { previewFrameMs: clamp(Math.round(frameMs), job.trimStartMs, job.trimEndMs) });
    },
    isSourceAvailable: async (jobId) => files.exists(records.get(jobId).source.uri),
  };
}
