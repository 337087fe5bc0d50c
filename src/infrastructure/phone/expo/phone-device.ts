import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import type { Device, Unsubscribe } from '../../../domain/ports/platform';

export function createPhoneDevice(): Device {
  // A phone runs one instance of the app, so locks live in memory and nothing else changes the records.
  const heldLocks = new Set<string>();
  return {
    keepAwake,
    onSuspend,
    onExternalChange: () => () => {},
    async tryLock(name) {
      if (heldLocks.has(name)) return null;
      heldLocks.add(name);
      return () => heldLocks.delete(name);
    },
    openSystemSettings: () => Linking.openSettings(),
    createId: randomUUID,
  };
}

/** Both calls reject if Android has no current activity, which is no reason to fail an export. */
function keepAwake(): Unsubscribe {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(console.warn);
  return () => activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
}

/** "inactive" (Control Centre, an incoming call banner) keeps the GPU and the codecs, so it does not count. */
function onSuspend(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}
