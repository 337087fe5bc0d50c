import type { Size } from '../../domain/geometry';
import type { ComputeSession, Tensor } from '../../domain/ports/compute';
import { releasePicture, type FrameStage, type StageContext } from '../pipeline/stage';
import { StripGraphBuilder } from '../tiling/strip-graph-builder';
import { joinStrips } from '../tiling/strips';
import { planPictureResize } from './picture-resize';
import { addResizedStrip, planResizeStrips, type PlaneResize } from './plane-graph';

/** Resizes frames as an `Upscaler` does, but leaves them on the back end for another stage. */
export async function createUpscaleStage(context: StageContext, outputSize: Size): Promise<FrameStage> {
  const resize = await planPictureResize(context, outputSize);
  const [resizeLuma, resizeChroma] = await Promise.all([
    createPlaneResizer(context.session, resize.luma),
    createPlaneResizer(context.session, resize.chroma),
  ]);

  return async function* upscaleFrames(frames) {
    for await (const frame of frames) {
      const luma = resizeLuma({ plane: frame.luma });
      const chroma = resizeChroma({ plane: frame.chroma, guide: frame.luma });
      releasePicture(frame);
      yield { ...frame, luma, chroma };
    }
  };
}

async function createPlaneResizer(session: ComputeSession, resize: PlaneResize) {
  const plan = planResizeStrips(session, resize);
  const builder = new StripGraphBuilder();
  const runStrip = await builder.compile(session, 'upscale-strip', {
    strip: addResizedStrip(builder, resize, plan),
  });

  return (inputs: Record<string, Tensor>): Tensor => {
    const strips = plan.startRows.map((_, stripIndex) => runStrip(inputs, stripIndex).strip);
    return joinStrips(session, plan, strips);
  };
}
