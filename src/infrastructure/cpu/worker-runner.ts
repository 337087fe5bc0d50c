import { wrap } from 'comlink';
import { AppError } from '../../domain/errors';
import type { GraphRunner } from './graph-runner';

/** Starts a module worker from the bundle of cpu-worker.ts. */
export function createWorkerRunner(workerUrl: URL): GraphRunner {
  const worker = new Worker(workerUrl, { type: 'module', name: 'cpu-worker' });
  const remoteRunner = wrap<GraphRunner>(worker);

  // Comlink never settles a call to a worker that failed to load.
  let failure: AppError | undefined;
  let rejectCurrentRun: ((error: AppError) => void) | undefined;
  worker.addEventListener('error', (event) => {
    failure = new AppError('internal', `Worker ${workerUrl} failed: ${event.message ?? 'it did not load'}`);
    rejectCurrentRun?.(failure);
  });

  return {
    run: (request) =>
      new Promise((resolve, reject) => {
        if (failure) throw failure;
        rejectCurrentRun = reject;
        remoteRunner.run(request).then(resolve, reject);
      }),
  };
}
