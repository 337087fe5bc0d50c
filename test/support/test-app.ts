import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { createRepositories } from '../../src/data/repositories';
import { AppError } from '../../src/domain/errors';
import { createServices } from '../../src/services/app/services';
import { selectJob } from '../../src/services/app/state';
import { createMemoryFileStore } from './memory-file-store';
import { createMemoryStorage } from './memory-storage';
import { createCapability, createVideoInfo } from './records';

/** What all instances of the app on one device share. */
export function createTestDevice() {
  return { storage: createMemoryStorage(), files: createMemoryFileStore(), locks: new Set<string>() };
}

/** Starts the real use cases on stand-in adapters. An export runs until the test ends it. */
export async function launchTestApp(shared = createTestDevice()) {
  const { storage, files, locks } = shared;
  const suspendListeners = new Set<() => void>();
  const wakeLocks = new Set<symbol>();
  let running;

  const engine = {
    capabilities: async () => createCapability(),
    probe: vi.fn(async () => createVideoInfo()),
    saveThumbnail: async (_uri, thumbnailUri) => files.contents.set(thumbnailUri, Uint8Array.of(1)),
    start: (request, onProgress) =>
      new Promise((resolve, reject) => {
        running = { request, onProgress, resolve, reject };
      }).finally(() => (running = undefined)),
    cancel: async () => running?.reject(new AppError('cancelled', 'Cancelled by the test')),
  };
  const picker = {
    pickVideo: vi.fn(async () => ({
      fileName: 'Beach day.MOV',
      copyTo: async (path) => files.contents.set(path, Uint8Array.of(2)),
    })),
  };
  const delivery = { saveTarget: 'photos', canShare: true, saveVideo: vi.fn(async () => 'confirmed') };
  const device = {
    keepAwake: () => addToSet(wakeLocks, Symbol()),
    onSuspend: (listener) => addToSet(suspendListeners, listener),
    onExternalChange: () => () => {},
    tryLock: async (name) => (locks.has(name) ? null : addToSet(locks, name)),
    createId: randomUUID,
  };

  const services = createServices({ engine, files, picker, delivery, device }, createRepositories(storage));
  await services.initialize();

  const waitForEngine = () => vi.waitUntil(() => running, { interval: 1 });
  const waitUntilIdle = () => vi.waitUntil(() => locks.size === 0, { interval: 1 });

  return {
    ...services,
    shared,
    files,
    engine,
    picker,
    delivery,
    wakeLocks,
    waitForEngine,
    waitUntilIdle,
    getJob: (jobId: string) => selectJob(services.store.getState(), jobId),
    suspend: () => suspendListeners.forEach((listener) => listener()),
    async startNewJob() {
      const jobId = await services.importer.importVideo('files');
      await services.exporter.startExport(jobId);
      await waitForEngine();
      return jobId;
    },
    async finishExport() {
      const { request, resolve } = await waitForEngine();
      const outputUri = `${request.outputBasePath}.mp4`;
      files.contents.set(outputUri, new Uint8Array(300));
      resolve({ outputUri, bytes: 300 });
      await waitUntilIdle();
      return outputUri;
    },
  };
}

function addToSet<Item>(set: Set<Item>, item: Item) {
  set.add(item);
  return () => void set.delete(item);
}
