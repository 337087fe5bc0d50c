import type { Device, Unsubscribe } from '../../domain/ports/platform';

export function createBrowserDevice(): Device {
  return {
    keepAwake,
    onSuspend: () => () => {},
    onExternalChange(listener) {
      const controller = new AbortController();
      // A tab that closes writes nothing, so its interrupted job is found when this one regains focus.
      for (const type of ['storage', 'focus'])
        addEventListener(type, listener, { signal: controller.signal });
      return () => controller.abort();
    },
    tryLock,
    // A page cannot open the browser's settings, and no browser adapter reports a denied permission.
    openSystemSettings: async () => {},
    createId: () => crypto.randomUUID(),
  };
}

function keepAwake(): Unsubscribe {
  let sentinel: Promise<WakeLockSentinel | null> | undefined;
  const requestWakeLock = () => {
    // A refusal (hidden tab, battery saver) must not fail the export.
    sentinel = navigator.wakeLock?.request('screen').catch(() => null);
  };
  requestWakeLock();
  // The browser releases the lock whenever the tab is hidden.
  document.addEventListener('visibilitychange', requestWakeLock);
  return () => {
    document.removeEventListener('visibilitychange', requestWakeLock);
    void sentinel?.then((lock) => lock?.release());
  };
}

function tryLock(name: string): Promise<Unsubscribe | null> {
  return new Promise((resolve, reject) => {
    // A Web Lock is held until the promise returned by its callback settles.
    const holdLock = (lock: Lock | null) =>
      lock ? new Promise<void>((release) => resolve(release)) : resolve(null);
    navigator.locks.request(name, { ifAvailable: true }, holdLock).catch(reject);
  });
}
