import { getChromaSize, type FrameTiming } from '../../src/domain/frame';
import { countPixels, type Size } from '../../src/domain/geometry';
import type { Accuracy } from '../../src/domain/job';
import type { ComputeSession } from '../../src/domain/ports/compute';
import { createInterpolationStage } from '../../src/services/interpolation/interpolation-stage';
import { releasePicture, type TensorPicture } from '../../src/services/pipeline/stage';
import { createTestSession, downloadFloats, loadTestModel } from './compute';
import { renderPlane, type Pattern, type Plane } from './moving-scenes';

export const CLIP_SIZE: Size = { width: 160, height: 96 };

export interface ClipOptions {
  session?: ComputeSession;
  size?: Size;
  accuracy?: Accuracy;
  sourceFps?: number;
  targetFps?: 60 | 120;
  /** Each frame's timestamp, in source frame intervals. Evenly spaced by default. */
  times?: number[];
}

export interface HostPicture {
  luma: Plane;
  /** The first chroma plane. */
  blue: Plane;
}

/** Runs the interpolation stage on one frame for each pattern. */
export async function interpolateClip(
  patterns: Pattern[],
  options: ClipOptions = {},
): Promise<(HostPicture & FrameTiming)[]> {
  const { size = CLIP_SIZE, accuracy = 'normal', sourceFps = 30, targetFps = 60, times } = options;
  const session = options.session ?? (await createTestSession('cpu'));
  const stage = await createInterpolationStage(
    { session, loadModel: loadTestModel, size, accuracy },
    { targetFps },
  );

  async function* uploadFrames() {
    for (const [index, pattern] of patterns.entries()) {
      const timestampUs = Math.round(((times?.[index] ?? index) * 1e6) / sourceFps);
      yield {
        ...uploadPattern(session, pattern, size),
        timestampUs,
        durationUs: Math.round(1e6 / sourceFps),
      };
    }
  }

  const frames = [];
  for await (const { timestampUs, durationUs, ...picture } of stage(uploadFrames())) {
    frames.push({ ...(await downloadPicture(session, picture, size)), timestampUs, durationUs });
    releasePicture(picture);
  }
  return frames;
}

/** The chroma that accompanies a luma pattern, so that colour moves with it. */
export function toChromaPattern(pattern: Pattern): Pattern {
  return (x, y) => 0.65 - 0.4 * pattern(2 * x + 0.5, 2 * y + 0.5);
}

export function uploadPattern(session: ComputeSession, pattern: Pattern, size: Size): TensorPicture {
  const { data, width, height } = renderPlane(toChromaPattern(pattern), getChromaSize(size));
  const chroma = Float32Array.from([...data, ...data.map((value) => 1 - value)]);
  return {
    luma: session.upload(renderPlane(pattern, size).data, 'float32', [1, 1, size.height, size.width]),
    chroma: session.upload(chroma, 'float32', [1, 2, height, width]),
  };
}

export async function downloadPicture(
  session: ComputeSession,
  picture: TensorPicture,
  size: Size,
): Promise<HostPicture> {
  const chromaSize = getChromaSize(size);
  const chroma = await downloadFloats(session, picture.chroma);
  return {
    luma: { ...size, data: await downloadFloats(session, picture.luma) },
    blue: { ...chromaSize, data: chroma.subarray(0, countPixels(chromaSize)) },
  };
}
