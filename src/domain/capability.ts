import type { BitDepth } from './video';

/** One envelope within which an encoder works. Sizes are in coded orientation. */
export interface EncoderLimit {
  bitDepth: BitDepth;
  maxFps: number;
  maxWidth: number;
  maxHeight: number;
  maxPixels: number;
}

export interface EncoderSupport {
  /** An output can be encoded if it fits any one of these. */
  encoderLimits: EncoderLimit[];
  /** Dolby Vision profiles that the encoder can write, such as "8.4". */
  dolbyVisionProfiles: string[];
}

export interface DeviceCapability extends EncoderSupport {
  /** False if no compute back end passed the self-check, so that no video can be processed. */
  supportsProcessing: boolean;
  supportsInterpolation: boolean;
  supportsInterpolation120: boolean;
  maxOutputPixels: number;
  hdrEncode: boolean;
}

export function deriveCapability(support: EncoderSupport, supportsProcessing: boolean): DeviceCapability {
  const limits = support.encoderLimits;
  return {
    ...support,
    supportsProcessing,
    supportsInterpolation: supportsProcessing && limits.some(({ maxFps }) => maxFps >= 60),
    supportsInterpolation120: supportsProcessing && limits.some(({ maxFps }) => maxFps >= 120),
    maxOutputPixels: Math.max(0, ...limits.map(({ maxPixels }) => maxPixels)),
    hdrEncode: limits.some(({ bitDepth }) => bitDepth === 10),
  };
}
