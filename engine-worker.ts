// Entry point of the browser's engine worker.
import { createBrowserEngineAdapters } from './src/infrastructure/browser/browser-engine-adapters';
import { createPrivateFileStore } from './src/infrastructure/browser/private-file-store';
import { exposeEngine } from './src/infrastructure/browser/worker-engine';
import { createVideoEngine } from './src/services/engine/video-engine';

exposeEngine(createVideoEngine(createBrowserEngineAdapters(createPrivateFileStore())));
