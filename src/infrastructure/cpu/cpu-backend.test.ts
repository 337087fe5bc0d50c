import * as onnxRuntime from 'onnxruntime-web';
import { afterEach, expect, test, vi } from 'vitest';
import { downloadFloats } from '../../../test/support/compute';
import { GraphBuilder } from '../../domain/graph/graph-builder';
import type { Tensor } from '../../domain/ports/compute';
import { createCpuBackend } from './cpu-backend';
import type { GraphRunner } from './graph-runner';
import { createOnnxRuntimeRunner } from './onnxruntime-runner';

afterEach(() => vi.unstubAllGlobals());

/** A real runner that records the input value of each run. */
function createRecordingRunner(inputValues: number[]): GraphRunner {
  const runner = createOnnxRuntimeRunner(onnxRuntime);
  return {
    run(request) {
      inputValues.push(new Float32Array(request.inputs.input!.bytes.buffer)[0]!);
      return runner.run(request);
    },
  };
}

async function createIncrementer(runners: GraphRunner[]) {
  const session = await createCpuBackend(runners).createSession();
  const builder = new GraphBuilder();
  const output = builder.addNode('Add', [builder.addInput('input', 'float32', [1]), 1]);
  const program = await session.compile<'output'>(builder.build('increment', { output }));
  return {
    session,
    uploadValue: (value: number) => session.upload(Float32Array.of(value), 'float32', [1]),
    downloadValue: async (tensor: Tensor) => (await downloadFloats(session, tensor))[0],
    /** Consumes `input`. */
    increment(input: Tensor): Tensor {
      const outputs = program.run({ input });
      input.release();
      return outputs.output;
    },
  };
}

test('gives independent runs to different runners', async () => {
  const inputValuesByRunner: number[][] = [[], []];
  const { uploadValue, increment, downloadValue } = await createIncrementer(
    inputValuesByRunner.map(createRecordingRunner),
  );
  await Promise.all([10, 20].map((value) => downloadValue(increment(uploadValue(value)))));
  expect(inputValuesByRunner.map((values) => values.length)).toEqual([1, 1]);
});

test('runs an older task that became ready before younger ones that were waiting', async () => {
  const inputValues: number[] = [];
  const { uploadValue, increment, downloadValue } = await createIncrementer([
    createRecordingRunner(inputValues),
  ]);
  const outputs = [
    increment(increment(uploadValue(10))),
    ...[20, 30, 40].map((value) => increment(uploadValue(value))),
  ];
  await Promise.all(outputs.map(downloadValue));
  expect(inputValues.indexOf(11)).toBeLessThan(inputValues.indexOf(30));
});

test('drops a chain of runs whose result was released', async () => {
  const inputValues: number[] = [];
  const { uploadValue, increment, downloadValue } = await createIncrementer([
    createRecordingRunner(inputValues),
  ]);
  increment(increment(uploadValue(10))).release();
  await downloadValue(increment(uploadValue(20)));
  expect(inputValues).toEqual([20]);
});

test('drops the queued runs of a disposed session', async () => {
  const inputValues: number[] = [];
  const { session, uploadValue, increment } = await createIncrementer([createRecordingRunner(inputValues)]);
  increment(uploadValue(10));
  session.dispose();
  await new Promise(setImmediate);
  expect(inputValues).toEqual([]);
});

test('reports a failed run in the download that depends on it', async () => {
  const { uploadValue, increment, downloadValue } = await createIncrementer([
    { run: () => Promise.reject(new Error('out of memory')) },
  ]);
  await expect(downloadValue(increment(increment(uploadValue(1))))).rejects.toMatchObject({
    code: 'internal',
    message: 'out of memory',
  });
});

test('copies tensors to and from a runner without SharedArrayBuffer', async () => {
  const runner = createOnnxRuntimeRunner(onnxRuntime);
  vi.stubGlobal('SharedArrayBuffer', undefined);
  const { uploadValue, increment, downloadValue } = await createIncrementer([
    { run: (request) => runner.run(structuredClone(request)) },
  ]);
  expect(await downloadValue(increment(increment(uploadValue(1))))).toBe(3);
});
