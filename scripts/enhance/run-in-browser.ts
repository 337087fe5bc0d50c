import { getBackendFlags } from '../support/chromium';
import { runInEnginePage } from '../support/engine-page';
import type { CommandOptions } from './options';
import type { JobOutcome } from './run-job';

export function runInBrowser({ inputPath, outputPath, backend, job }: CommandOptions): Promise<JobOutcome> {
  const chromiumFlags = getBackendFlags(backend);
  return runInEnginePage({ entryPoint: 'scripts/enhance/page.ts', chromiumFlags }, async (page) => {
    await page.setInputFiles('input', inputPath);
    const outcome = await page.evaluate((options) => window.runEnhanceJob(options.job, options.backend), {
      job,
      backend,
    });
    if ('errorCode' in outcome) return outcome;

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.evaluate((outputUri) => window.downloadOutput(outputUri), outcome.outputUri),
    ]);
    await download.saveAs(outputPath);
    return outcome;
  });
}
