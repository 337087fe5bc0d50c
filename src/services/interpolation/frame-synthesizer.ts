import type { ComputeSession, Tensor } from '../../domain/ports/compute';
import type { TensorPicture } from '../pipeline/stage';
import { joinStrips, subsampleStrips } from '../tiling/strips';
import { buildFieldsGraph, buildTrajectoryGraph } from './fields-graph';
import type { InterpolationLayout } from './layout';
import type { InterpolationModels } from './models';
import type { Motion } from './motion-analyzer';
import { buildRenderGraph } from './render-graph';

export interface SourcePicture extends TensorPicture {
  /** From `MotionAnalyzer.reducePicture`. */
  image: Tensor;
}

/** The frame before or after a pair. */
export interface OuterFrame {
  picture: SourcePicture;
  /** Of the pair that joins this frame to the middle pair. */
  flow: Tensor;
  /** Duration of that pair, relative to the middle one. 0 makes the networks ignore this frame. */
  interval: number;
}

export interface SynthesisWindow {
  first: SourcePicture;
  second: SourcePicture;
  motion: Motion;
  /** Undefined at the ends of a shot. */
  previous?: OuterFrame;
  following?: OuterFrame;
}

/** Makes any number of frames within one pair. The window's tensors must stay alive until `release`. */
export interface PairSynthesizer {
  /** `time` is above 0 (the first frame) and below 1 (the second). */
  synthesizeFrame(time: number): TensorPicture;
  release(): void;
}

export interface FrameSynthesizer {
  preparePair(window: SynthesisWindow): PairSynthesizer;
}

export async function createFrameSynthesizer(
  session: ComputeSession,
  layout: InterpolationLayout,
  models: InterpolationModels,
): Promise<FrameSynthesizer> {
  const [trajectoryProgram, fieldsProgram, renderProgram] = await Promise.all([
    session.compile<'trajectories'>(buildTrajectoryGraph(layout, models)),
    session.compile<'fields'>(buildFieldsGraph(layout, models)),
    session.compile<keyof TensorPicture>(buildRenderGraph(layout, models)),
  ]);

  const uploadScalars = (...values: number[]) =>
    session.upload(Float32Array.from(values), 'float32', [1, values.length, 1, 1]);

  function renderPicture(inputs: Record<string, Tensor>): TensorPicture {
    const strips = layout.strips.startRows.map((row) => {
      const startRow = uploadScalars(row);
      const strip = renderProgram.run({ ...inputs, startRow });
      startRow.release();
      return strip;
    });
    const lumaStrips = strips.map(({ luma }) => luma);
    const chromaStrips = strips.map(({ chroma }) => chroma);
    return {
      luma: joinStrips(session, layout.strips, lumaStrips),
      chroma: joinStrips(session, subsampleStrips(layout.strips, 2), chromaStrips),
    };
  }

  function preparePair(window: SynthesisWindow): PairSynthesizer {
    const { first, second } = window;
    const { flow, state } = window.motion;
    const previous = window.previous ?? { picture: first, flow, interval: 0 };
    const following = window.following ?? { picture: second, flow, interval: 0 };
    const intervals = uploadScalars(previous.interval, following.interval);
    const flows = { previousFlow: previous.flow, flow, nextFlow: following.flow };
    const { trajectories } = trajectoryProgram.run({ ...flows, state, intervals });
    const sources = bindPictures({ previous: previous.picture, first, second, following: following.picture });

    return {
      synthesizeFrame(position) {
        const time = uploadScalars(position);
        const { fields } = fieldsProgram.run({ ...sources, trajectories, intervals, time });
        const picture = renderPicture({ ...sources, fields, time });
        fields.release();
        time.release();
        return picture;
      },
      release() {
        trajectories.release();
        intervals.release();
      },
    };
  }

  return { preparePair };
}

/** Names each picture's tensors as the graphs' inputs do. A program reads only those that it declares. */
function bindPictures(pictures: Record<string, SourcePicture>): Record<string, Tensor> {
  const entries = Object.entries(pictures).flatMap(([name, { image, luma, chroma }]) => [
    [name, image],
    [`${name}Luma`, luma],
    [`${name}Chroma`, chroma],
  ]);
  return Object.fromEntries(entries);
}
