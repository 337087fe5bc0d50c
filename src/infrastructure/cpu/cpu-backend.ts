import type { ComputeBackend } from '../../domain/ports/compute';
import { LruCache } from '../compute/lru-cache';
import type { CompiledGraph } from './compile-graph';
import { CpuSession } from './cpu-session';
import type { GraphRunner } from './graph-runner';
import { createHostMemoryPool } from './host-memory';
import { RunnerPool } from './runner-pool';

const MAX_COMPILED_GRAPH_COUNT = 128;

/** Runs graphs with onnxruntime, on one runner per core. Sessions share the runners. */
export function createCpuBackend(runners: GraphRunner[]): ComputeBackend {
  const runnerPool = new RunnerPool(runners);
  const memory = createHostMemoryPool();
  const compiledGraphs = new LruCache<string, CompiledGraph>(MAX_COMPILED_GRAPH_COUNT);
  return { createSession: async () => new CpuSession(runnerPool, memory, compiledGraphs) };
}
