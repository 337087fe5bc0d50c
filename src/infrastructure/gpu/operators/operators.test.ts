import { expect, test } from 'vitest';
import { createTestSession } from '../../../../test/support/compute';
import {
  buildTestGraph,
  measureGpuError,
  type DefineGraph,
  type TestGraphBuilder,
} from '../../../../test/support/graph-comparison';
import type { Attributes } from '../../../domain/graph/graph';

const TOLERANCE = 2e-5;

const addImage = (builder: TestGraphBuilder, channelCount = 2) =>
  builder.addFloatInput(1, channelCount, 7, 9);

function defineNode(operator: string, parameters: number[][] = [], attributes: Attributes = {}): DefineGraph {
  return (builder) =>
    builder.addNode(
      operator,
      [addImage(builder), ...parameters.map((list) => builder.addIntegers(list))],
      attributes,
    );
}

function defineResize(height: number, width: number, attributes: Attributes): DefineGraph {
  return (builder) =>
    builder.addNode(
      'Resize',
      [addImage(builder), '', '', builder.addIntegers([1, 2, height, width])],
      attributes,
    );
}

function defineGridSample(attributes: Attributes): DefineGraph {
  return (builder) => {
    const grid = builder.addNode('Mul', [builder.addFloatInput(1, 5, 11, 2), 1.5]);
    return builder.addNode('GridSample', [addImage(builder), grid], {
      padding_mode: 'border',
      ...attributes,
    });
  };
}

function defineConvolution(
  weightShape: [number, number, number, number],
  attributes: Attributes = {},
): DefineGraph {
  return (builder) =>
    builder.addConvolution(
      addImage(builder, weightShape[1] * Number(attributes.group ?? 1)),
      weightShape,
      attributes,
    );
}

