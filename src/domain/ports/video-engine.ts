import type { DeviceCapability } from '../capability';
import type { NormalizedRect } from '../geometry';
import type { JobSettings } from '../job';
import type { StoredPath, VideoInfo } from '../video';

export interface EnhanceRequest {
  sourceUri: StoredPath;
  settings: JobSettings;
}

export interface ExportRequest extends EnhanceRequest {
  /** The output's path without an extension. */
  outputBasePath: StoredPath;
}

export type ThermalState = 'nominal' | 'serious';

export interface ExportProgress {
  /** 0 to 1. */
  progress: number;
  frame: number;
  total: number;
  thermal: ThermalState;
}

export interface ExportResult {
  outputUri: StoredPath;
  bytes: number;
}

export interface PreviewImage {
  uri: string;
  /** The region that the image covers, which contains the requested one. Drawn there, images align exactly. */
  rect: NormalizedRect;
}

/** One instant before and after, upright and in sRGB, each at its own full resolution. */
export interface Preview {
  original: PreviewImage;
  enhanced: PreviewImage;
}

/** Two silent clips of the same interval: at the source's rate and at the target rate. */
export interface MotionPreview {
  originalUri: StoredPath;
  smoothUri: StoredPath;
  durationMs: number;
}

/**
 * Every method rejects with an AppError. `renderPreview`, `renderComparison`, `renderMotionPreview` and
 * `estimateFrameTime` share one slot: a new call, or `start`, rejects the one in flight as `cancelled`.
 */
export interface VideoEngine {
  capabilities(): Promise<DeviceCapability>;
  probe(uri: StoredPath): Promise<VideoInfo>;

  /** Enhances the `cropRect` region of the source frame at `frameMs`, at full output quality. */
  renderPreview(request: EnhanceRequest, frameMs: number, cropRect: NormalizedRect): Promise<Preview>;
  /** Like `renderPreview`, but reads the enhanced side from a finished output. `frameMs` is source time. */
  renderComparison(
    request: EnhanceRequest,
    outputUri: StoredPath,
    frameMs: number,
    cropRect: NormalizedRect,
  ): Promise<Preview>;
  /** Writes 2 s around `frameMs` to two files whose paths start with `request.outputBasePath`. */
  renderMotionPreview(request: ExportRequest, frameMs: number): Promise<MotionPreview>;
  /** Milliseconds per output frame, from a short trial export that leaves no file. */
  estimateFrameTime(request: ExportRequest): Promise<number>;
  cancelPreview(): Promise<void>;

  /** Image URIs of unprocessed whole frames, with a long edge of at most `maxEdge`. */
  renderStills(uri: StoredPath, timesMs: number[], maxEdge: number): Promise<string[]>;
  saveThumbnail(uri: StoredPath, thumbnailUri: StoredPath): Promise<void>;
  releaseImages(imageUris: string[]): Promise<void>;

  /** Runs one export. A failed or cancelled export leaves no file. */
  start(request: ExportRequest, onProgress: (progress: ExportProgress) => void): Promise<ExportResult>;
  /** Makes the running `start` reject as `cancelled`. */
  cancel(): Promise<void>;
}
