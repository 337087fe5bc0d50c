import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../../test/support/memory-storage';
import { createJob } from '../../test/support/records';
import VERSION_1 from '../../test/stored-formats/version-1.json';
import { createRepositories } from './repositories';

describe('repositories', () => {
  it('reads every field of format version 1', async () => {
    const entries = Object.entries(VERSION_1).map(([key, record]) => [key, JSON.stringify(record)]);
    const { jobs, sources, preferences } = createRepositories(
      createMemoryStorage(Object.fromEntries(entries)),
    );

    expect(await jobs.getAll()).toEqual([VERSION_1['burnish/jobs/a1'].data]);
    expect(await sources.getAll()).toEqual([VERSION_1['burnish/sources/a1'].data]);
    expect(await preferences.get()).toEqual(VERSION_1['burnish/preferences'].data);
  });

  it.each(['{"version":1,"da', '{"version":1,"data":{}}'])(
    'skips and keeps the damaged record %s',
    async (damaged) => {
      const storage = createMemoryStorage({ 'burnish/jobs/damaged': damaged });
      const { jobs } = createRepositories(storage);
      await jobs.save(createJob());

      expect(await jobs.getAll()).toEqual([createJob()]);
      expect(await storage.getItem('burnish/jobs/damaged')).toBe(damaged);
    },
  );

  it('refuses to write a record that it could not read back', async () => {
    const { jobs } = createRepositories(createMemoryStorage());
    await expect(jobs.save(createJob({ progress: NaN }))).rejects.toThrow('progress');
  });
});
