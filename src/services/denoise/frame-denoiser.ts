import { getChromaSize } from '../../domain/frame';
import type { Tensor } from '../../domain/ports/compute';
import type { StageContext, TensorPicture } from '../pipeline/stage';
import { readModelInteger } from '../tiling/model-metadata';
import { StripGraphBuilder } from '../tiling/strip-graph-builder';
import { joinStrips, planStrips, subsampleStrips, type TilingOptions } from '../tiling/strips';
import { addDenoisedStrip } from './denoise-graph';
import { FLOW_CELL_SIZE } from './motion-estimator';

export interface FrameDenoiser {
  neighborCount: number;
  /** Enqueues the work. The caller keeps its references to the arguments and owns the result. */
  denoise(current: TensorPicture, neighbors: { picture: TensorPicture; flow: Tensor }[]): TensorPicture;
}

export async function createFrameDenoiser(
  { session, loadModel, size, accuracy }: StageContext,
  tiling?: TilingOptions,
): Promise<FrameDenoiser> {
  const model = await loadModel(`denoise-${accuracy}`);
  // The network runs at chroma resolution, and the plan counts luma rows.
  const networkSamplesPerRow = readModelInteger(model, 'channel_count') * getChromaSize(size).width;
  const constraints = {
    rowCount: size.height,
    alignment: 2 * FLOW_CELL_SIZE,
    overlap: 2 * readModelInteger(model, 'radius'),
    bytesPerRow: (Float32Array.BYTES_PER_ELEMENT * networkSamplesPerRow) / 2,
  };
  const plan = planStrips(session, constraints, tiling);
  const chromaPlan = subsampleStrips(plan, 2);
  const builder = new StripGraphBuilder();
  const runStrip = await builder.compile(
    session,
    'denoise-strip',
    addDenoisedStrip(builder, model, size, chromaPlan),
  );

  return {
    neighborCount: readModelInteger(model, 'neighbor_count'),
    denoise(current, neighbors) {
      const planes: Record<string, Tensor> = {
        'current.luma': current.luma,
        'current.chroma': current.chroma,
      };
      neighbors.forEach(({ picture, flow }, index) => {
        planes[`neighbor${index}.luma`] = picture.luma;
        planes[`neighbor${index}.chroma`] = picture.chroma;
        planes[`neighbor${index}.flow`] = flow;
      });
      const strips = plan.startRows.map((_, stripIndex) => runStrip(planes, stripIndex));
      const lumaStrips = strips.map(({ luma }) => luma);
      const chromaStrips = strips.map(({ chroma }) => chroma);
      return {
        luma: joinStrips(session, plan, lumaStrips),
        chroma: joinStrips(session, chromaPlan, chromaStrips),
      };
    },
  };
}
