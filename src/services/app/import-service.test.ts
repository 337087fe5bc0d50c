import { describe, expect, it } from 'vitest';
import { createVideoInfo } from '../../../test/support/records';
import { launchTestApp } from '../../../test/support/test-app';
import { AppError } from '../../domain/errors';

describe('import', () => {
  it('creates a draft from the stored preferences', async () => {
    const firstLaunch = await launchTestApp();
    await firstLaunch.library.updatePreferences({ defaultAccuracy: 'high', defaultKeepMetadata: false });
    const app = await launchTestApp(firstLaunch.shared);

    const job = app.getJob(await app.importer.importVideo('files'));

    expect(job).toMatchObject({
      state: 'draft',
      scale: 2,
      accuracy: 'high',
      keepMetadata: false,
      previewFrameMs: 10_000,
    });
  });

  it('stores nothing when the probe fails', async () => {
    const app = await launchTestApp();
    app.engine.probe.mockRejectedValue(new AppError('drmProtected', 'Encrypted'));

    await expect(app.importer.importVideo('files')).rejects.toMatchObject({ code: 'drmProtected' });

    expect(app.files.contents.size).toBe(0);
    expect(await app.shared.storage.getAllKeys()).toEqual([]);
  });

  it('refuses a source larger than 8K', async () => {
    const app = await launchTestApp();
    app.engine.probe.mockResolvedValue(createVideoInfo({ width: 12_288, height: 6480 }));

    await expect(app.importer.importVideo('files')).rejects.toMatchObject({ code: 'sourceTooLarge' });
  });
});
