import type * as OnnxRuntime from 'onnxruntime-web';
import { toBytes } from '../bitstream/bytes';
import { LruCache } from '../compute/lru-cache';
import { TYPED_ARRAYS } from '../compute/tensor-layout';
import { countElements } from '../onnx/shapes';
import type { GraphRunner, RunRequest } from './graph-runner';

type Runtime = Pick<typeof OnnxRuntime, 'env' | 'InferenceSession' | 'Tensor'>;

/** Above the number of graphs in a job that uses every stage. */
const MAX_SESSION_COUNT = 96;

/**
 * The sequential mode reshapes tensors without a copy, but its plan for reusing buffers doubles the start-up time
 * of a longer graph. With one thread, the parallel mode differs only in skipping that plan.
 */
const MAX_SEQUENTIAL_NODE_COUNT = 1000;

const SESSION_OPTIONS: OnnxRuntime.InferenceSession.SessionOptions = {
  executionProviders: ['wasm'],
  // Every worker would spend time on optimising every graph, and ours run no faster for it.
  graphOptimizationLevel: 'disabled',
  // An arena would keep the peak memory of every cached session allocated.
  enableCpuMemArena: false,
  logSeverityLevel: 3,
};

/** Runs graphs on the calling thread. `runtime` is the build of onnxruntime-web for this environment. */
export function createOnnxRuntimeRunner(runtime: Runtime): GraphRunner {
  // Parallelism comes from one runner per core: many operators do not use onnxruntime's thread pool.
  runtime.env.wasm.numThreads = 1;
  const sessions = new LruCache<number, Promise<OnnxRuntime.InferenceSession>>(
    MAX_SESSION_COUNT,
    (evicted) => void evicted.then((session) => session.release()),
  );

  async function getSession({ id, bytes, nodeCount }: RunRequest['model']) {
    const executionMode = nodeCount > MAX_SEQUENTIAL_NODE_COUNT ? 'parallel' : 'sequential';
    try {
      return await sessions.getOrCreate(id, () =>
        runtime.InferenceSession.create(bytes, { ...SESSION_OPTIONS, executionMode }),
      );
    } catch (error) {
      sessions.delete(id);
      throw error;
    }
  }

  return {
    async run({ model, inputs, sharedOutputs }) {
      const session = await getSession(model);
      const feeds = Object.entries(inputs).map(([name, { type, shape, bytes }]) => {
        const data = new TYPED_ARRAYS[type](
          bytes.buffer as ArrayBuffer,
          bytes.byteOffset,
          countElements(shape),
        );
        return [name, new runtime.Tensor(type, data, shape)];
      });
      const copiedOutputs: Record<string, Uint8Array> = {};
      for (const [name, tensor] of Object.entries(await session.run(Object.fromEntries(feeds)))) {
        const bytes = toBytes(tensor.data as ArrayBufferView);
        if (sharedOutputs[name]) sharedOutputs[name].set(bytes);
        else copiedOutputs[name] = bytes;
      }
      return copiedOutputs;
    },
  };
}
