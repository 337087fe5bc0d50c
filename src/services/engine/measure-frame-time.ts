import type { ExportRequest } from '../../domain/ports/video-engine';
import type { EngineTask } from '../pipeline/engine-task';
import { exportVideo } from './export-video';

/** The first frames arrive in a burst, and pay for compiling the graphs. */
const WARM_UP_MS = 500;
const MIN_MEASURED_MS = 1500;
const MIN_MEASURED_FRAME_COUNT = 4;

/**
 * Milliseconds per output frame, from an export that is stopped once its pace is known. A preview's time would
 * leave out decoding, interpolation and encoding, none of which grows in proportion to the preview's area.
 */
export async function measureFrameTime(task: EngineTask, request: ExportRequest): Promise<number> {
  const trial = new AbortController();
  task.signal.addEventListener('abort', () => trial.abort());
  const startedAtMs = Date.now();
  const completionTimesMs: number[] = [];
  let frameTimeMs: number | null = null;

  try {
    const output = await exportVideo({ ...task, signal: trial.signal }, request, () => {
      completionTimesMs.push(Date.now());
      frameTimeMs = computeSteadyFrameTime(completionTimesMs);
      if (frameTimeMs !== null) trial.abort();
    });
    await output.remove();
    return (Date.now() - startedAtMs) / completionTimesMs.length;
  } catch (error) {
    if (frameTimeMs === null) throw error;
    return frameTimeMs;
  }
}

/** Mean interval between the frames completed after the warm-up, or null if there are too few of them. */
export function computeSteadyFrameTime(completionTimesMs: number[]): number | null {
  const warmUpEndMs = Math.min(...completionTimesMs) + WARM_UP_MS;
  const steadyTimesMs = completionTimesMs.filter((timeMs) => timeMs >= warmUpEndMs);
  const measuredMs = Math.max(...steadyTimesMs) - Math.min(...steadyTimesMs);
  const frameCount = steadyTimesMs.length - 1;
  return measuredMs >= MIN_MEASURED_MS && frameCount >= MIN_MEASURED_FRAME_COUNT
    ? measuredMs / frameCount
    : null;
}
