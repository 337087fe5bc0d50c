import { getChromaSize, type PlaneLayout } from '../../domain/frame';
import type { Size } from '../../domain/geometry';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import type { ComputeSession, DownloadRequest, Tensor } from '../../domain/ports/compute';
import { addChromaPlanes, addQuantize } from '../frames/quantize';
import type { StageContext, Upscaler, UpscalerOptions } from '../pipeline/stage';
import { StripGraphBuilder } from '../tiling/strip-graph-builder';
import { planStrips, trimStrip, type TilingOptions } from '../tiling/strips';
import { CHROMA_SITING, createGuidedChromaEnlarger } from './guided-chroma';
import { addResizedStrip, getStripConstraints, type PlaneResize } from './plane-graph';
import { CATMULL_ROM, LANCZOS_3 } from './resampling-filter';
import { loadUpscaleNetwork } from './upscale-network';

const CENTERED = 0.5;

/** Resizes pictures of `context.size` to any output size: luma through a network, chroma guided by luma. */
export async function createUpscaler(
  context: StageContext,
  { outputSize, pixelFormat, ...tiling }: UpscalerOptions & TilingOptions,
): Promise<Upscaler> {
  const { session, size } = context;
  const horizontalStep = getSamplingStep(size.width, outputSize.width);
  const verticalStep = getSamplingStep(size.height, outputSize.height);
  const scale = 1 / Math.min(horizontalStep, verticalStep);

  const lumaResize: PlaneResize = {
    channelCount: 1,
    inputSize: size,
    outputSize,
    horizontal: { step: horizontalStep, siting: CENTERED },
    vertical: { step: verticalStep, siting: CENTERED },
    kernel: LANCZOS_3,
    enlarger: scale > 1 ? await loadUpscaleNetwork(context, scale) : undefined,
  };
  const chromaResize: PlaneResize = {
    channelCount: 2,
    inputSize: getChromaSize(size),
    outputSize: getChromaSize(outputSize),
    horizontal: { step: horizontalStep, siting: CHROMA_SITING.horizontal },
    vertical: { step: verticalStep, siting: CHROMA_SITING.vertical },
    kernel: CATMULL_ROM,
    enlarger: scale > 1 ? createGuidedChromaEnlarger(size) : undefined,
  };
  const [resizeLuma, resizeChroma] = await Promise.all([
    createPlaneResizer(session, lumaResize, tiling, (builder, strip) => [
      addQuantize(builder, strip, pixelFormat),
    ]),
    createPlaneResizer(session, chromaResize, tiling, (builder, strip, stripSize) =>
      addChromaPlanes(builder, strip, stripSize, pixelFormat),
    ),
  ]);

  return {
    upscale({ luma, chroma }, { data, planes }) {
      const requests = [
        ...resizeLuma({ plane: luma }, data, planes.slice(0, 1)),
        ...resizeChroma({ plane: chroma, guide: luma }, data, planes.slice(1)),
      ];
      const downloaded = session.download(requests);
      for (const { tensor } of requests) tensor.release();
      return downloaded;
    },
  };
}

/** Input pixels per output pixel. An odd length that was only rounded down to even is cropped, not resampled. */
function getSamplingStep(inputLength: number, outputLength: number): number {
  return inputLength - 1 === outputLength ? 1 : inputLength / outputLength;
}

/** Enqueues every strip of a plane, and returns where in `data` each result belongs. */
type PlaneResizer = (
  inputs: Record<string, Tensor>,
  data: Uint8Array,
  layouts: PlaneLayout[],
) => DownloadRequest[];

async function createPlaneResizer(
  session: ComputeSession,
  resize: PlaneResize,
  tiling: TilingOptions,
  addEncoderPlanes: (builder: GraphBuilder, strip: Value, stripSize: Size) => Value[],
): Promise<PlaneResizer> {
  // Without an enlarger, a strip is too little work to repay its round trip to a worker.
  const concurrency = resize.enlarger ? session.concurrency : 1;
  const plan = planStrips({ concurrency }, getStripConstraints(resize), tiling);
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
