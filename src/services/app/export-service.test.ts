import { describe, expect, it } from 'vitest';
import { createVideoInfo } from '../../../test/support/records';
import { launchTestApp } from '../../../test/support/test-app';
import { AppError } from '../../domain/errors';
import { planExport } from '../../domain/export-plan';

describe('export', () => {
  it('stores the output of a finished job', async () => {
    const app = await launchTestApp();
    const jobId = await app.startNewJob();
    const outputUri = await app.finishExport();

    const relaunched = await launchTestApp(app.shared);
    expect(relaunched.getJob(jobId)).toMatchObject({ state: 'done', outputUri, outputBytes: 300 });
  });

  it('keeps the screen awake only while it runs', async () => {
    const app = await launchTestApp();
    await app.startNewJob();
    expect(app.wakeLocks.size).toBe(1);
    await app.finishExport();
    expect(app.wakeLocks.size).toBe(0);
  });

  it("fails the job with the engine's error code", async () => {
    const app = await launchTestApp();
    const jobId = await app.startNewJob();
    (await app.waitForEngine()).reject(new AppError('gpuLost', 'Device lost'));
    await app.waitUntilIdle();

    expect(app.getJob(jobId)).toMatchObject({ state: 'failed', errorCode: 'gpuLost' });
  });

  it('cancels a job that has only just started', async () => {
    const app = await launchTestApp();
    const jobId = await app.importer.importVideo('files');
    await app.exporter.startExport(jobId);
    await app.exporter.cancelExport();

    expect(app.getJob(jobId).state).toBe('cancelled');
  });

  it('runs a cancelled job again', async () => {
    const app = await launchTestApp();
    const jobId = await app.startNewJob();
    await app.exporter.cancelExport();
    await app.exporter.startExport(jobId);
    await app.finishExport();

    expect(app.getJob(jobId).state).toBe('done');
  });

  it('fails the job as interrupted when the app is suspended', async () => {
    const app = await launchTestApp();
    const jobId = await app.startNewJob();
    app.suspend();
    await app.waitUntilIdle();

    expect(app.getJob(jobId)).toMatchObject({ state: 'failed', errorCode: 'interrupted' });
  });

  it('refuses to start with less than 1.5 times the estimated size free', async () => {
    const app = await launchTestApp();
    const jobId = await app.importer.importVideo('files');
    const { estimatedBytes } = planExport(
      createVideoInfo(),
      app.getJob(jobId),
      app.store.getState().capability,
    );
    app.files.getFreeBytes = async () => estimatedBytes * 1.49;

    await expect(app.exporter.startExport(jobId)).rejects.toMatchObject({ code: 'notEnoughSpace' });
    expect(app.getJob(jobId).state).toBe('draft');
  });

  it('refuses to start while another instance is exporting', async () => {
    const firstTab = await launchTestApp();
    await firstTab.startNewJob();
    const secondTab = await launchTestApp(firstTab.shared);

    await expect(secondTab.startNewJob()).rejects.toMatchObject({ code: 'busy' });
  });
});
