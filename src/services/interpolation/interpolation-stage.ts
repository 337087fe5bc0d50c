import { countPixels } from '../../domain/geometry';
import { getRelativeInterval } from '../../domain/interpolation/continuity';
import type { Neighbourhood } from '../../domain/interpolation/frame-pair';
import { OutputSchedule, type ScheduledFrame } from '../../domain/interpolation/schedule';
import type { TargetFps } from '../../domain/job';
import { retainPicture, type FrameStage, type StageContext, type TensorFrame } from '../pipeline/stage';
import {
  createFrameSynthesizer,
  type FrameSynthesizer,
  type OuterFrame,
  type SynthesisWindow,
} from './frame-synthesizer';
import { planLayout } from './layout';
import { loadInterpolationModels } from './models';
import { createMotionAnalyzer } from './motion-analyzer';
import { readSegments, releaseSegment, type Segment } from './segments';
import { addNeighbours } from './streams';

export interface InterpolationOptions {
  targetFps: Exclude<TargetFps, 'original'>;
}

/** Source pixels that each of the two read-ahead queues may hold: three frames at 1080p, none at 4K. */
const LOOKAHEAD_PIXEL_BUDGET = 3 * 1920 * 1080;

/**
 * Resamples a clip to an even `targetFps`. The output starts at the first frame's timestamp and ends, to
 * the nearest output frame, with the last frame's duration.
 */
export async function createInterpolationStage(
  { session, loadModel, size, accuracy }: StageContext,
  { targetFps }: InterpolationOptions,
): Promise<FrameStage> {
  const layout = planLayout(size, accuracy);
  const models = await loadInterpolationModels(loadModel);
  const [analyzer, synthesizer] = await Promise.all([
    createMotionAnalyzer(session, layout, models),
    createFrameSynthesizer(session, layout, models),
  ]);
  const lookahead = Math.min(session.concurrency, Math.floor(LOOKAHEAD_PIXEL_BUDGET / countPixels(size)));

  return async function* interpolateFrames(frames) {
    let schedule: OutputSchedule | undefined;
    for await (const segments of addNeighbours(readSegments(frames, analyzer, lookahead))) {
      const { previous, current, next } = segments;
      schedule ??= new OutputSchedule(current.startUs, targetFps);
      yield* renderSegment(synthesizer, segments, scheduleSegment(schedule, segments));
      if (previous) releaseSegment(previous);
      if (!next) releaseSegment(current);
    }
  };
}

function scheduleSegment(
  schedule: OutputSchedule,
  { current, next }: Neighbourhood<Segment>,
): ScheduledFrame[] {
  if (!next) return schedule.takeRemainder(current.endUs);
  return schedule.takeInterval(current, next.second ? undefined : next.endUs);
}

function* renderSegment(
  synthesizer: FrameSynthesizer,
  segments: Neighbourhood<Segment>,
  frames: ScheduledFrame[],
): Iterable<TensorFrame> {
  const window = frames.some(({ time }) => time > 0) ? createWindow(segments) : undefined;
  const pair = window && synthesizer.preparePair(window);
  for (const { time, ...timing } of frames) {
    const picture = pair && time > 0 ? pair.synthesizeFrame(time) : retainPicture(segments.current.first);
    yield { ...picture, ...timing };
  }
  pair?.release();
}

function createWindow({ previous, current, next }: Neighbourhood<Segment>): SynthesisWindow | undefined {
  const { first, second, motion } = current;
  if (!second || !motion) return undefined;

  function getOuterFrame(neighbour: Segment | undefined, side: 'first' | 'second'): OuterFrame | undefined {
    const picture = neighbour?.[side];
    if (!picture || !neighbour.motion) return undefined;
    const interval = getRelativeInterval(current, neighbour);
    return interval > 0 ? { picture, flow: neighbour.motion.flow, interval } : undefined;
  }

  return {
    first,
    second,
    motion,
    previous: getOuterFrame(previous, 'first'),
    following: getOuterFrame(next, 'second'),
  };
}
