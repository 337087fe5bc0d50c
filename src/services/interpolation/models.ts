import type { Model } from '../../domain/graph/graph';
import type { ModelLoader } from '../../domain/ports/compute';

/** The parts that training/interpolation/export.py writes. */
const MODEL_NAMES = [
  'motion',
  'motion-small',
  'trajectory',
  'blend',
  'align',
  'decode',
  'luma',
  'chroma',
  'detail',
] as const;

export type InterpolationModels = Record<(typeof MODEL_NAMES)[number], Model>;

/** Channel counts of the tensors that pass from one model to the next. */
export const CHANNELS = { image: 3, flow: 2, state: 12, trajectories: 28, fields: 16 } as const;

export async function loadInterpolationModels(loadModel: ModelLoader): Promise<InterpolationModels> {
  const entries = MODEL_NAMES.map(async (name) => [name, await loadModel(`interpolate-${name}`)]);
  return Object.fromEntries(await Promise.all(entries));
}
