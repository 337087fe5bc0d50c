import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { createNodePhoneAdapters } from '../../../dev/phone/node-phone';
import { createDefaultSettings, DEFAULT_PREFERENCES, type JobSettings } from '../../../src/domain/job';
import type { ExportProgress } from '../../../src/domain/ports/video-engine';
import type { PhoneEngineDependencies } from '../../../src/infrastructure/phone/phone-engine-adapters';
import { createVideoEngine } from '../../../src/services/engine/video-engine';
import { createTestDirectory, generateHlgClip } from './clips';

export const SOURCE_URI = 'sources/clip.mov';

/** The real engine on the phone's adapters, with one source clip in a new storage root. */
export async function createTestPhone(
  overrides: Partial<PhoneEngineDependencies> = {},
  generateSource: (filePath: string) => string = generateHlgClip,
) {
  const rootDirectory = createTestDirectory();
  mkdirSync(path.join(rootDirectory, 'sources'));
  const sourcePath = generateSource(path.join(rootDirectory, SOURCE_URI));
  const adapters = await createNodePhoneAdapters(rootDirectory, overrides);
  const engine = createVideoEngine(adapters);

  /** Exports the whole source, by default at 1x, and returns the output's absolute path. */
  async function exportSource(
    settings: Partial<JobSettings> = {},
    onProgress: (progress: ExportProgress) => void = () => {},
  ): Promise<string> {
    const { durationMs } = await engine.probe(SOURCE_URI);
    const defaults = { ...createDefaultSettings(durationMs, DEFAULT_PREFERENCES), scale: 1 };
    const request = {
      sourceUri: SOURCE_URI,
      outputBasePath: 'outputs/job',
      settings: { ...defaults, ...settings },
    };
    return path.join(rootDirectory, (await engine.start(request, onProgress)).outputUri);
  }

  return {
    rootDirectory,
    sourcePath,
    engine,
    exportSource,
    listOutputs: () => adapters.files.list('outputs'),
  };
}
