import { onTestFinished } from 'vitest';
import { createNodeGpu } from '../../dev/node-gpu';
import type { Graph, GraphInput, Shape } from '../../src/domain/graph/graph';
import { GraphBuilder, type Value } from '../../src/domain/graph/graph-builder';
import type { ComputeSession } from '../../src/domain/ports/compute';
import { TYPED_ARRAYS } from '../../src/infrastructure/compute/tensor-layout';
import { countElements } from '../../src/infrastructure/onnx/shapes';
import { DeviceContext } from '../../src/infrastructure/gpu/device-context';
import { GpuSession } from '../../src/infrastructure/gpu/gpu-session';
import { createTestSession } from './compute';

/** A GraphBuilder with shorthands for graphs of random inputs and weights. */
export class TestGraphBuilder extends GraphBuilder {
  private seed = 0;

  addFloatInput(...shape: number[]): Value {
    return this.addInput(`input${this.seed++}`, 'float32', shape);
  }

  addRandomFloats(shape: Shape, amplitude = 1): Value {
    return this.addFloats(
      createRandomValues(countElements(shape), 1000 + this.seed++).map((value) => value * amplitude),
      shape,
    );
  }

  /** A convolution with "same" padding, unless `attributes` say otherwise. */
  addConvolution(input: Value, weightShape: [number, number, number, number], attributes = {}): Value {
    const [outputCount, , height, width] = weightShape;
    const weights = this.addRandomFloats(weightShape, Math.sqrt(3 / countElements(weightShape.slice(1))));
    const pads = [height >> 1, width >> 1, height >> 1, width >> 1];
    return this.addNode('Conv', [input, weights, this.addRandomFloats([outputCount], 0.1)], {
      pads,
      ...attributes,
    });
  }
}

export type DefineGraph = (builder: TestGraphBuilder) => Value | Value[];

export function buildTestGraph(defineGraph: DefineGraph): Graph {
  const builder = new TestGraphBuilder();
  const outputs = [defineGraph(builder)].flat().map((value, index) => [`output${index}`, value]);
  return builder.build('test', Object.fromEntries(outputs));
}

export async function requestTestAdapter(): Promise<GPUAdapter> {
  const adapter = await (await createNodeGpu()).requestAdapter();
  if (!adapter) throw new Error('There is no WebGPU adapter');
  return adapter;
}

/** A session on a device of its own with WebGPU's default limits, destroyed when the current test ends. */
export async function createDeviceSession(adapter: GPUAdapter, requiredFeatures: GPUFeatureName[] = []) {
  const device = await adapter.requestDevice({ requiredFeatures });
  onTestFinished(() => device.destroy());
  return { device, session: new GpuSession(new DeviceContext(device)) };
}

/** Runs `graph` on repeatable random inputs, and returns the elements of all outputs. */
export async function runOnRandomInputs(session: ComputeSession, graph: Graph): Promise<number[]> {
  const program = await session.compile(graph);
  const inputs = graph.inputs.map((input, seed) => [
    input.name,
    session.upload(createInputData(input, seed), input.type, input.shape),
  ]);
  const requests = Object.values(program.run(Object.fromEntries(inputs))).map((tensor) => ({
    tensor,
    destination: new TYPED_ARRAYS[tensor.type](countElements(tensor.shape)),
  }));
  await session.download(requests);
  return requests.flatMap(({ destination }) => Array.from(destination));
}

/** The largest difference from onnxruntime: absolute for values below 1, and relative above. */
export async function measureGpuError(graph: Graph, gpuSession?: ComputeSession): Promise<number> {
  const expected = await runOnRandomInputs(await createTestSession('cpu'), graph);
  const actual = await runOnRandomInputs(gpuSession ?? (await createTestSession('gpu')), graph);
  return expected.reduce(
    (maximum, value, index) =>
      Math.max(maximum, Math.abs(actual[index]! - value) / Math.max(1, Math.abs(value))),
    0,
  );
}

/** Floats span -1 to 1, int32 spans -4 to 4, and unsigned integers span their whole range. */
function createInputData({ type, shape }: GraphInput, seed: number): ArrayBufferView {
  const amplitude = { float32: 1, int32: 5, uint8: 2 ** 8, uint16: 2 ** 16 }[type];
  return new TYPED_ARRAYS[type](
    createRandomValues(countElements(shape), seed).map((value) => value * amplitude),
  );
}

/** Uniform in -1 to 1, from the Park-Miller generator. */
export function createRandomValues(count: number, seed: number): number[] {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 987_654_321) % modulus;
  return Array.from({ length: count }, () => {
    state = (state * 48271) % modulus;
    return (state / modulus) * 2 - 1;
  });
}
