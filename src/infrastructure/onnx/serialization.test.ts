import { expect, test, vi } from 'vitest';
import { GraphBuilder } from '../../domain/graph/graph-builder';
import { decodeModel } from './decode-model';
import { encodeGraph } from './encode-graph';
import { createModelLoader } from './model-loader';

function buildGraph() {
  const builder = new GraphBuilder();
  const cropped = builder.addSlice(builder.addInput('input', 'float32', [1, 1, 4, 4]), -1, -3, 2 ** 40);
  const resized = builder.addNode('Resize', [cropped, '', builder.addFloats([1.5, 2])], {
    mode: 'cubic',
    cubic_coeff_a: -0.5,
    axes: [-2, 3],
    antialias: 0,
  });
  return builder.build('example', { resized });
}

test('decodes the nodes and constants that were encoded', () => {
  const graph = buildGraph();
  expect(decodeModel('example', encodeGraph(graph))).toEqual({ ...graph, inputs: ['input'], metadata: {} });
});

test('the loader reads a model once', async () => {
  const readBytes = vi.fn(async () => encodeGraph(buildGraph()));
  const loadModel = createModelLoader(readBytes);
  await Promise.all([loadModel('example'), loadModel('example')]);
  expect(readBytes).toHaveBeenCalledOnce();
});

test('the loader reads a model again after a failure', async () => {
  const readBytes = vi.fn(async () => encodeGraph(buildGraph())).mockResolvedValueOnce(new Uint8Array(0));
  const loadModel = createModelLoader(readBytes);
  await expect(loadModel('example')).rejects.toMatchObject({ code: 'internal' });
  await expect(loadModel('example')).resolves.toMatchObject({ outputs: ['resized'] });
});
