import type { DeviceCapability } from './capability';
import type { ErrorCode } from './errors';
import { estimateFrameCount, estimateOutputBytes } from './estimates';
import {
  findExportBlocker,
  getOutputHdrFormat,
  listExportWarnings,
  type ExportWarning,
} from './export-rules';
import { getOutputFps } from './frame-rate';
import type { JobSettings } from './job';
import { computeOutputSize, type OutputSize } from './output-size';
import type { HdrFormat, VideoInfo } from './video';

/** What an export will produce. The Editor shows it and the engine follows it. */
export interface ExportPlan {
  size: OutputSize;
  fps: number;
  hdr: HdrFormat;
  frameCount: number;
  estimatedBytes: number;
  warnings: ExportWarning[];
  blocker: ErrorCode | null;
}

export function planExport(
  source: VideoInfo,
  settings: JobSettings,
  capability: DeviceCapability,
): ExportPlan {
  const size = computeOutputSize(source, settings, capability);
  return {
    size,
    fps: getOutputFps(source.fps, settings.targetFps),
    hdr: getOutputHdrFormat(source, capability),
    frameCount: estimateFrameCount(source, settings),
    estimatedBytes: estimateOutputBytes(source, settings, size),
    warnings: listExportWarnings(source, capability),
    blocker: findExportBlocker(source, settings, capability),
  };
}
