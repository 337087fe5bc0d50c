/** Turns the callbacks of a VideoDecoder or VideoEncoder into conditions that one caller can await. */
export interface CodecMonitor {
  /** Call after any change of state. */
  notify(): void;
  reportError(error: unknown): void;
  /** Rejects with the first reported error. */
  waitUntil(condition: () => boolean): Promise<void>;
  /** The first reported error, which says more than the "codec is closed" errors that follow it. */
  getError(): unknown;
}

export function createCodecMonitor(): CodecMonitor {
  let firstError: unknown;
  let resumeWaiter = () => {};
  return {
    notify: () => resumeWaiter(),
    reportError(error) {
      firstError ??= error;
      resumeWaiter();
    },
    async waitUntil(condition) {
      while (!firstError && !condition()) await new Promise<void>((resolve) => (resumeWaiter = resolve));
      if (firstError) throw firstError;
    },
    getError: () => firstError,
  };
}
