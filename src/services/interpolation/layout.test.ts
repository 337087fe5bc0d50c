import { expect, it } from 'vitest';
import { loadTestModel } from '../../../test/support/compute';
import { countPixels, type Size } from '../../domain/geometry';
import { ACCURACIES, type Accuracy } from '../../domain/job';
import { inferTypes } from '../../infrastructure/onnx/infer-types';
import { countElements } from '../../infrastructure/onnx/shapes';
import { buildFieldsGraph, buildTrajectoryGraph } from './fields-graph';
import { buildImageGraph } from './image-graph';
import { listLevelSizes, planLayout } from './layout';
import { loadInterpolationModels } from './models';
import { buildMotionGraph } from './motion-graph';
import { buildRenderGraph } from './render-graph';

/** Every operator that runs for one pair with one new frame. */
async function listNodes(size: Size, accuracy: Accuracy) {
  const layout = planLayout(size, accuracy);
  const models = await loadInterpolationModels(loadTestModel);
  const builders = [
    buildImageGraph,
    buildMotionGraph,
    buildTrajectoryGraph,
    buildFieldsGraph,
    buildRenderGraph,
  ];
  return builders.flatMap((buildGraph) => inferTypes(buildGraph(layout, models)).nodes);
}

it('deepens the pyramid as the picture grows', () => {
  const countLevels = (size: Size) => listLevelSizes(planLayout(size, 'high').imageSize).length;
  expect(countLevels({ width: 480, height: 270 })).toBe(4);
  expect(countLevels({ width: 1920, height: 1080 })).toBe(6);
});

it.each(ACCURACIES)('keeps every tensor of an 8K frame within 128 MiB at %s accuracy', async (accuracy) => {
  const nodes = await listNodes({ width: 7680, height: 4320 }, accuracy);
  const elementCounts = nodes.flatMap(({ outputs }) => outputs.map(({ shape }) => countElements(shape)));
  expect(Math.max(...elementCounts) * Float32Array.BYTES_PER_ELEMENT).toBeLessThanOrEqual(128 * 2 ** 20);
});

it('spends at most 10,500 multiply-adds a pixel on convolutions at high accuracy', async () => {
  const size = { width: 768, height: 432 };
  const convolutions = (await listNodes(size, 'high')).filter(({ operator }) => operator === 'Conv');
  const counts = convolutions.map(
    ({ inputs, outputs }) => countElements(inputs[1]!.shape) * countElements(outputs[0]!.shape.slice(2)),
  );
  expect(counts.reduce((sum, count) => sum + count) / countPixels(size)).toBeLessThanOrEqual(10_500);
});
