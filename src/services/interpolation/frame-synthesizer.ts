import type { ComputeSession, Tensor } from '../../domain/ports/compute';
import type { TensorPicture } from '../pipeline/stage';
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
    const { height } = layout.frameSize;
    const strips: TensorPicture[] = [];
    for (let row = 0; row < height; row += layout.stripHeight) {
      const startRow = uploadScalars(row);
      strips.push(renderProgram.run({ ...inputs, startRow }));
      startRow.release();
    }
    const joinPlane = (plane: keyof TensorPicture, rowCount: number) =>
      joinStrips(
        session,
        strips.map((strip) => strip[plane]),
        rowCount,
      );
    return { luma: joinPlane('luma', height), chroma: joinPlane('chroma', Math.ceil(height / 2)) };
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

/** Consumes `strips`, the last of which may extend past `rowCount`. */
function joinStrips(session: ComputeSession, strips: Tensor[], rowCount: number): Tensor {
  const stripHeight = strips[0]!.shape[2]!;
  if (stripHeight === rowCount) return strips[0]!;
  const lastStrip = session.sliceRows(strips.at(-1)!, 0, rowCount - stripHeight * (strips.length - 1));
  const plane = session.concatRows([...strips.slice(0, -1), lastStrip]);
  for (const strip of [...strips, lastStrip]) strip.release();
  return plane;
}
