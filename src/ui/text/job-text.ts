import { getOutputFps } from '../../domain/frame-rate';
import { countPixels } from '../../domain/geometry';
import type { Job } from '../../domain/job';
import type { SourceVideo, VideoInfo } from '../../domain/video';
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

/** What the output has gained: "4× the pixels", "2.5× the frames", "Less noise". */
export function listImprovements(job: Job, source: VideoInfo): string[] {
  const ratios = {
    pixels: (job.outWidth * job.outHeight) / countPixels(source),
    frames: getOutputFps(source.fps, job.targetFps) / source.fps,
  };
  const gains = Object.entries(ratios).flatMap(([unit, ratio]) => {
    const rounded = Number(ratio.toFixed(1));
    return rounded > 1 ? [`${rounded}× the ${unit}`] : [];
  });
  return job.denoise ? [...gains, 'Less noise'] : gains;
}
