import sample from '../../assets/sample/sample.mp4';
import { createRepositories } from '../../src/data/repositories';
import { scaleSize } from '../../src/domain/geometry';
import type { Job } from '../../src/domain/job';
import type { Platform } from '../../src/domain/ports/platform';
import { DIRECTORIES } from '../../src/domain/storage-paths';
import { createMemoryStorage } from '../../test/support/memory-storage';
import { createJob } from '../../test/support/records';
import { copyAsset, SAMPLE_INFO } from './scripted-engine';

const CLIP_PATH = `${DIRECTORIES.temporary}/large-library.mp4`;
const THUMBNAIL_PATH = `${DIRECTORIES.temporary}/large-library.jpg`;
const JOB_INTERVAL_MS = 9 * 3_600_000;

const NAMES = [
  'Harbour at dusk',
  'IMG_2041',
  "Grandma's 80th birthday at the lake house, with all the speeches",
  '夏祭り',
];
const STATES: Partial<Job>[] = [
  { state: 'done', targetFps: 60, outputUri: CLIP_PATH, outputBytes: 6_000_000 },
  { state: 'draft', targetFps: 120 },
  { state: 'done', outputUri: CLIP_PATH, outputBytes: 9_000_000, savedToPhotos: true },
  { state: 'failed', errorCode: 'interrupted' },
  { state: 'cancelled' },
  { state: 'done' },
  { state: 'failed', errorCode: 'gpuLost' },
];

/** Jobs in every state, held in memory. They share one copy of the sample clip. */
export function createLargeLibrary({ engine, files }: Platform, jobCount: number) {
  const repositories = createRepositories(createMemoryStorage());

  async function seedLibrary(): Promise<void> {
    await copyAsset(sample, files, CLIP_PATH);
    await engine.saveThumbnail(CLIP_PATH, THUMBNAIL_PATH);
    for (let index = 0; index < jobCount; index++) {
      const job = createSeededJob(index);
      const name = `${NAMES[index % NAMES.length]} ${index + 1}`;
      await repositories.jobs.save(job);
      await repositories.sources.save({
        ...SAMPLE_INFO,
        id: job.sourceId,
        name,
        origin: 'files',
        uri: CLIP_PATH,
        thumbnailUri: THUMBNAIL_PATH,
      });
    }
  }

  return {
    repositories: {
      ...repositories,
      // The app reads its preferences first at launch, so the library is complete by the time it is listed.
      preferences: {
        ...repositories.preferences,
        get: delayUntil(seedLibrary(), repositories.preferences.get),
      },
    },
    // The developer's real files belong to no seeded job, and must not be removed as orphans.
    files: { ...files, remove: async () => {} },
  };
}

function delayUntil<Result>(condition: Promise<void>, operation: () => Promise<Result>) {
  return () => condition.then(operation);
}

function createSeededJob(index: number): Job {
  const id = `seeded-${index}`;
  const scale = 2 + (index % 3);
  const { width, height } = scaleSize(SAMPLE_INFO, scale);
  return createJob({
    id,
    sourceId: id,
    scale,
    outWidth: width,
    outHeight: height,
    trimEndMs: SAMPLE_INFO.durationMs,
    previewFrameMs: SAMPLE_INFO.durationMs / 2,
    createdAt: new Date(Date.now() - index * JOB_INTERVAL_MS).toISOString(),
    ...STATES[index % STATES.length],
  });
}
