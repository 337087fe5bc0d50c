/** The codes that blame the content of the input, rather than a failure of the export. */
export const REFUSAL_CODES = [
  'unreadable',
  'emptyFile',
  'truncated',
  'drmProtected',
  'noVideoTrack',
  'unsupportedCodec',
  'unsupportedDolbyVision',
  'sourceTooLarge',
] as const;

export const ERROR_CODES = [
  // Input
  ...REFUSAL_CODES,
  'sourceMissing',
  // Export
  'hdrUnsupported',
  'frameRateUnsupported',
  'notEnoughSpace',
  'decoderFailed',
  'encoderFailed',
  'gpuUnavailable',
  'gpuLost',
  'busy',
  'interrupted',
  'cancelled',
  // Photo library and storage
  'importPermissionDenied',
  'savePermissionDenied',
  'saveFailed',
  'outputMissing',
  'internal',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** `code` selects the text that users see; `message` is technical detail for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns `error` if it is an AppError, and otherwise wraps it under `fallbackCode`. */
export function toAppError(error: unknown, fallbackCode: ErrorCode = 'internal'): AppError {
  if (error instanceof AppError) return error;
  return new AppError(fallbackCode, error instanceof Error ? error.message : String(error), { cause: error });
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The operation was aborted');
}
