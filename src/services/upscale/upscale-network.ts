import type { StageContext } from '../pipeline/stage';
import { readModelInteger } from '../tiling/model-metadata';
import type { Enlarger } from './plane-graph';

/** Each model is trained for one scale, and serves the scales nearest to it. */
const MODEL_SCALES = [
  { name: '1.5x', maxScale: 1.75 },
  { name: '2x', maxScale: 2.25 },
  { name: '3x', maxScale: 3.35 },
  { name: '4x', maxScale: Infinity },
];

export async function loadUpscaleNetwork(
  { loadModel, accuracy }: Pick<StageContext, 'loadModel' | 'accuracy'>,
  scale: number,
): Promise<Enlarger> {
  const { name } = MODEL_SCALES.find(({ maxScale }) => scale <= maxScale)!;
  const model = await loadModel(`upscale-${accuracy}-${name}`);
  const factor = readModelInteger(model, 'factor');
  return {
    factor,
    radius: readModelInteger(model, 'radius'),
    channelCount: readModelInteger(model, 'channel_count'),
    addToGraph(builder, luma) {
      const { phases } = builder.addModel(model, { luma }, ['phases']);
      return builder.addNode('DepthToSpace', [phases], { blocksize: factor });
    },
  };
}
