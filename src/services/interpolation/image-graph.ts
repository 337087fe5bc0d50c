import { getChromaSize } from '../../domain/frame';
import type { Size } from '../../domain/geometry';
import type { Graph } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import type { InterpolationLayout } from './layout';
import { addPlanesInput, addResize } from '../frames/sampling';

/** Reduces a frame to the YUV 4:4:4 `image` that the networks analyse. */
export function buildImageGraph({ frameSize, imageSize }: InterpolationLayout): Graph {
  const builder = new GraphBuilder();
  const addReducedInput = (name: string, channelCount: number, size: Size) =>
    addReduction(builder, addPlanesInput(builder, name, channelCount, size), channelCount, size, imageSize);
  const planes = [
    addReducedInput('luma', 1, frameSize),
    addReducedInput('chroma', 2, getChromaSize(frameSize)),
  ];
  return builder.build('interpolation image', { image: builder.addNode('Concat', planes, { axis: 1 }) });
}

/** Resizes by at most 2 a step. Pooling would crop sides that it does not divide, and so shift the flow. */
function addReduction(
  builder: GraphBuilder,
  planes: Value,
  channelCount: number,
  from: Size,
  to: Size,
): Value {
  const doubled = { width: to.width * 2, height: to.height * 2 };
  const needsSteps = from.width > doubled.width && from.height > doubled.height;
  const source = needsSteps ? addReduction(builder, planes, channelCount, from, doubled) : planes;
  return addResize(builder, source, channelCount, to);
}
