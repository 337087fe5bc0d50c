import { expect, test } from 'vitest';
import { create } from 'webgpu';
import {
  buildTestGraph,
  createDeviceSession,
  measureGpuError,
  requestTestAdapter,
  runOnRandomInputs,
} from '../../../../test/support/graph-comparison';
import { createRange } from '../../onnx/shapes';
import { compileGraph, type CompilerTarget } from './compile-graph';

const DEFAULT_TARGET: CompilerTarget = { maxStorageBufferCount: 8, supportsFloat16: false };

/** An unrolled layer, a looped layer and a sub-pixel head, added to a resized input. */
function buildUpscaler(height: number, width: number) {
  return buildTestGraph((builder) => {
    const input = builder.addFloatInput(1, 1, height, width);
    const first = builder.addNode('PRelu', [
      builder.addConvolution(input, [12, 1, 3, 3]),
      builder.addRandomFloats([12, 1, 1]),
    ]);
    const second = builder.addNode('LeakyRelu', [builder.addConvolution(first, [8, 12, 5, 5])]);
    const residual = builder.addNode('DepthToSpace', [builder.addConvolution(second, [4, 8, 1, 1])], {
      blocksize: 2,
    });
    const base = builder.addNode('Resize', [input, '', builder.addFloats([1, 1, 2, 2])], { mode: 'cubic' });
    return builder.addNode('Add', [base, residual]);
  });
}

test('fuses a network into one kernel for each spatial convolution', async () => {
  const { kernels } = await compileGraph(buildUpscaler(9, 11), DEFAULT_TARGET);
  expect(kernels).toHaveLength(2);
});

test('a fused network matches onnxruntime', async () => {
  expect(await measureGpuError(buildUpscaler(9, 11))).toBeLessThan(2e-5);
});

test('generates the same sources for different frame sizes', async () => {
  const listSources = async (height: number, width: number) => {
    const { kernels } = await compileGraph(buildUpscaler(height, width), DEFAULT_TARGET);
    return kernels.map(({ source }) => source);
  };
  expect(await listSources(36, 50)).toEqual(await listSources(1080, 1920));
});

test('generates no code for a value on which no output depends', async () => {
  const graph = buildTestGraph((builder) => {
    const input = builder.addFloatInput(1, 1, 5, 5);
    builder.addConvolution(input, [4, 1, 3, 3]);
    return builder.addNode('Abs', [input]);
  });
  expect((await compileGraph(graph, DEFAULT_TARGET)).kernels).toHaveLength(1);
});

test('splits a formula of more inputs than a device can bind', async () => {
  const graph = buildTestGraph((builder) =>
    builder.addNode(
      'Concat',
      createRange(20).map(() => builder.addFloatInput(1, 1, 5, 7)),
      { axis: 1 },
    ),
  );
  const { session } = await createDeviceSession(await requestTestAdapter());
  expect(await measureGpuError(graph, session)).toBe(0);
});

test('starts a whole-frame reduction with thousands of threads', async () => {
  const graph = buildTestGraph((builder) =>
    builder.addNode('ReduceSum', [builder.addFloatInput(1, 1, 1080, 1920)]),
  );
  const { threads } = (await compileGraph(graph, DEFAULT_TARGET)).kernels[0]!;
  expect(threads.width * threads.height).toBeGreaterThan(10_000);
});

test('stores only weights and hidden activations as f16', async () => {
  const { kernels } = await compileGraph(buildUpscaler(9, 11), { ...DEFAULT_TARGET, supportsFloat16: true });
  const buffers = new Set(kernels.flatMap((kernel) => kernel.buffers));
  const labels = [...buffers]
    .filter(({ elementType }) => elementType.includes('f16'))
    .map(({ label }) => label);
  expect(labels).toEqual([expect.stringContaining('PRelu'), expect.stringContaining('weights')]);
});

/** Dawn's null back end has every feature, and validates shaders without executing them. */
const validatingGpu = create(['backend=null']);

test('generates valid f16 shaders', async () => {
  const { session } = await createDeviceSession((await validatingGpu.requestAdapter())!, ['shader-f16']);
  await expect(runOnRandomInputs(session, buildUpscaler(9, 11))).resolves.toHaveLength(18 * 22);
});

test('an f16 network stays close to onnxruntime', async ({ skip }) => {
  const adapter = await requestTestAdapter();
  skip(
    !adapter.features.has('shader-f16'),
    'SwiftShader has no shader-f16; set VK_ICD_FILENAMES to a driver that has',
  );
  const { session } = await createDeviceSession(adapter, ['shader-f16']);
  expect(await measureGpuError(buildUpscaler(9, 11), session)).toBeLessThan(0.01);
});
