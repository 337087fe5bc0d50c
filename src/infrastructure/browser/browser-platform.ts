import type { Platform } from '../../domain/ports/platform';
import { createBrowserDelivery } from './browser-delivery';
import { createBrowserDevice } from './browser-device';
import { createBrowserPicker } from './browser-picker';
import { getEngineUrl } from './engine-urls';
import { createPrivateFileStore } from './private-file-store';
import { connectToEngine } from './worker-engine';

export function createBrowserPlatform(): Platform {
  const files = createPrivateFileStore();
  return {
    engine: connectToEngine(new Worker(getEngineUrl('engine-worker.js'), { type: 'module' })),
    files,
    picker: createBrowserPicker(files),
    delivery: createBrowserDelivery(files),
    device: createBrowserDevice(),
  };
}
