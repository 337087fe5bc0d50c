import { deriveCapability } from '../../src/domain/capability';
import { TRANSFER } from '../../src/domain/color';
import { AppError } from '../../src/domain/errors';
import type { Platform } from '../../src/domain/ports/platform';
import type { Repositories } from '../../src/domain/ports/repositories';
import { DIRECTORIES } from '../../src/domain/storage-paths';
import { createLargeLibrary } from './large-library';
import { createScriptedEngine, SAMPLE_INFO } from './scripted-engine';

export type AppAdapters = Platform & { repositories?: Repositories };

/** Each returns the adapters that it replaces. */
const SCENARIOS = {
  'scripted-engine': ({ files }) => ({ engine: createScriptedEngine(files) }),
  'no-120-fps': ({ files }) => ({ engine: createScriptedEngine(files, { maxFps: 60 }) }),
  'hot-device': ({ files }) => ({ engine: createScriptedEngine(files, { thermal: 'serious' }) }),
  interrupted: ({ files }) => ({ engine: createScriptedEngine(files, { failureCode: 'interrupted' }) }),
  'dolby-vision': ({ files }) => {
    const color = { ...SAMPLE_INFO.color, transfer: TRANSFER.hlg };
    const info = {
      ...SAMPLE_INFO,
      hdr: 'dolbyVision',
      dolbyVisionProfile: '8.4',
      bitDepth: 10,
      color,
    } as const;
    return { engine: createScriptedEngine(files, { info }) };
  },
  'no-gpu': ({ engine }) => ({
    engine: { ...engine, capabilities: async () => deriveCapability(await engine.capabilities(), false) },
  }),
  'disk-full': ({ files }) => ({ files: { ...files, getFreeBytes: async () => 0 } }),
  'source-removed': ({ files }) => ({
    files: { ...files, exists: async (path) => !path.startsWith(DIRECTORIES.sources) && files.exists(path) },
  }),
  'photo-library': () => ({
    delivery: {
      saveTarget: 'photos',
      canShare: true,
      saveVideo: async () => 'confirmed',
      shareVideo: async (_path, fileName) => console.info(`shareVideo: ${fileName}`),
    },
  }),
  'photos-denied': ({ picker, delivery, device }) => ({
    picker: {
      ...picker,
      async pickVideo(origin) {
        if (origin === 'photos') throw new AppError('importPermissionDenied', 'Denied by the scenario');
        return picker.pickVideo(origin);
      },
    },
    delivery: {
      ...delivery,
      saveTarget: 'photos',
      saveVideo: () => Promise.reject(new AppError('savePermissionDenied', 'Denied by the scenario')),
    },
    device: { ...device, openSystemSettings: async () => console.info('openSystemSettings') },
  }),
  '500-jobs': (platform) => createLargeLibrary(platform, 500),
} satisfies Record<string, (platform: Platform) => Partial<AppAdapters>>;

export type ScenarioName = keyof typeof SCENARIOS;

/** Applies the named scenarios in order. */
export function applyScenarios(platform: Platform, names: string[]): AppAdapters {
  return names.reduce<AppAdapters>((adapters, name) => {
    if (!Object.hasOwn(SCENARIOS, name)) {
      throw new Error(`Unknown scenario "${name}"; expected one of: ${Object.keys(SCENARIOS).join(', ')}`);
    }
    return { ...adapters, ...SCENARIOS[name as ScenarioName](adapters) };
  }, platform);
}
