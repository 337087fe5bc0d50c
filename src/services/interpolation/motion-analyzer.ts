import type { MotionStatistics } from '../../domain/interpolation/frame-pair';
import type { ComputeSession, Tensor } from '../../domain/ports/compute';
import type { TensorPicture } from '../pipeline/stage';
import { buildImageGraph } from './image-graph';
import type { InterpolationLayout } from './layout';
import type { InterpolationModels } from './models';
import { buildMotionGraph } from './motion-graph';
import { buildChangeGraph } from './statistics-graph';

export interface Motion {
  flow: Tensor;
  state: Tensor;
  statistics: Promise<MotionStatistics>;
}

/** Every method enqueues its work before it returns. The caller owns the returned tensors. */
export interface MotionAnalyzer {
  /** Returns the reduced image that the other methods compare. */
  reducePicture(picture: TensorPicture): Tensor;
  measureChange(first: Tensor, second: Tensor): Promise<number>;
  estimateMotion(first: Tensor, second: Tensor): Motion;
}

export async function createMotionAnalyzer(
  session: ComputeSession,
  layout: InterpolationLayout,
  models: InterpolationModels,
): Promise<MotionAnalyzer> {
  const [imageProgram, changeProgram, motionProgram] = await Promise.all([
    session.compile<'image'>(buildImageGraph(layout)),
    session.compile<'change'>(buildChangeGraph(layout)),
    session.compile<'flow' | 'state' | 'statistics'>(buildMotionGraph(layout, models)),
  ]);

  function readValues<Result>(tensor: Tensor, parse: (values: Float32Array) => Result): Promise<Result> {
    const destination = new Float32Array(tensor.shape[1]!);
    const result = session.download([{ tensor, destination }]).then(() => parse(destination));
    tensor.release();
    // The result is awaited some frames later, or never if the job is cancelled first.
    result.catch(() => {});
    return result;
  }

  return {
    reducePicture: ({ luma, chroma }) => imageProgram.run({ luma, chroma }).image,
    measureChange: (first, second) =>
      readValues(changeProgram.run({ first, second }).change, (values) => values[0]!),
    estimateMotion(first, second) {
      const { flow, state, statistics } = motionProgram.run({ first, second });
      return { flow, state, statistics: readValues(statistics, parseStatistics) };
    },
  };
}

function parseStatistics(values: Float32Array): MotionStatistics {
  return { similarity: values[0]!, residual: values[1]!, distance: values[2]! };
}
