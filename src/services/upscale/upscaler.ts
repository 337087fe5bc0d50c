import type { PlaneLayout } from '../../domain/frame';
import type { Size } from '../../domain/geometry';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import type { ComputeSession, DownloadRequest, Tensor } from '../../domain/ports/compute';
import { addChromaPlanes, addQuantize } from '../frames/quantize';
import type { StageContext, Upscaler, UpscalerOptions } from '../pipeline/stage';
import { StripGraphBuilder } from '../tiling/strip-graph-builder';
import { trimStrip, type TilingOptions } from '../tiling/strips';
import { planPictureResize } from './picture-resize';
import { addResizedStrip, planResizeStrips, type PlaneResize } from './plane-graph';

/** Each strip is quantised as it is resized, so no output frame exists as floats. */
export async function createUpscaler(
  context: StageContext,
  { outputSize, pixelFormat, ...tiling }: UpscalerOptions & TilingOptions,
): Promise<Upscaler> {
  const { session } = context;
  const resize = await planPictureResize(context, outputSize);
  const [writeLuma, writeChroma] = await Promise.all([
    createPlaneWriter(session, resize.luma, tiling, (builder, strip) => [
      addQuantize(builder, strip, pixelFormat),
    ]),
    createPlaneWriter(session, resize.chroma, tiling, (builder, strip, stripSize) =>
      addChromaPlanes(builder, strip, stripSize, pixelFormat),
    ),
  ]);

  return {
    upscale({ luma, chroma }, { data, planes }) {
      const requests = [
        ...writeLuma({ plane: luma }, data, planes.slice(0, 1)),
        ...writeChroma({ plane: chroma, guide: luma }, data, planes.slice(1)),
      ];
      const downloaded = session.download(requests);
      for (const { tensor } of requests) tensor.release();
      return downloaded;
    },
  };
}

/** Enqueues every strip of a plane, and returns where in `data` each result belongs. */
type PlaneWriter = (
  inputs: Record<string, Tensor>,
  data: Uint8Array,
  layouts: PlaneLayout[],
) => DownloadRequest[];

async function createPlaneWriter(
  session: ComputeSession,
  resize: PlaneResize,
  tiling: TilingOptions,
  addEncoderPlanes: (builder: GraphBuilder, strip: Value, stripSize: Size) => Value[],
): Promise<PlaneWriter> {
  const plan = planResizeStrips(session, resize, tiling);
  const builder = new StripGraphBuilder();
  const stripSize = { width: resize.outputSize.width, height: plan.stripHeight };
  const encoderPlanes = addEncoderPlanes(builder, addResizedStrip(builder, resize, plan), stripSize);
  const outputs = Object.fromEntries(encoderPlanes.map((value, index) => [`output${index}`, value]));
  const runStrip = await builder.compile(session, 'upscale-strip', outputs);

  return (inputs, data, layouts) =>
    plan.startRows.flatMap((startRow, stripIndex) => {
      const results = runStrip(inputs, stripIndex);
      return layouts.map(({ offset, stride }, index) => {
        const tensor = trimStrip(session, plan, stripIndex, results[`output${index}`]!);
        const start = offset + startRow * stride;
        return { tensor, destination: data.subarray(start, start + tensor.shape[2]! * stride) };
      });
    });
}
