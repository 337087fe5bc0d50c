import { Asset } from 'expo-asset';
import coarsePoster from '../../assets/sample/poster-coarse.webp';
import poster from '../../assets/sample/poster.webp';
import sample from '../../assets/sample/sample.mp4';
import { AppError, throwIfAborted, type ErrorCode } from '../../src/domain/errors';
import { estimateFrameCount } from '../../src/domain/estimates';
import { FULL_RECT } from '../../src/domain/geometry';
import type { FileStore } from '../../src/domain/ports/files';
import type { Preview, ThermalState, VideoEngine } from '../../src/domain/ports/video-engine';
import type { StoredPath, VideoInfo } from '../../src/domain/video';
import { createCapability, createVideoInfo, LIMIT_8K } from '../../test/support/records';

export const SAMPLE_INFO = createVideoInfo({
  width: 640,
  height: 360,
  codedWidth: 640,
  codedHeight: 360,
  fps: 24,
  durationMs: 4000,
});

export interface EngineScript {
  /** The result of every probe. */
  info?: VideoInfo;
  maxFps?: number;
  thermal?: ThermalState;
  /** Makes every export fail halfway. */
  failureCode?: ErrorCode;
}

const TICK_MS = 100;
const TICK_COUNTS: Record<ThermalState, number> = { nominal: 20, serious: 600 };

/** An engine that processes nothing: its previews are a fixed frame, and its output is the sample clip. */
export function createScriptedEngine(files: FileStore, script: EngineScript = {}): VideoEngine {
  const { info = SAMPLE_INFO, maxFps = 120, thermal = 'nominal', failureCode } = script;
  const tickCount = TICK_COUNTS[thermal];
  let controller = new AbortController();

  const renderPreview = async (): Promise<Preview> => ({
    original: { uri: Asset.fromModule(coarsePoster).uri, rect: FULL_RECT },
    enhanced: { uri: Asset.fromModule(poster).uri, rect: FULL_RECT },
  });

  return {
    capabilities: async () =>
      createCapability([
        { ...LIMIT_8K, maxFps },
        { ...LIMIT_8K, maxFps, bitDepth: 10 },
      ]),
    probe: async () => info,
    renderPreview,
    renderComparison: renderPreview,
    async renderMotionPreview({ outputBasePath }) {
      const path = `${outputBasePath}.mp4`;
      await copyAsset(sample, files, path);
      return { originalUri: path, smoothUri: path, durationMs: SAMPLE_INFO.durationMs };
    },
    estimateFrameTime: async ({ settings }) => (tickCount * TICK_MS) / estimateFrameCount(info, settings),
    cancelPreview: async () => {},
    renderStills: async (_uri, timesMs) => timesMs.map(() => Asset.fromModule(poster).uri),
    saveThumbnail: async (_uri, thumbnailUri) => void (await copyAsset(poster, files, thumbnailUri)),
    releaseImages: async () => {},

    async start({ settings, outputBasePath }, onProgress) {
      controller = new AbortController();
      const total = estimateFrameCount(info, settings);
      for (let tick = 1; tick <= tickCount; tick++) {
        await new Promise((resolve) => setTimeout(resolve, TICK_MS));
        throwIfAborted(controller.signal);
        const progress = tick / tickCount;
        if (failureCode && progress > 0.5) throw new AppError(failureCode, 'Failed by the scenario');
        onProgress({ progress, frame: Math.floor(progress * total), total, thermal });
      }
      const outputUri = `${outputBasePath}.mp4`;
      return { outputUri, bytes: await copyAsset(sample, files, outputUri) };
    },
    cancel: async () => controller.abort(),
  };
}

/** Returns the number of bytes written. */
export async function copyAsset(asset: number, files: FileStore, path: StoredPath): Promise<number> {
  const response = await fetch(Asset.fromModule(asset).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const writer = await files.openWriter(path);
  await writer.write(bytes, 0);
  await writer.close();
  return bytes.length;
}
