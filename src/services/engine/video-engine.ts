import type { DeviceCapability } from '../../domain/capability';
import { AppError } from '../../domain/errors';
import type { EngineAdapters } from '../../domain/ports/engine-adapters';
import type { VideoEngine } from '../../domain/ports/video-engine';
import { readInput, runTask, type EngineTask } from '../pipeline/engine-task';
import { renderComparison } from '../preview/comparison';
import { FrameWindowCache } from '../preview/frame-window';
import { renderLivePreview } from '../preview/live-preview';
import { renderMotionPreview } from '../preview/motion-preview';
import { renderStills, saveThumbnail } from '../preview/stills';
import { createSerialQueue } from '../serial-queue';
import { detectCapability } from './detect-capability';
import { exportVideo } from './export-video';
import { measureFrameTime } from './measure-frame-time';

type Operation<Result> = (task: EngineTask) => Promise<Result>;

/** The engine that phones and browsers share. */
export function createVideoEngine(adapters: EngineAdapters): VideoEngine {
  const frameWindows = new FrameWindowCache();
  const frameTimes = new Map<string, number>();
  // A phone has few hardware decoder instances, so stills take turns.
  const enqueueStill = createSerialQueue();
  let capability: Promise<DeviceCapability> | undefined;
  let previewController: AbortController | undefined;
  let exportController: AbortController | undefined;

  function getCapability(): Promise<DeviceCapability> {
    capability ??= detectCapability(adapters);
    return capability;
  }

  async function runOperation<Result>(operation: Operation<Result>, { signal } = new AbortController()) {
    return runTask({ ...adapters, capability: await getCapability(), signal }, operation);
  }

  function runInPreviewSlot<Result>(operation: Operation<Result>): Promise<Result> {
    previewController?.abort();
    previewController = new AbortController();
    return runOperation(operation, previewController);
  }

  return {
    capabilities: getCapability,
    probe: (uri) => readInput(adapters.media, uri, async ({ info }) => info),

    renderPreview: (request, frameMs, cropRect) =>
      runInPreviewSlot((task) => renderLivePreview(task, frameWindows, { ...request, frameMs, cropRect })),
    renderComparison: (request, outputUri, frameMs, cropRect) =>
      runInPreviewSlot((task) =>
        renderComparison(task, frameWindows, { ...request, frameMs, cropRect }, outputUri),
      ),
    renderMotionPreview: (request, frameMs) =>
      runInPreviewSlot((task) => renderMotionPreview(task, request, frameMs)),
    async estimateFrameTime(request) {
      const { scale, targetFps, denoise, accuracy } = request.settings;
      const key = [request.sourceUri, scale, targetFps, denoise, accuracy].join();
      const frameTimeMs =
        frameTimes.get(key) ?? (await runInPreviewSlot((task) => measureFrameTime(task, request)));
      frameTimes.set(key, frameTimeMs);
      return frameTimeMs;
    },
    cancelPreview: async () => previewController?.abort(),

    renderStills: (uri, timesMs, maxEdge) =>
      enqueueStill(() => runOperation((task) => renderStills(task, uri, timesMs, maxEdge))),
    saveThumbnail: (uri, thumbnailUri) =>
      enqueueStill(() => runOperation((task) => saveThumbnail(task, uri, thumbnailUri))),
    async releaseImages(imageUris) {
      await Promise.all(imageUris.map((uri) => adapters.images.releaseImage(uri)));
    },

    async start(request, onProgress) {
      if (exportController) throw new AppError('busy', 'An export is already running');
      previewController?.abort();
      frameWindows.clear();
      exportController = new AbortController();
      try {
        const { outputUri, bytes } = await runOperation(
          (task) => exportVideo(task, request, onProgress),
          exportController,
        );
        return { outputUri, bytes };
      } finally {
        exportController = undefined;
      }
    },
    cancel: async () => exportController?.abort(),
  };
}
