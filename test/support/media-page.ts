// The page script of the format tests. Unlike that of `npm run enhance`, it keeps its workers between jobs.
import { createInputFileStore } from '../../scripts/enhance/input-file-store';
import { runJob, type EnhanceJob } from '../../scripts/enhance/run-job';
import { createBrowserEngineAdapters } from '../../src/infrastructure/browser/browser-engine-adapters';

declare global {
  interface Window {
    /** Exports the file in the page's file input, and returns the output's bytes. */
    exportInputFile(job: EnhanceJob): Promise<Uint8Array>;
  }
}

const files = createInputFileStore();
const adapters = createBrowserEngineAdapters(files, 'cpu');

window.exportInputFile = async (job) => {
  const outcome = await runJob(adapters, files, job);
  if ('errorCode' in outcome) throw new Error(`${outcome.errorCode}: ${outcome.message}`);
  const response = await fetch(await files.resolveUri(outcome.outputUri));
  const bytes = new Uint8Array(await response.arrayBuffer());
  await files.remove(outcome.outputUri);
  return bytes;
};
