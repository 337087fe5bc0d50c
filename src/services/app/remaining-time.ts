/** Frames finish in bursts, so a shorter measurement gives a figure that jumps about. */
const MIN_MEASURED_MS = 1000;

/** Returns a function that extrapolates the time left. It measures from its first call, which excludes start-up. */
export function createRemainingTimeEstimator(): (progress: number, nowMs: number) => number | null {
  let origin: { progress: number; timeMs: number } | undefined;
  return (progress, nowMs) => {
    origin ??= { progress, timeMs: nowMs };
    const measuredMs = nowMs - origin.timeMs;
    const measuredProgress = progress - origin.progress;
    if (measuredMs < MIN_MEASURED_MS || measuredProgress <= 0) return null;
    return Math.round((measuredMs / measuredProgress) * (1 - progress));
  };
}
