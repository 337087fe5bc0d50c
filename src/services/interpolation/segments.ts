import type { FrameTiming } from '../../domain/frame';
import { CadenceRetimer } from '../../domain/interpolation/cadence';
import { hasContinuousMotion } from '../../domain/interpolation/continuity';
import type { FramePair } from '../../domain/interpolation/frame-pair';
import { RepeatFilter, type MeasuredFrame } from '../../domain/interpolation/repeats';
import type { TimeRange } from '../../domain/video';
import { releasePicture, type TensorFrame } from '../pipeline/stage';
import type { SourcePicture } from './frame-synthesizer';
import type { Motion, MotionAnalyzer } from './motion-analyzer';
import { addNeighbours, readAhead } from './streams';

export interface SourceFrame extends SourcePicture, FrameTiming {
  /** Position in the source, repeats included. */
  index: number;
}

/** The time from one distinct frame to the next. A segment owns `first` and `motion`, but not `second`. */
export interface Segment extends TimeRange {
  first: SourceFrame;
  /** Undefined in the clip's last segment, which ends with the clip. */
  second?: SourceFrame;
  /** Undefined if `first` is shown throughout. */
  motion?: Motion;
}

type DistinctFrame = SourceFrame & MeasuredFrame;

interface Transition {
  first: DistinctFrame;
  second?: DistinctFrame;
  motion?: Motion;
  pair?: FramePair;
}

/**
 * Analyses a clip into consecutive segments. Each of the two read-backs is awaited `lookahead` frames after
 * it was enqueued, so the back end has work in the meantime.
 */
export function readSegments(
  frames: AsyncIterable<TensorFrame>,
  analyzer: MotionAnalyzer,
  lookahead: number,
): AsyncIterable<Segment> {
  const distinctFrames = dropRepeats(readAhead(measureChanges(frames, analyzer), lookahead));
  const transitions = readAhead(estimateMotions(distinctFrames, analyzer), lookahead);
  return classifyTransitions(resolveStatistics(transitions));
}

export function releaseSegment({ first, motion }: Segment): void {
  releaseFrame(first);
  releaseMotion(motion);
}

async function* measureChanges(frames: AsyncIterable<TensorFrame>, analyzer: MotionAnalyzer) {
  let last: SourceFrame | undefined;
  let index = 0;
  for await (const frame of frames) {
    if (last && frame.timestampUs <= last.timestampUs) {
      releasePicture(frame);
      continue;
    }
    const image = analyzer.reducePicture(frame);
    const change = last ? analyzer.measureChange(last.image, image) : Promise.resolve(Infinity);
    last?.image.release();
    last = { ...frame, image: image.retain(), index: index++ };
    yield { frame: last, change };
  }
  last?.image.release();
}

async function* dropRepeats(
  measurements: AsyncIterable<{ frame: SourceFrame; change: Promise<number> }>,
): AsyncIterable<DistinctFrame> {
  const filter = new RepeatFilter<DistinctFrame>();
  for await (const { frame, change } of measurements) {
    const { kept, dropped } = filter.push({ ...frame, change: await change });
    dropped.forEach(releaseFrame);
    yield* kept;
  }
  yield* filter.flush();
}

async function* estimateMotions(
  frames: AsyncIterable<DistinctFrame>,
  analyzer: MotionAnalyzer,
): AsyncIterable<Transition> {
  for await (const { current: first, next: second } of addNeighbours(frames)) {
    yield { first, second, motion: second && analyzer.estimateMotion(first.image, second.image) };
  }
}

async function* resolveStatistics(transitions: AsyncIterable<Transition>): AsyncIterable<Transition> {
  for await (const transition of transitions) yield { ...transition, pair: await describePair(transition) };
}

async function describePair({ first, second, motion }: Transition): Promise<FramePair | undefined> {
  if (!second || !motion) return undefined;
  return {
    ...(await motion.statistics),
    startUs: first.timestampUs,
    endUs: second.timestampUs,
    change: second.change,
    repeatCount: second.index - first.index - 1,
  };
}

async function* classifyTransitions(transitions: AsyncIterable<Transition>): AsyncIterable<Segment> {
  const retimer = new CadenceRetimer();
  for await (const { previous, current, next } of addNeighbours(transitions)) {
    const { first, second, motion, pair } = current;
    if (!pair) {
      yield { first, startUs: first.timestampUs, endUs: first.timestampUs + first.durationUs };
      return;
    }
    const pairs = { previous: previous?.pair, current: pair, next: next?.pair };
    const isContinuous = hasContinuousMotion(pairs);
    if (!isContinuous) releaseMotion(motion);
    yield {
      first,
      second,
      motion: isContinuous ? motion : undefined,
      ...retimer.retimePair(pairs, isContinuous),
    };
  }
}

function releaseFrame(frame: SourceFrame): void {
  releasePicture(frame);
  frame.image.release();
}

function releaseMotion(motion: Motion | undefined): void {
  motion?.flow.release();
  motion?.state.release();
}
