import { expect, onTestFinished, test, vi } from 'vitest';
import { createNodeGpu } from '../../../dev/node-gpu';
import { downloadFloats } from '../../../test/support/compute';
import {
  buildTestGraph,
  createDeviceSession,
  requestTestAdapter,
} from '../../../test/support/graph-comparison';
import type { ComputeSession } from '../../domain/ports/compute';
import { createRange } from '../onnx/shapes';
import { createGpuBackend } from './gpu-backend';

const SHAPE = [1, 1, 6, 7];

function buildBlurChain(length: number) {
  const attributes = { kernel_shape: [3, 3], pads: [1, 1, 1, 1] };
  return buildTestGraph((builder) =>
    createRange(length).reduce(
      (value) => builder.addNode('AveragePool', [value], attributes),
      builder.addFloatInput(...SHAPE),
    ),
  );
}

function roundTripValue(session: ComputeSession): Promise<Float32Array> {
  return downloadFloats(session, session.upload(Float32Array.of(7), 'float32', [1]));
}

test('rejects as gpuUnavailable without an adapter', async () => {
  const gpu = { requestAdapter: async () => null } as unknown as GPU;
  await expect(createGpuBackend(gpu).createSession()).rejects.toMatchObject({ code: 'gpuUnavailable' });
});

test('rejects a pending download as gpuLost when the device is lost', async () => {
  const { device, session } = await createDeviceSession(await requestTestAdapter());
  const download = roundTripValue(session);
  device.destroy();
  await expect(download).rejects.toMatchObject({ code: 'gpuLost' });
});

test('gives the session after a loss a new device', async () => {
  const backend = createGpuBackend(await createNodeGpu());
  const requestDevice = vi.spyOn(GPUAdapter.prototype, 'requestDevice');
  onTestFinished(() => requestDevice.mockRestore());
  await backend.createSession();
  const device: GPUDevice = await requestDevice.mock.results[0]!.value;
  device.destroy();
  await device.lost;
  expect(await roundTripValue(await backend.createSession())).toEqual(Float32Array.of(7));
});

test('reports a validation error instead of returning stale data', async () => {
  const { device, session } = await createDeviceSession(await requestTestAdapter());
  const createBuffer = device.createBuffer.bind(device);
  vi.spyOn(device, 'createBuffer').mockImplementationOnce((descriptor) =>
    createBuffer({ ...descriptor, size: 4 }),
  );
  const download = downloadFloats(session, session.upload(Float32Array.of(7), 'float32', [2]));
  await expect(download).rejects.toMatchObject({
    code: 'gpuLost',
    message: expect.stringContaining('validation'),
  });
});

test('rejects a graph with a value larger than the binding limit', async () => {
  const { session } = await createDeviceSession(await requestTestAdapter());
  const graph = buildTestGraph((builder) =>
    builder.addNode('Abs', [builder.addFloatInput(1, 1, 8192, 8192)]),
  );
  await expect(session.compile(graph)).rejects.toThrow('the device binds at most');
});

test('allocates no buffer after the first frame', async () => {
  const { device, session } = await createDeviceSession(await requestTestAdapter());
  const program = await session.compile<'output0'>(buildBlurChain(3));
  async function processFrame() {
    const input0 = session.upload(new Float32Array(42), 'float32', SHAPE);
    const { output0 } = program.run({ input0 });
    input0.release();
    await downloadFloats(session, output0);
    output0.release();
  }
  await processFrame();
  const createBuffer = vi.spyOn(device, 'createBuffer');
  await processFrame();
  expect(createBuffer).not.toHaveBeenCalled();
});

test('runs a chain of kernels in two intermediate buffers', async () => {
  const { device, session } = await createDeviceSession(await requestTestAdapter());
  const createBuffer = vi.spyOn(device, 'createBuffer');
  await session.compile(buildBlurChain(8));
  expect(createBuffer.mock.calls.filter(([{ label }]) => label === 'intermediate')).toHaveLength(2);
});

test('holds slices back while the GPU is behind, and keeps their order', async () => {
  const { device, session } = await createDeviceSession(await requestTestAdapter());
  const program = await session.compile<'output0'>(
    buildTestGraph((builder) => builder.addNode('Add', [builder.addFloatInput(1), builder.addFloatInput(1)])),
  );
  const createCommandEncoder = vi.spyOn(device, 'createCommandEncoder');
  let sum = session.upload(Float32Array.of(0), 'float32', [1]);
  for (let term = 1; term <= 100; term++) {
    const inputs = { input0: sum, input1: session.upload(Float32Array.of(term), 'float32', [1]) };
    sum = program.run(inputs).output0;
    Object.values(inputs).forEach((tensor) => tensor.release());
  }
  expect(createCommandEncoder.mock.calls.length).toBeLessThan(32);
  expect(await downloadFloats(session, sum)).toEqual(Float32Array.of(5050));
});

test('runs a kernel of more workgroups than one dispatch allows', async () => {
  const { session } = await createDeviceSession(await requestTestAdapter());
  const shape = [1, 1, 1_100_000, 4];
  const graph = buildTestGraph((builder) =>
    builder.addNode('Expand', [builder.addFloatInput(1), builder.addIntegers(shape)]),
  );
  const program = await session.compile<'output0'>(graph);
  const { output0 } = program.run({ input0: session.upload(Float32Array.of(7), 'float32', [1]) });
  expect((await downloadFloats(session, output0)).every((value) => value === 7)).toBe(true);
});
