import type { NormalizedRect } from '../../domain/geometry';
import { AppError } from '../../domain/errors';
import { estimateFrameCount } from '../../domain/estimates';
import type { EnhanceRequest, Preview } from '../../domain/ports/video-engine';
import { DIRECTORIES } from '../../domain/storage-paths';
import type { ServiceContext } from './context';
import { acquireLock, getOwnerLock, runLocked } from './locks';

/** Holds temporary images or files. Call `release` once they are off the screen. */
export type Releasable<Content> = Content & { release(): void };

export interface MotionClips {
  /** URIs that a video player can load. */
  originalUri: string;
  smoothUri: string;
  durationMs: number;
}

/**
 * All methods use the job's current settings and preview frame. Except for `renderStills`, a new call rejects
 * the one in flight as `cancelled`, so call `estimateDuration` after `renderPreview` has resolved.
 */
export interface PreviewService {
  /** For a job with an output, the enhanced side is read from that file. */
  renderPreview(jobId: string, cropRect: NormalizedRect, frameMs?: number): Promise<Releasable<Preview>>;
  renderMotionPreview(jobId: string, frameMs?: number): Promise<Releasable<MotionClips>>;
  /** Expected export time in milliseconds. Measured once for each combination of settings. */
  estimateDuration(jobId: string): Promise<number>;
  cancelPreview(): Promise<void>;
  /** Unprocessed source frames, as for a filmstrip. */
  renderStills(jobId: string, timesMs: number[], maxEdge: number): Promise<Releasable<{ uris: string[] }>>;
}

export function createPreviewService({ engine, records, files, device }: ServiceContext): PreviewService {
  const getPreviewFrameMs = (jobId: string) => records.get(jobId).job.previewFrameMs;

  async function createRequest(jobId: string): Promise<EnhanceRequest> {
    const { job, source } = records.get(jobId);
    // The engine caches decoded frames, so it would not notice a removed source.
    if (!(await files.exists(source.uri))) throw new AppError('sourceMissing', `No file at "${source.uri}"`);
    return { sourceUri: source.uri, settings: job };
  }

  async function createTemporaryRequest(jobId: string) {
    const ownerId = device.createId();
    const request = {
      ...(await createRequest(jobId)),
      outputBasePath: `${DIRECTORIES.temporary}/${ownerId}`,
    };
    return { request, lockName: getOwnerLock(ownerId) };
  }

  return {
    async renderPreview(jobId, cropRect, frameMs = getPreviewFrameMs(jobId)) {
      const { outputUri } = records.get(jobId).job;
      const request = await createRequest(jobId);
      const preview = outputUri
        ? await engine.renderComparison(request, outputUri, frameMs, cropRect)
        : await engine.renderPreview(request, frameMs, cropRect);
      return {
        ...preview,
        release: () => void engine.releaseImages([preview.original.uri, preview.enhanced.uri]),
      };
    },

    async renderMotionPreview(jobId, frameMs = getPreviewFrameMs(jobId)) {
      const { request, lockName } = await createTemporaryRequest(jobId);
      const releaseLock = await acquireLock(device, lockName);
      try {
        const { originalUri, smoothUri, durationMs } = await engine.renderMotionPreview(request, frameMs);
        return {
          originalUri: await files.resolveUri(originalUri),
          smoothUri: await files.resolveUri(smoothUri),
          durationMs,
          release: () =>
            void Promise.allSettled([files.remove(originalUri), files.remove(smoothUri)]).then(releaseLock),
        };
      } catch (error) {
        releaseLock();
        throw error;
      }
    },

    async estimateDuration(jobId) {
      const { request, lockName } = await createTemporaryRequest(jobId);
      const frameTimeMs = await runLocked(device, lockName, () => engine.estimateFrameTime(request));
      return Math.round(frameTimeMs * estimateFrameCount(records.get(jobId).source, request.settings));
    },

    cancelPreview: () => engine.cancelPreview(),

    async renderStills(jobId, timesMs, maxEdge) {
      const uris = await engine.renderStills(records.get(jobId).source.uri, timesMs, maxEdge);
      return { uris, release: () => void engine.releaseImages(uris) };
    },
  };
}
