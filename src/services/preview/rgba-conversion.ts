import { getChromaSize, type FrameBuffer } from '../../domain/frame';
import { countPixels, rotateSize, type Orientation, type Size } from '../../domain/geometry';
import type { Graph } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import type { ComputeSession } from '../../domain/ports/compute';
import type { RgbaImage } from '../../domain/ports/files';
import type { VideoInfo } from '../../domain/video';
import { createFrameUploader } from '../frames/frame-uploader';
import { addPlainResize } from '../frames/plane-filters';
import { addQuantize } from '../frames/quantize';
import { addPlanesInput } from '../frames/sampling';
import { releasePicture } from '../pipeline/stage';
import { addDisplayRgb } from './display-color';

export type PictureInfo = Pick<VideoInfo, 'color' | 'interlaced' | 'rotationDeg' | 'mirrored'>;

/** Converts a frame to an upright sRGB image. `size` is the image's size before rotation. */
export async function convertToRgba(
  session: ComputeSession,
  frame: FrameBuffer,
  info: PictureInfo,
  size: Size,
): Promise<RgbaImage> {
  const picture = await createFrameUploader(session, { size, interlaced: info.interlaced })(frame);
  const program = await session.compile<'rgba'>(buildRgbaGraph(size, info));
  const { rgba } = program.run({ ...picture });
  releasePicture(picture);

  const data = new Uint8Array(countPixels(size) * 4);
  await session.download([{ tensor: rgba, destination: data }]);
  rgba.release();
  return { ...rotateSize(size, info.rotationDeg), data };
}

function buildRgbaGraph(size: Size, info: PictureInfo): Graph {
  const builder = new GraphBuilder();
  const chromaSize = getChromaSize(size);
  const luma = addPlanesInput(builder, 'luma', 1, size);
  const chroma = addPlanesInput(builder, 'chroma', 2, chromaSize);
  const yuv = builder.addNode('Concat', [luma, addPlainResize(builder, chroma, 2, chromaSize, size)], {
    axis: 1,
  });
  const rgb = addDisplayRgb(builder, yuv, info.color);
  const opaque = builder.addNode('Pad', [rgb, builder.addIntegers([0, 0, 0, 0, 0, 1, 0, 0]), 1], {
    mode: 'constant',
  });
  return builder.build('preview-rgba', {
    rgba: addUprightPixels(builder, addQuantize(builder, opaque, 'I420'), info),
  });
}

/** Applies the orientation to NCHW planes, and interleaves their channels (NHWC). */
function addUprightPixels(
  builder: GraphBuilder,
  planes: Value,
  { rotationDeg, mirrored }: Orientation,
): Value {
  const isTransposed = rotationDeg % 180 !== 0;
  // Mirroring reverses display columns, which are coded rows when the picture is transposed.
  const reversesRows = (rotationDeg === 90 || rotationDeg === 180) !== (mirrored && isTransposed);
  const reversesColumns = (rotationDeg === 180 || rotationDeg === 270) !== (mirrored && !isTransposed);
  let flipped = planes;
  if (reversesRows) flipped = addReverse(builder, flipped, 2);
  if (reversesColumns) flipped = addReverse(builder, flipped, 3);
  return builder.addNode('Transpose', [flipped], { perm: isTransposed ? [0, 3, 2, 1] : [0, 2, 3, 1] });
}

function addReverse(builder: GraphBuilder, value: Value, axis: number): Value {
  const [start, end, step] = [-1, -(2 ** 31), -1];
  return builder.addNode('Slice', [
    value,
    ...[start, end, axis, step].map((parameter) => builder.addIntegers([parameter])),
  ]);
}
