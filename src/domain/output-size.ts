import type { DeviceCapability } from './capability';
import { getNominalFps, getOutputFps } from './frame-rate';
import { clamp, countPixels, rotateSize, scaleSize, type Size } from './geometry';
import type { JobSettings, TargetFps } from './job';
import type { VideoInfo } from './video';

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;
export const SCALE_STEP = 0.1;
export const MAX_LONG_EDGE = 7680;
export const MAX_SHORT_EDGE = 4320;

export interface OutputSize extends Size {
  /** The requested scale, reduced to the largest value that fits. */
  scale: number;
  /** The limit that the scale has reached, if any. */
  limit: '8k' | 'device' | null;
}

/** Display size of the output for the requested scale. */
export function computeOutputSize(
  source: VideoInfo,
  settings: Pick<JobSettings, 'scale' | 'targetFps'>,
  capability: DeviceCapability,
): OutputSize {
  const formatScale = getMax8kScale(source);
  const deviceScale = getMaxDeviceScale(source, settings.targetFps, capability);
  const maxScale = clamp(Math.min(formatScale, deviceScale), MIN_SCALE, MAX_SCALE);
  const scale = clamp(settings.scale, MIN_SCALE, maxScale);
  const tighterLimit = deviceScale < formatScale ? 'device' : '8k';
  const isLimited = scale === maxScale && maxScale < MAX_SCALE;
  return { ...scaleSize(source, scale), scale, limit: isLimited ? tighterLimit : null };
}

export function getMax8kScale({ width, height }: Size): number {
  return Math.min(MAX_LONG_EDGE / Math.max(width, height), MAX_SHORT_EDGE / Math.min(width, height));
}

/** Largest scale that an encoder accepts at this rate and bit depth; 0 if there is no such encoder. */
export function getMaxDeviceScale(
  source: VideoInfo,
  targetFps: TargetFps,
  capability: DeviceCapability,
): number {
  const size = rotateSize(source, source.rotationDeg);
  const limits = capability.encoderLimits.filter(({ bitDepth }) => bitDepth === source.bitDepth);
  const outputFps = Math.floor(getNominalFps(getOutputFps(source.fps, targetFps)));
  // Encoding is not real-time, so a source above every rated speed (240 fps) keeps its own rate.
  const highestRatedFps = Math.max(...limits.map(({ maxFps }) => maxFps));
  const requiredFps = targetFps === 'original' ? Math.min(outputFps, highestRatedFps) : outputFps;
  const scales = limits
    .filter(({ maxFps }) => maxFps >= requiredFps)
    .map(({ maxWidth, maxHeight, maxPixels }) =>
      Math.min(maxWidth / size.width, maxHeight / size.height, Math.sqrt(maxPixels / countPixels(size))),
    );
  return Math.max(0, ...scales);
}
