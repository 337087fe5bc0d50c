import { describe, expect, it } from 'vitest';
import { launchTestApp } from '../../../test/support/test-app';
import { AppError } from '../../domain/errors';
import { selectOutputBytes } from './state';

async function launchWithDoneJob(preferences = {}) {
  const app = await launchTestApp();
  await app.library.updatePreferences(preferences);
  const jobId = await app.startNewJob();
  return { app, jobId, outputUri: await app.finishExport() };
}

describe('saving', () => {
  it.each([
    { deleteAfterSave: true, outcome: 'confirmed', isKept: false },
    { deleteAfterSave: true, outcome: 'unconfirmed', isKept: true },
    { deleteAfterSave: true, outcome: 'cancelled', isKept: true },
    { deleteAfterSave: false, outcome: 'confirmed', isKept: true },
  ])(
    'deleteAfterSave=$deleteAfterSave, $outcome: output kept is $isKept',
    async ({ deleteAfterSave, outcome, isKept }) => {
      const { app, jobId, outputUri } = await launchWithDoneJob({ deleteAfterSave });
      app.delivery.saveVideo.mockResolvedValue(outcome);

      await app.library.saveOutput(jobId);

      expect(await app.files.exists(outputUri)).toBe(isKept);
    },
  );

  it('changes nothing when the save fails', async () => {
    const { app, jobId, outputUri } = await launchWithDoneJob({ deleteAfterSave: true });
    app.delivery.saveVideo.mockRejectedValue(new AppError('savePermissionDenied', 'Denied'));

    await expect(app.library.saveOutput(jobId)).rejects.toMatchObject({ code: 'savePermissionDenied' });

    expect(app.getJob(jobId).savedToPhotos).toBe(false);
    expect(await app.files.exists(outputUri)).toBe(true);
  });
});

describe('deleting', () => {
  it("removes a job's records and files, and no others", async () => {
    const { app, jobId } = await launchWithDoneJob();
    const otherId = await app.importer.importVideo('files');

    await app.library.deleteJob(jobId);

    expect([...app.files.contents.keys()]).toEqual([`sources/${otherId}.mov`, `thumbnails/${otherId}.jpg`]);
    expect((await app.shared.storage.getAllKeys()).filter((key) => key.includes(jobId))).toEqual([]);
  });

  it('refuses a job that another instance is running', async () => {
    const firstTab = await launchTestApp();
    const jobId = await firstTab.startNewJob();
    const secondTab = await launchTestApp(firstTab.shared);

    await expect(secondTab.library.deleteJob(jobId)).rejects.toMatchObject({ code: 'busy' });
  });

  it('clears outputs and keeps sources', async () => {
    const { app } = await launchWithDoneJob();

    await app.library.clearOutputs();

    expect(selectOutputBytes(app.store.getState())).toBe(0);
    expect(await app.files.list('outputs')).toEqual([]);
    expect(await app.files.list('sources')).toHaveLength(1);
  });
});
