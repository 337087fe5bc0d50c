// Gives the Hermes command line the globals that React Native and Expo give the app. It adds no others, so
// engine code that needs a browser or Node fails here as it would on a phone.
import { AbortController } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

declare function print(text: string): void;

/** Built into the app's Hermes, but not into the older command line. */
class TextEncoder {
  encode(text: string): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (character) => character.charCodeAt(0));
  }
}

const log = (...values: unknown[]) => print(values.join(' '));

Object.assign(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });
Object.assign(globalThis, {
  AbortController,
  TextDecoder,
  TextEncoder,
  console: { log, warn: log, error: log },
  navigator: { product: 'ReactNative' },
  performance: { now: Date.now },
  queueMicrotask: (callback: () => void) => void Promise.resolve().then(callback),
});
