import { describe, expect, it } from 'vitest';
import { createTestDevice, launchTestApp } from '../../../test/support/test-app';

async function startExportWithPartialFile() {
  const app = await launchTestApp();
  const jobId = await app.startNewJob();
  app.files.contents.set(`outputs/${jobId}.mp4`, Uint8Array.of(1));
  return { app, jobId };
}

describe('recovery at launch', () => {
  it('fails a killed job and deletes its partial file', async () => {
    const { app, jobId } = await startExportWithPartialFile();
    app.shared.locks.clear();

    const relaunched = await launchTestApp(app.shared);

    expect(relaunched.getJob(jobId)).toMatchObject({ state: 'failed', errorCode: 'interrupted' });
    expect(await app.files.list('outputs')).toEqual([]);
  });

  it('leaves a job that another instance is running', async () => {
    const { app, jobId } = await startExportWithPartialFile();

    const secondTab = await launchTestApp(app.shared);

    expect(secondTab.getJob(jobId).state).toBe('processing');
    expect(await app.files.list('outputs')).toHaveLength(1);
  });

  it('removes files that belong to no job', async () => {
    const device = createTestDevice();
    device.files.contents.set('sources/orphan.mp4', Uint8Array.of(1));
    device.files.contents.set('temporary/orphan.smooth.mp4', Uint8Array.of(1));

    await launchTestApp(device);

    expect(device.files.contents.size).toBe(0);
  });

  it('keeps the files of a damaged record', async () => {
    const device = createTestDevice();
    await device.storage.setItem('burnish/jobs/damaged', '{');
    device.files.contents.set('outputs/damaged.mp4', Uint8Array.of(1));

    await launchTestApp(device);

    expect(await device.files.exists('outputs/damaged.mp4')).toBe(true);
  });
});
