import type { ComputeBackend, ComputeBackendKind } from '../../domain/ports/compute';
import { createCpuBackend } from '../cpu/cpu-backend';
import { createWorkerRunner } from '../cpu/worker-runner';
import { createGpuBackend } from '../gpu/gpu-backend';
import { getEngineUrl } from './engine-urls';

/** Each worker has its own WASM heap, so memory grows with their number. */
const MAX_CPU_WORKERS = 12;

/** Without `kind`, chooses the GPU if it is hardware: a software adapter is slower than WASM. */
export function createBrowserCompute(kind?: ComputeBackendKind): ComputeBackend {
  const backend = (kind ? Promise.resolve(kind) : detectBackendKind()).then(createBackend);
  return { createSession: async () => (await backend).createSession() };
}

async function detectBackendKind(): Promise<ComputeBackendKind> {
  const adapter = 'gpu' in navigator ? await navigator.gpu.requestAdapter() : null;
  return adapter && !adapter.info.isFallbackAdapter ? 'gpu' : 'cpu';
}

function createBackend(kind: ComputeBackendKind): ComputeBackend {
  if (kind === 'gpu') return createGpuBackend(navigator.gpu);
  const length = Math.min(navigator.hardwareConcurrency, MAX_CPU_WORKERS);
  return createCpuBackend(Array.from({ length }, () => createWorkerRunner(getEngineUrl('cpu-worker.js'))));
}
