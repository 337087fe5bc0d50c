/** Entry of a module worker. ort-wasm-simd-threaded.wasm must be served beside its bundle. */
import { expose, transfer } from 'comlink';
import * as runtime from 'onnxruntime-web/wasm';
import { GraphBuilder } from '../../domain/graph/graph-builder';
import { encodeGraph } from '../onnx/encode-graph';
import type { GraphRunner } from './graph-runner';
import { createOnnxRuntimeRunner } from './onnxruntime-runner';

const runner = createOnnxRuntimeRunner(runtime);

/** onnxruntime loads its WASM with the first session. Doing that now overlaps it with opening the video. */
async function initializeRuntime(): Promise<void> {
  const builder = new GraphBuilder();
  const graph = builder.build('warm-up', { output: builder.addInput('input', 'float32', [1]) });
  const session = await runtime.InferenceSession.create(encodeGraph(graph));
  await session.release();
}

const initialization = initializeRuntime();

expose({
  async run(request) {
    await initialization;
    const outputs = await runner.run(request);
    const buffers = Object.values(outputs).map(({ buffer }) => buffer as ArrayBuffer);
    return transfer(outputs, buffers);
  },
} satisfies GraphRunner);
