import type { DeviceCapability } from './capability';
import { TRANSFER } from './color';
import type { ErrorCode } from './errors';
import { getNominalFps } from './frame-rate';
import type { JobSettings, TargetFps } from './job';
import { getMax8kScale, getMaxDeviceScale, MIN_SCALE } from './output-size';
import type { HdrFormat, VideoInfo } from './video';

export interface FrameRateOption {
  targetFps: TargetFps;
  supported: boolean;
}

/** Something that the output loses, which the user must be told before Start. */
export type ExportWarning = 'dolbyVisionDropped' | 'audioTrackDropped';

/** The original rate, and each target above it. */
export function listFrameRateOptions(source: VideoInfo, capability: DeviceCapability): FrameRateOption[] {
  const deviceSupport = { 60: capability.supportsInterpolation, 120: capability.supportsInterpolation120 };
  const raisedRates = ([60, 120] as const)
    .filter((targetFps) => targetFps > getNominalFps(source.fps))
    .map((targetFps) => ({
      targetFps,
      supported: deviceSupport[targetFps] && getMaxDeviceScale(source, targetFps, capability) >= MIN_SCALE,
    }));
  return [{ targetFps: 'original', supported: true }, ...raisedRates];
}

/** Dolby Vision that the encoder cannot write becomes its base layer. */
export function getOutputHdrFormat(source: VideoInfo, capability: DeviceCapability): HdrFormat {
  const keepsProfile = capability.dolbyVisionProfiles.some(
    (profile) => profile === source.dolbyVisionProfile,
  );
  if (source.hdr !== 'dolbyVision' || keepsProfile) return source.hdr;
  if (source.color.transfer === TRANSFER.hlg) return 'hlg';
  return source.color.transfer === TRANSFER.pq ? 'hdr10' : 'none';
}

export function listExportWarnings(source: VideoInfo, capability: DeviceCapability): ExportWarning[] {
  const warnings: ExportWarning[] = [];
  if (getOutputHdrFormat(source, capability) !== source.hdr) warnings.push('dolbyVisionDropped');
  if (source.droppedAudioTrackCount > 0) warnings.push('audioTrackDropped');
  return warnings;
}

/** The reason why this device cannot export `source` with `settings`, or null if it can. */
export function findExportBlocker(
  source: VideoInfo,
  settings: Pick<JobSettings, 'targetFps'>,
  capability: DeviceCapability,
): ErrorCode | null {
  if (!capability.supportsProcessing) return 'gpuUnavailable';
  if (capability.encoderLimits.length === 0) return 'encoderFailed';
  if (source.bitDepth === 10 && !capability.hdrEncode) return 'hdrUnsupported';
  const maxScale = Math.min(getMax8kScale(source), getMaxDeviceScale(source, 'original', capability));
  if (maxScale < MIN_SCALE) return 'sourceTooLarge';
  const isRateAvailable = listFrameRateOptions(source, capability).some(
    ({ targetFps, supported }) => targetFps === settings.targetFps && supported,
  );
  return isRateAvailable ? null : 'frameRateUnsupported';
}
