import {
  getBytesPerSample,
  getChromaSize,
  getPlaneSizes,
  PIXEL_FORMATS,
  type FrameBuffer,
} from '../../domain/frame';
import type { Size } from '../../domain/geometry';
import type { Graph } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import type { ComputeSession, Program } from '../../domain/ports/compute';
import type { TensorPicture } from '../pipeline/stage';
import { addDeinterlace, addPlainResize } from './plane-filters';
import { getCodeScale, getSampleType } from './sample-format';

export interface UploadOptions {
  /** Frames of any other size, as after a size change mid-stream, are resized to this. */
  size: Size;
  interlaced: boolean;
}

/** Converts a frame of any pixel format and stride to a 4:2:0 float picture on the back end. */
export type FrameUploader = (frame: FrameBuffer) => Promise<TensorPicture>;

export function createFrameUploader(session: ComputeSession, options: UploadOptions): FrameUploader {
  const programs = new Map<string, Program<keyof TensorPicture>>();

  return async (frame) => {
    const layoutKey = [
      frame.format,
      frame.width,
      frame.height,
      ...frame.planes.map(({ stride }) => stride),
    ].join();
    const program = programs.get(layoutKey) ?? (await session.compile(buildUploadGraph(frame, options)));
    programs.set(layoutKey, program);

    const inputs = listPlanes(frame).map(
      ({ name, bytes, shape }) => [name, session.upload(bytes, getSampleType(frame.format), shape)] as const,
    );
    const picture = program.run(Object.fromEntries(inputs));
    for (const [, tensor] of inputs) tensor.release();
    return picture;
  };
}

/** Each plane as a tensor that is one stride wide, so that no row is copied in JavaScript. */
function listPlanes(frame: FrameBuffer) {
  return getPlaneSizes(frame.format, frame).map(({ width, height }, index) => {
    const layout = frame.planes[index];
    if (!layout) throw new Error(`A ${frame.format} frame has no layout for plane ${index}`);
    return {
      name: `plane${index}`,
      visibleWidth: width,
      shape: [1, 1, height, layout.stride / getBytesPerSample(frame.format)],
      bytes: frame.data.subarray(layout.offset, layout.offset + layout.stride * height),
    };
  });
}

function buildUploadGraph(frame: FrameBuffer, { size, interlaced }: UploadOptions): Graph {
  const builder = new GraphBuilder();
  const { interleaved, paddingBits } = PIXEL_FORMATS[frame.format];
  const [luma, ...chromaPlanes] = listPlanes(frame).map(({ name, shape, visibleWidth }) => {
    const padded = builder.addInput(name, getSampleType(frame.format), shape);
    const codes = builder.addCast(builder.addSlice(padded, 3, 0, visibleWidth), 'float32');
    return builder.addNode('Mul', [codes, 1 / (getCodeScale(frame.format) * 2 ** paddingBits)]);
  }) as [Value, Value, ...Value[]];

  const chromaSize = getChromaSize(frame, frame.format);
  const chroma = interleaved
    ? addDeinterleave(builder, chromaPlanes[0], chromaSize)
    : builder.addNode('Concat', chromaPlanes, { axis: 1 });

  return builder.build('upload-frame', {
    luma: addPlainResize(builder, interlaced ? addDeinterlace(builder, luma, 1) : luma, 1, frame, size),
    chroma: addPlainResize(
      builder,
      interlaced ? addDeinterlace(builder, chroma, 2) : chroma,
      2,
      chromaSize,
      getChromaSize(size),
    ),
  });
}

function addDeinterleave(builder: GraphBuilder, plane: Value, { width, height }: Size): Value {
  return builder.addNode('Transpose', [builder.addReshape(plane, [1, height, width, 2])], {
    perm: [0, 3, 1, 2],
  });
}
