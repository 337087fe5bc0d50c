import { getOutputFps } from '../../domain/frame-rate';
import type { Job } from '../../domain/job';
import type { SourceVideo } from '../../domain/video';
import { formatFps, formatResolution } from './format';

/** A file such as ".mp4" has no name. */
export function getVideoTitle({ name }: SourceVideo): string {
  return name.trim() || 'Untitled video';
}

/** "720p → 1440p · 60 fps". */
export function summarizeJob(job: Job, source: SourceVideo): string {
  const outputResolution = formatResolution({ width: job.outWidth, height: job.outHeight });
  const outputFps = formatFps(getOutputFps(source.fps, job.targetFps));
  return `${formatResolution(source)} → ${outputResolution} · ${outputFps}`;
}
