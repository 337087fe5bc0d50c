import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import { addChannels, addReduce } from '../frames/sampling';

/**
 * Matching fades in between these changes of mean luma, in 8-bit codes. The motion network tolerates less
 * by itself, and less can also come from what enters the picture.
 */
const MIN_STEP = 10;
const FULL_STEP = 20;

const MIN_CONTRAST = 1 / 255;

/** Gives `image` the brightness and contrast of `reference` after a flash, so that motion is still found. */
export function addExposureMatch(builder: GraphBuilder, image: Value, reference: Value): Value {
  const source = addExposure(builder, image);
  const target = addExposure(builder, reference);
  const gain = builder.addNode('Div', [target.contrast, source.contrast]);
  const matched = builder.addNode('Add', [builder.addNode('Mul', [source.deviations, gain]), target.mean]);

  const step = builder.addNode('Abs', [builder.addNode('Sub', [source.mean, target.mean])]);
  const ramp = builder.addNode('Mul', [
    builder.addNode('Sub', [step, MIN_STEP / 255]),
    255 / (FULL_STEP - MIN_STEP),
  ]);
  const correction = builder.addNode('Mul', [
    builder.addNode('Sub', [matched, source.luma]),
    builder.addNode('Clip', [ramp, 0, 1]),
  ]);
  const luma = builder.addNode('Add', [source.luma, correction]);
  return builder.addNode('Concat', [luma, addChannels(builder, image, 1, 2)], { axis: 1 });
}

function addExposure(builder: GraphBuilder, image: Value) {
  const luma = addChannels(builder, image, 0, 1);
  const mean = addReduce(builder, 'ReduceMean', luma);
  const deviations = builder.addNode('Sub', [luma, mean]);
  const meanDeviation = addReduce(builder, 'ReduceMean', builder.addNode('Abs', [deviations]));
  return { luma, mean, deviations, contrast: builder.addNode('Add', [meanDeviation, MIN_CONTRAST]) };
}
