import type { ThermalState } from '../../domain/ports/video-engine';

/** Long enough for the frames in flight to drain, and short enough for Cancel to stay responsive. */
const DUTY_PERIOD_MS = 1000;

/** Returns a function to await after each frame. On a hot device it idles for one period after each period of work. */
export function createThermalThrottle(): (thermal: ThermalState) => Promise<void> {
  let resumedAtMs = Date.now();
  return async (thermal) => {
    if (thermal === 'nominal' || Date.now() - resumedAtMs < DUTY_PERIOD_MS) return;
    await new Promise((resolve) => setTimeout(resolve, DUTY_PERIOD_MS));
    resumedAtMs = Date.now();
  };
}
