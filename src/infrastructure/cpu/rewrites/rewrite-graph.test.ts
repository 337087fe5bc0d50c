import { expect, test } from 'vitest';
import { buildTestGraph, measureGpuError, type DefineGraph } from '../../../../test/support/graph-comparison';
import type { Attributes } from '../../../domain/graph/graph';
import { inferTypes } from '../../onnx/infer-types';
import { rewriteGraph } from './rewrite-graph';

function defineConvolution(attributes: Attributes): DefineGraph {
  return (builder) => builder.addConvolution(builder.addFloatInput(1, 8, 35, 31), [3, 8, 3, 3], attributes);
}

function defineLinearResize(height: number, width: number): DefineGraph {
  return (builder) =>
    builder.addNode(
      'Resize',
      [builder.addFloatInput(1, 2, 9, 7), '', '', builder.addIntegers([1, 2, height, width])],
      { mode: 'linear' },
    );
}

const CASES: Record<string, DefineGraph> = {
  'padded Conv': defineConvolution({}),
  'unpadded Conv': defineConvolution({ pads: [0, 0, 0, 0] }),
  'dilated Conv with a column stride': defineConvolution({
    dilations: [3, 2],
    strides: [1, 2],
    pads: [3, 0, 1, 2],
  }),
  'DCR DepthToSpace': (builder) =>
    builder.addNode('DepthToSpace', [builder.addFloatInput(1, 12, 3, 5)], { blocksize: 2 }),
  'CRD DepthToSpace': (builder) =>
    builder.addNode('DepthToSpace', [builder.addFloatInput(1, 12, 3, 5)], { blocksize: 2, mode: 'CRD' }),
  'linear Resize': defineLinearResize(120, 180),
  'linear Resize to prime sizes': defineLinearResize(131, 127),
  'linear Resize of the width alone': defineLinearResize(9, 1920),
  'ReduceSum over channels': (builder) =>
    builder.addNode('ReduceSum', [builder.addFloatInput(1, 3, 5, 7), builder.addIntegers([1])]),
  Relu: (builder) => builder.addNode('Relu', [builder.addFloatInput(3, 7)]),
  LeakyRelu: (builder) => builder.addNode('LeakyRelu', [builder.addFloatInput(3, 7)], { alpha: 0.1 }),
  Clip: (builder) => builder.addNode('Clip', [builder.addFloatInput(3, 7), -0.2, 0.4]),
};

// The GPU back end computes the original operator.
test.each(Object.entries(CASES))(
  'replaces %s with operators that give the same result',
  async (_, defineGraph) => {
    const graph = buildTestGraph(defineGraph);
    expect(rewriteGraph(graph, inferTypes(graph)).nodes).not.toEqual(graph.nodes);
    expect(await measureGpuError(graph)).toBeLessThan(2e-5);
  },
);
