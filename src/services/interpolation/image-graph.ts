import { getChromaSize } from '../../domain/frame';
import { scaleSize, type Size } from '../../domain/geometry';
import type { Graph } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import { addEdgePadding, addPlanesInput, addResize } from '../frames/sampling';
import type { InterpolationLayout } from './layout';

const BINOMIAL_KERNEL = [1, 2, 1, 2, 4, 2, 1, 2, 1].map((tap) => tap / 16);

/** Reduces a frame to the YUV 4:4:4 `image` that the networks analyse. */
export function buildImageGraph({ frameSize, imageSize }: InterpolationLayout): Graph {
  const builder = new GraphBuilder();

  /** Resizes by at most 2 a step. Pooling would crop sides that it does not divide, and so shift the flow. */
  function addResizedInput(name: string, channelCount: number, from: Size, to: Size): Value {
    const doubled = scaleSize(to, 2);
    const source =
      from.width > doubled.width && from.height > doubled.height
        ? addResizedInput(name, channelCount, from, doubled)
        : addPlanesInput(builder, name, channelCount, from);
    return addResize(builder, source, channelCount, to);
  }

  const luma = addHalving(
    builder,
    addResizedInput('luma', 1, frameSize, scaleSize(imageSize, 2)),
    1,
    imageSize,
  );
  const chroma = addResizedInput('chroma', 2, getChromaSize(frameSize), imageSize);
  return builder.build('interpolation image', {
    image: builder.addNode('Concat', [luma, chroma], { axis: 1 }),
  });
}

/** Reduces `planes` to `size`, which is about half. Unfiltered, fine lettering aliases and gets wrong motion. */
export function addHalving(builder: GraphBuilder, planes: Value, channelCount: number, size: Size): Value {
  const taps = Array.from({ length: channelCount }, () => BINOMIAL_KERNEL).flat();
  const kernel = builder.addFloats(taps, [channelCount, 1, 3, 3]);
  const blurred = builder.addNode('Conv', [addEdgePadding(builder, planes, 1), kernel], {
    group: channelCount,
  });
  return addResize(builder, blurred, channelCount, size);
}
