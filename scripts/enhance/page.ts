// The browser half of `npm run enhance`.
import type { ComputeBackendKind } from '../../src/domain/ports/compute';
import { createBrowserDelivery } from '../../src/infrastructure/browser/browser-delivery';
import { createBrowserEngineAdapters } from '../../src/infrastructure/browser/browser-engine-adapters';
import { createInputFileStore } from './input-file-store';
import { runJob, type EnhanceJob, type JobOutcome } from './run-job';

declare global {
  interface Window {
    runEnhanceJob(job: EnhanceJob, backend?: ComputeBackendKind): Promise<JobOutcome>;
    downloadOutput(outputUri: string): Promise<unknown>;
  }
}

const files = createInputFileStore();

window.runEnhanceJob = (job, backend) => runJob(createBrowserEngineAdapters(files, backend), files, job);
window.downloadOutput = (outputUri) =>
  createBrowserDelivery(files).saveVideo(outputUri, 'output', { needsConfirmation: false });
