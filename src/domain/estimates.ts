import { getOutputFps } from './frame-rate';
import { countPixels, type Size } from './geometry';
import type { JobSettings } from './job';
import { getTrimDurationMs } from './trim';
import type { BitDepth, VideoInfo } from './video';

/** Free space that Start requires, as a multiple of the estimated output size. */
const FREE_SPACE_FACTOR = 1.5;

/** About what phone cameras spend on 1080p at 30 fps in H.264. */
const REFERENCE = { bitrate: 16_000_000, pixelCount: 1920 * 1080, fps: 30 };
/** Larger and more frequent frames are more redundant, so bitrate grows slower than either. */
const PIXEL_EXPONENT = 0.8;
const FPS_EXPONENT = 0.6;
const TEN_BIT_FACTOR = 1.2;

/** Video bitrate of an export, in bits per second. */
export function computeVideoBitrate(size: Size, fps: number, bitDepth: BitDepth): number {
  const pixelFactor = (countPixels(size) / REFERENCE.pixelCount) ** PIXEL_EXPONENT;
  const fpsFactor = (fps / REFERENCE.fps) ** FPS_EXPONENT;
  return Math.round(REFERENCE.bitrate * pixelFactor * fpsFactor * (bitDepth === 10 ? TEN_BIT_FACTOR : 1));
}

export function estimateFrameCount(source: VideoInfo, settings: JobSettings): number {
  const fps = getOutputFps(source.fps, settings.targetFps);
  return Math.max(1, Math.round((getTrimDurationMs(settings) / 1000) * fps));
}

export function estimateOutputBytes(source: VideoInfo, settings: JobSettings, outputSize: Size): number {
  const fps = getOutputFps(source.fps, settings.targetFps);
  const bitrate = computeVideoBitrate(outputSize, fps, source.bitDepth) + source.audioBitrate;
  return Math.round((bitrate / 8) * (getTrimDurationMs(settings) / 1000));
}

export function hasEnoughSpace(freeBytes: number, estimatedBytes: number): boolean {
  return freeBytes >= estimatedBytes * FREE_SPACE_FACTOR;
}
