import type { Size } from '../../domain/geometry';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import { addResize } from './sampling';

/** A vertical low-pass filter with a zero at the frequency of alternating rows. */
const DEINTERLACE_TAPS = [-1 / 8, 2 / 8, 6 / 8, 2 / 8, -1 / 8];

/** Merges the two fields of a frame, so that the networks have no combs to sharpen. */
export function addDeinterlace(builder: GraphBuilder, planes: Value, channelCount: number): Value {
  const radius = (DEINTERLACE_TAPS.length - 1) / 2;
  const pads = builder.addIntegers([0, 0, radius, 0, 0, 0, radius, 0]);
  const padded = builder.addNode('Pad', [planes, pads], { mode: 'edge' });
  const taps = Array.from({ length: channelCount }, () => DEINTERLACE_TAPS).flat();
  const weights = builder.addFloats(taps, [channelCount, 1, DEINTERLACE_TAPS.length, 1]);
  return builder.addNode('Conv', [padded, weights], { group: channelCount });
}

/** Bilinear resize. A reduction by 2 or more first averages blocks, which limits aliasing. */
export function addPlainResize(
  builder: GraphBuilder,
  planes: Value,
  channelCount: number,
  from: Size,
  to: Size,
): Value {
  if (from.width === to.width && from.height === to.height) return planes;
  const factor = Math.floor(Math.min(from.width / to.width, from.height / to.height));
  const block = [factor, factor];
  const reduced =
    factor >= 2 ? builder.addNode('AveragePool', [planes], { kernel_shape: block, strides: block }) : planes;
  return addResize(builder, reduced, channelCount, to);
}
