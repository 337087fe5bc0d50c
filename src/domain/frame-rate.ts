import type { TargetFps } from './job';

/** NTSC rates (29.97, 59.94) are 0.1% under their nominal rate. */
const NOMINAL_RATE_TOLERANCE = 0.002;

/** Snaps a rate within 0.2% of an integer to that integer. */
export function getNominalFps(fps: number): number {
  const rounded = Math.round(fps);
  return Math.abs(fps - rounded) <= rounded * NOMINAL_RATE_TOLERANCE ? rounded : fps;
}

export function getOutputFps(sourceFps: number, targetFps: TargetFps): number {
  return targetFps === 'original' ? sourceFps : targetFps;
}
