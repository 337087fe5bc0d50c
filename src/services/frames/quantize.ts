import { PIXEL_FORMATS, type EncoderPixelFormat } from '../../domain/frame';
import type { Size } from '../../domain/geometry';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import { getCodeScale, getSampleType } from './sample-format';

/** Rounds float samples of any shape to the integer samples of `format`. */
export function addQuantize(builder: GraphBuilder, samples: Value, format: EncoderPixelFormat): Value {
  const { bitDepth, paddingBits } = PIXEL_FORMATS[format];
  // Cast and Floor truncate, so adding 0.5 first rounds to the nearest code.
  const scaled = builder.addNode('Add', [builder.addNode('Mul', [samples, getCodeScale(format)]), 0.5]);
  let codes = builder.addNode('Clip', [scaled, 0, 2 ** bitDepth - 1]);
  if (paddingBits > 0) codes = builder.addNode('Mul', [builder.addNode('Floor', [codes]), 2 ** paddingBits]);
  return builder.addCast(codes, getSampleType(format));
}

/** Converts float chroma [1, 2, height, width] to the chroma planes of `format`, each [1, 1, height, samples]. */
export function addChromaPlanes(
  builder: GraphBuilder,
  chroma: Value,
  { width, height }: Size,
  format: EncoderPixelFormat,
): Value[] {
  if (!PIXEL_FORMATS[format].interleaved) {
    return [0, 1].map((channel) =>
      addQuantize(builder, builder.addSlice(chroma, 1, channel, channel + 1), format),
    );
  }
  const interleaved = builder.addNode('Transpose', [chroma], { perm: [0, 2, 3, 1] });
  return [addQuantize(builder, builder.addReshape(interleaved, [1, 1, height, width * 2]), format)];
}