const CASES: Record<string, DefineGraph> = {
  'unary operators': (builder) => {
    const input = builder.addNode('Mul', [addImage(builder, 1), 3]);
    const operators = [
      'Relu',
      'LeakyRelu',
      'Sigmoid',
      'Tanh',
      'Exp',
      'Abs',
      'Neg',
      'Reciprocal',
      'Floor',
      'Round',
    ];
    return operators.map((operator) => builder.addNode(operator, [input]));
  },
  'saturated Sigmoid and Tanh': (builder) => {
    const input = builder.addNode('Mul', [addImage(builder, 1), 1000]);
    return ['Sigmoid', 'Tanh'].map((operator) => builder.addNode(operator, [input]));
  },
  'Log, Sqrt and Pow of positive values': (builder) => {
    const input = builder.addNode('Add', [addImage(builder, 1), 1.01]);
    return [
      builder.addNode('Log', [input]),
      builder.addNode('Sqrt', [input]),
      builder.addNode('Pow', [input, 2.4]),
    ];
  },
  'Pow of negative and zero bases': (builder) => {
    const input = builder.addNode('Round', [builder.addNode('Mul', [addImage(builder, 1), 3])]);
    return [0, 2, 3].map((exponent) => builder.addNode('Pow', [input, exponent]));
  },
  'binary operators with broadcasting': (builder) => {
    const inputs = [builder.addFloatInput(1, 3, 1, 9), builder.addFloatInput(7, 1)];
    return ['Add', 'Sub', 'Mul', 'Div', 'Min', 'Max'].map((operator) => builder.addNode(operator, inputs));
  },
  PRelu: (builder) => builder.addNode('PRelu', [addImage(builder, 5), builder.addRandomFloats([5, 1, 1], 2)]),
  'Clip with an omitted bound': (builder) => builder.addNode('Clip', [addImage(builder), '', 0.5]),
  'Less, Greater and Where': (builder) =>
    ['Less', 'Greater'].map((operator) =>
      builder.addNode('Where', [
        builder.addNode(operator, [addImage(builder, 1), 0.2]),
        addImage(builder),
        -3,
      ]),
    ),
  'Cast from uint8 and uint16': (builder) =>
    (['uint8', 'uint16'] as const).map((type) =>
      builder.addCast(builder.addInput(type, type, [1, 1, 3, 7]), 'float32'),
    ),
  ...Object.fromEntries(
    [7, 8].map((width): [string, DefineGraph] => [
      `Cast to integers in rows of ${width}`,
      (builder) => {
        const input = builder.addNode('Abs', [
          builder.addNode('Mul', [builder.addFloatInput(1, 2, 3, width), 255]),
        ]);
        return (['uint8', 'uint16', 'int32'] as const).map((type) => builder.addCast(input, type));
      },
    ]),
  ),
  'Concat along each axis': (builder) =>
    [1, 2, -1].map((axis) => builder.addNode('Concat', [addImage(builder), addImage(builder)], { axis })),
  'Slice with steps': defineNode('Slice', [
    [1, -8],
    [1000, -1],
    [2, 3],
    [2, 3],
  ]),
  'Slice with a negative step': defineNode('Slice', [[-1], [-1000], [3], [-2]]),
  'Slice far from the origin': (builder) => builder.addSlice(builder.addFloatInput(3, 50), 1, 31, 44),
  'edge Pad': defineNode('Pad', [[0, 0, 2, 20, 0, 0, 1, 3]], { mode: 'edge' }),
  'constant Pad of chosen axes': (builder) =>
    builder.addNode('Pad', [
      addImage(builder),
      builder.addIntegers([1, 2, 0, 1]),
      0.25,
      builder.addIntegers([1, 3]),
    ]),
  Transpose: defineNode('Transpose', [], { perm: [0, 2, 3, 1] }),
  Reshape: defineNode('Reshape', [[0, 3, -1, 1, 6]]),
  Expand: (builder) =>
    builder.addNode('Expand', [builder.addFloatInput(7, 1), builder.addIntegers([1, 2, 1, 5])]),
  'Gather by constant indices': (builder) =>
    [1, 3].map((axis) =>
      builder.addNode('Gather', [addImage(builder, 3), builder.addIntegers([2, 0, -1, 1], [2, 2])], { axis }),
    ),
  'Gather by input indices': (builder) =>
    builder.addNode('Gather', [addImage(builder), builder.addInput('rows', 'int32', [11])], { axis: 2 }),
  DepthToSpace: (builder) =>
    ['DCR', 'CRD'].map((mode) =>
      builder.addNode('DepthToSpace', [addImage(builder, 18)], { blocksize: 3, mode }),
    ),
  SpaceToDepth: (builder) =>
    builder.addNode('SpaceToDepth', [builder.addFloatInput(1, 3, 6, 10)], { blocksize: 2 }),
  'AveragePool that excludes padding': defineNode('AveragePool', [], {
    kernel_shape: [3, 3],
    pads: [1, 1, 1, 1],
  }),
  'AveragePool that includes padding': defineNode('AveragePool', [], {
    kernel_shape: [3, 2],
    pads: [1, 1, 1, 0],
    count_include_pad: 1,
  }),
  'AveragePool in ceil mode': defineNode('AveragePool', [], {
    kernel_shape: [2, 2],
    strides: [2, 2],
    ceil_mode: 1,
  }),
  'AveragePool with a large window': defineNode('AveragePool', [], { kernel_shape: [6, 6] }),
  MaxPool: defineNode('MaxPool', [], { kernel_shape: [3, 3], strides: [2, 1], pads: [1, 1, 1, 1] }),
  'nearest Resize': defineResize(21, 5, { mode: 'nearest' }),
  'asymmetric nearest Resize': defineResize(14, 20, {
    coordinate_transformation_mode: 'asymmetric',
    nearest_mode: 'floor',
  }),
  'linear Resize': defineResize(4, 20, { mode: 'linear' }),
  'cubic Resize': defineResize(14, 13, { mode: 'cubic', cubic_coeff_a: -0.5 }),
  'Resize by scales': (builder) =>
    builder.addNode('Resize', [addImage(builder), '', builder.addFloats([1, 1, 1.5, 2])], { mode: 'linear' }),
  'nearest GridSample': defineGridSample({ mode: 'nearest' }),
  'bilinear GridSample': defineGridSample({ mode: 'bilinear' }),
  'bicubic GridSample': defineGridSample({ mode: 'bicubic' }),
  'GridSample with aligned corners': defineGridSample({ align_corners: 1 }),
  'Softmax over channels': defineNode('Softmax', [], { axis: 1 }),
  'Softmax over columns': defineNode('Softmax'),
  'ReduceSum over channels without keepdims': defineNode('ReduceSum', [[1]], { keepdims: 0 }),
  'ReduceMean to a scalar': defineNode('ReduceMean', [], { keepdims: 0 }),
  'whole-frame reductions': (builder) => {
    const inputs = [
      builder.addNode('Add', [builder.addFloatInput(1, 2, 67, 131), 2]),
      builder.addIntegers([2, 3]),
    ];
    return ['ReduceMean', 'ReduceSum', 'ReduceMin', 'ReduceMax'].map((operator) =>
      builder.addNode(operator, inputs),
    );
  },
  'unrolled Conv': defineConvolution([6, 3, 3, 3]),
  'unrolled Conv with stride, dilation and uneven pads': defineConvolution([5, 2, 2, 3], {
    strides: [2, 1],
    dilations: [1, 2],
    pads: [0, 3, 1, 1],
  }),
  'looped Conv': defineConvolution([18, 17, 3, 3]),
  'looped Conv with stride, dilation and uneven pads': defineConvolution([9, 26, 4, 3], {
    strides: [2, 1],
    dilations: [1, 2],
    pads: [0, 3, 1, 1],
  }),
  'looped 1×1 Conv': defineConvolution([24, 101, 1, 1]),
  'looped Conv with PRelu and a residual': (builder) => {
    const input = addImage(builder, 24);
    const activation = builder.addNode('PRelu', [
      builder.addConvolution(input, [24, 24, 3, 3]),
      builder.addRandomFloats([24, 1, 1]),
    ]);
    return builder.addNode('Add', [activation, input]);
  },
  'Gather of rows between two Transposes': (builder) => {
    const addTranspose = (value: string) => builder.addNode('Transpose', [value], { perm: [0, 1, 3, 2] });
    const rows = builder.addNode(
      'Gather',
      [addTranspose(addImage(builder)), builder.addIntegers([8, 0, 3])],
      { axis: 2 },
    );
    return addTranspose(builder.addNode('Mul', [rows, builder.addRandomFloats([1, 1, 3, 1])]));
  },
  'depthwise Conv': defineConvolution([3, 1, 1, 5], { group: 3 }),
  'grouped Conv': defineConvolution([6, 2, 3, 3], { group: 2 }),
};

test.each(Object.entries(CASES))('%s: matches onnxruntime', async (_, defineGraph) => {
  expect(await measureGpuError(buildTestGraph(defineGraph))).toBeLessThan(TOLERANCE);
});

test('Split: matches onnxruntime', async () => {
  const outputs = ['first', 'second', 'third'];
  const graph = {
    name: 'split',
    inputs: [{ name: 'input', type: 'float32' as const, shape: [1, 5, 3, 7] }],
    outputs,
    constants: [],
    nodes: [{ operator: 'Split', inputs: ['input'], outputs, attributes: { axis: 1, num_outputs: 3 } }],
  };
  expect(await measureGpuError(graph)).toBe(0);
});

test('rejects an unsupported attribute value by name', async () => {
  const session = await createTestSession('gpu');
  const graph = buildTestGraph(defineGridSample({ padding_mode: 'reflection' }));
  await expect(session.compile(graph)).rejects.toThrow('padding_mode=reflection is not supported');
});
