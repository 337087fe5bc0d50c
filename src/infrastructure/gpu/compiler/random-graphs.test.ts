import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDeviceSession,
  measureGpuError,
  requestTestAdapter,
  TestGraphBuilder,
} from '../../../../test/support/graph-comparison';
import type { Graph } from '../../../domain/graph/graph';
import type { Value } from '../../../domain/graph/graph-builder';
import { inferTypes } from '../../onnx/infer-types';
import { countElements, createRange } from '../../onnx/shapes';

interface Planes {
  value: Value;
  channels: number;
  height: number;
  width: number;
}

/** `other` has the height and width of `input`. `variant` is a small random number. */
type AddStep = (builder: TestGraphBuilder, input: Planes, other: Planes, variant: number) => Value;

const STEPS: AddStep[] = [
  (builder, { value }) => builder.addNode('Tanh', [value]),
  (builder, { value, channels }) =>
    builder.addNode('Mul', [value, builder.addRandomFloats([channels, 1, 1])]),
  (builder, { value }, other) =>
    builder.addNode('Sub', [value, builder.addSlice(other.value, 1, -1, other.channels)]),
  (builder, { value }, other) => builder.addNode('Concat', [other.value, value], { axis: 1 }),
  (builder, { value }, _, variant) =>
    builder.addNode('Concat', [value, builder.addNode('Neg', [value])], { axis: 2 + (variant % 2) }),
  (builder, { value }, _, variant) => builder.addSlice(value, 1 + (variant % 3), -3, 1000),
  (builder, { value }, _, variant) =>
    builder.addNode('Pad', [value, builder.addIntegers([0, variant >> 2, 1, 0, 0, 0, 2, 1])], {
      mode: variant % 2 ? 'edge' : 'constant',
    }),
  (builder, { value, channels }, _, variant) => builder.addConvolution(value, [1 + variant, channels, 1, 1]),
  (builder, { value, channels }, _, variant) =>
    builder.addConvolution(value, [3, channels, 3, 3], { strides: [1, 1 + (variant % 2)] }),
  (builder, { value, channels }) =>
    builder.addConvolution(builder.addNode('Abs', [value]), [4, channels, Math.ceil(70 / channels), 9]),
  (builder, { value, channels }, _, variant) =>
    builder.addNode('DepthToSpace', [builder.addConvolution(value, [8, channels, 1, 1])], {
      blocksize: 2,
      mode: variant % 2 ? 'CRD' : 'DCR',
    }),
  (builder, { value, height, width }) => {
    const even = builder.addNode('Pad', [
      value,
      builder.addIntegers([0, 0, 0, 0, 0, 0, height % 2, width % 2]),
    ]);
    return builder.addNode('SpaceToDepth', [even], { blocksize: 2 });
  },
  (builder, { value, height, width }) =>
    builder.addNode('AveragePool', [builder.addNode('Abs', [value])], {
      kernel_shape: [Math.min(2, height), Math.min(2, width)],
      strides: [2, 2],
    }),
  (builder, { value }, _, variant) =>
    builder.addNode('Transpose', [value], { perm: variant % 2 ? [0, 2, 3, 1] : [0, 1, 3, 2] }),
  (builder, { value, height }) => builder.addReshape(value, [1, 1, height, -1]),
  (builder, { value }, _, variant) =>
    builder.addNode('Sub', [
      value,
      builder.addNode('ReduceMean', [value, builder.addIntegers([1 + (variant % 3)])]),
    ]),
  (builder, { value }, _, variant) => builder.addNode('Softmax', [value], { axis: 1 + (variant % 3) }),
  (builder, { value, channels }, other) => {
    const grid = builder.addNode('Transpose', [builder.addConvolution(value, [2, channels, 1, 1])], {
      perm: [0, 2, 3, 1],
    });
    return builder.addNode('GridSample', [other.value, grid], { padding_mode: 'border' });
  },
];

const MAX_ELEMENT_COUNT = 3000;
const MAX_CHANNEL_COUNT = 16;

const stepArbitrary = fc.record({
  kind: fc.nat(STEPS.length - 1),
  inputAge: fc.nat(1),
  otherAge: fc.nat(5),
  variant: fc.nat(5),
});
const recipeArbitrary = fc.noBias(
  fc.record({
    height: fc.integer({ min: 1, max: 9 }),
    width: fc.integer({ min: 1, max: 11 }),
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
  }),
);
type Recipe = typeof recipeArbitrary extends fc.Arbitrary<infer Result> ? Result : never;

function buildGraph(recipe: Recipe): Graph {
  const builder = new TestGraphBuilder();
  const describePlanes = (value: Value): Planes => {
    const [, channels, height, width] = inferTypes(builder.build('probe', { value })).outputs[0]!.shape;
    return { value, channels: channels!, height: height!, width: width! };
  };
  // Newest first.
  const history = [3, 2].map((channels) =>
    describePlanes(builder.addFloatInput(1, channels, recipe.height, recipe.width)),
  );
  for (const { kind, inputAge, otherAge, variant } of recipe.steps) {
    const input = history[inputAge]!;
    const { value, height, width } = history[otherAge % history.length]!;
    const addRepeat = (planes: Value, axis: number, from: number, to: number) =>
      from === to
        ? planes
        : builder.addNode(
            'Gather',
            [planes, builder.addIntegers(createRange(to).map((index) => index % from))],
            { axis },
          );
    const other = describePlanes(addRepeat(addRepeat(value, 2, height, input.height), 3, width, input.width));
    const result = describePlanes(STEPS[kind]!(builder, input, other, variant));
    const isSmall =
      result.channels <= MAX_CHANNEL_COUNT &&
      countElements([result.channels, result.height, result.width]) <= MAX_ELEMENT_COUNT;
    if (isSmall) history.unshift(result);
  }
  return builder.build('random', { last: history[0]!.value, previous: history[1]!.value });
}

test('random graphs give the same result fused as in onnxruntime', async () => {
  const { session } = await createDeviceSession(await requestTestAdapter());
  const property = fc.asyncProperty(recipeArbitrary, async (recipe) => {
    expect(await measureGpuError(buildGraph(recipe), session)).toBeLessThan(1e-4);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
