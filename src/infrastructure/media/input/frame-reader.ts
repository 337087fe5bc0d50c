import { AppError, toAppError } from '../../../domain/errors';
import type { FrameTiming, RawFrame } from '../../../domain/frame';
import { clamp } from '../../../domain/geometry';
import type { VideoCodecs } from '../../../domain/ports/codecs';
import type { TimeRange } from '../../../domain/video';
import { intersectRanges, shiftRange } from '../time';
import type { Clip } from './clip';
import type { Segment } from './timeline';
import type { VideoTrack } from './video-track';

/** A cut further than this from both ends of a frame stays inside it: a screen recording's frame can last seconds. */
const MAX_SNAP_DISTANCE_US = 100_000;
/** A packet may hold no frame of its own (a second field, a hidden reference frame), but a run of them is damage. */
const MAX_CONSECUTIVE_MISSING_FRAMES = 1;

export async function alignRange(clip: Clip, range: TimeRange): Promise<TimeRange> {
  const reachesEnd = range.endUs >= Math.min(clip.durationUs, clip.info.durationMs * 1000);
  const aligned = {
    startUs: range.startUs <= 0 ? 0 : await alignTime(clip, range.startUs),
    endUs: reachesEnd ? clip.durationUs : await alignTime(clip, range.endUs),
  };
  if (containsVideo(clip, aligned)) return aligned;

  const { segment, timeUs } = findNearestVideo(clip, range.startUs);
  const trackFrame = await findFrameRange(clip.video, timeUs + segment.trackOffsetUs);
  const frame = intersectRanges(shiftRange(trackFrame, -segment.trackOffsetUs), segment) ?? segment;
  return { startUs: Math.min(aligned.startUs, frame.startUs), endUs: Math.max(aligned.endUs, frame.endUs) };
}

export async function* readFrames(
  clip: Clip,
  codecs: VideoCodecs,
  range: TimeRange,
): AsyncGenerator<RawFrame> {
  const { timeUs } = findNearestVideo(clip, range.startUs);
  const videoRange = containsVideo(clip, range) ? range : { startUs: timeUs, endUs: timeUs + 1 };
  try {
    for (const segment of clip.videoSegments) {
      const overlap = intersectRanges(segment, videoRange);
      if (overlap) yield* readSegmentFrames(clip.video, codecs, segment, overlap);
    }
  } catch (error) {
    throw toAppError(error, 'decoderFailed');
  }
}

function containsVideo({ videoSegments }: Clip, range: TimeRange): boolean {
  return videoSegments.some((segment) => intersectRanges(segment, range));
}

/** The first instant at or after `timeUs` that shows a frame, or else the last such instant. */
function findNearestVideo({ videoSegments }: Clip, timeUs: number): { segment: Segment; timeUs: number } {
  const segment =
    videoSegments.find(({ endUs }) => timeUs < endUs) ?? videoSegments[videoSegments.length - 1]!;
  return { segment, timeUs: clamp(timeUs, segment.startUs, segment.endUs - 1) };
}

async function alignTime(clip: Clip, timeUs: number): Promise<number> {
  const segment = clip.videoSegments.find(({ startUs, endUs }) => timeUs >= startUs && timeUs < endUs);
  if (!segment) return timeUs;
  const snappedUs = await snapToFrameBoundary(clip.video, timeUs + segment.trackOffsetUs);
  return clamp(snappedUs - segment.trackOffsetUs, segment.startUs, segment.endUs);
}

async function snapToFrameBoundary(video: VideoTrack, trackTimeUs: number): Promise<number> {
  const { startUs, endUs } = await findFrameRange(video, trackTimeUs);
  const nearestUs = trackTimeUs - startUs <= endUs - trackTimeUs ? startUs : endUs;
  return Math.abs(nearestUs - trackTimeUs) <= MAX_SNAP_DISTANCE_US ? nearestUs : trackTimeUs;
}

async function findFrameRange(video: VideoTrack, trackTimeUs: number): Promise<TimeRange> {
  const { value: frame } = await video.readFrameTimes(trackTimeUs).next();
  if (!frame) throw new AppError('unreadable', `The video track has no frame at ${trackTimeUs} µs`);
  return { startUs: frame.timestampUs, endUs: getEndUs(frame) };
}

async function* readSegmentFrames(
  video: VideoTrack,
  codecs: VideoCodecs,
  segment: Segment,
  range: TimeRange,
): AsyncGenerator<RawFrame> {
  const { trackOffsetUs } = segment;
  // Where an edit leaves only a sliver of its first frame, the next frame takes that time.
  const snappedStartUs = await snapToFrameBoundary(video, segment.startUs + trackOffsetUs);
  const firstFrameUs = Math.min(snappedStartUs, segment.endUs + trackOffsetUs - 1);
  const startUs = Math.max(range.startUs + trackOffsetUs, firstFrameUs);
  const endUs = Math.max(range.endUs + trackOffsetUs, startUs + 1);
  for await (const frame of decodeFrames(video, codecs, { startUs, endUs })) {
    const timestampUs =
      frame.timestampUs <= firstFrameUs ? segment.startUs : frame.timestampUs - trackOffsetUs;
    const durationUs = Math.min(getEndUs(frame) - trackOffsetUs, segment.endUs) - timestampUs;
    yield { ...frame, timestampUs, durationUs };
  }
}

/** Decodes the frames in `trackRange`, and checks them against the container's frame times. */
async function* decodeFrames(
  video: VideoTrack,
  codecs: VideoCodecs,
  trackRange: TimeRange,
): AsyncGenerator<RawFrame> {
  const frameTimes = video.readFrameTimes(trackRange.startUs);
  let expected = await readNextTiming();
  let frameCount = 0;

  async function readNextTiming(): Promise<FrameTiming | undefined> {
    const { value: timing } = await frameTimes.next();
    return timing && timing.timestampUs < trackRange.endUs ? timing : undefined;
  }
  async function skipMissingFrames(untilUs: number): Promise<void> {
    for (let missingCount = 1; expected && getEndUs(expected) <= untilUs; missingCount++) {
      if (missingCount > MAX_CONSECUTIVE_MISSING_FRAMES) throw createMissingFrameError(expected.timestampUs);
      expected = await readNextTiming();
    }
  }

  for await (const frame of codecs.decode(video.decoderConfig, video.readPackets(trackRange))) {
    const timestampUs = frame.timestampUs + video.span.startUs;
    await skipMissingFrames(timestampUs);
    if (expected && timestampUs >= expected.timestampUs) {
      yield { ...frame, ...expected };
      frameCount++;
      expected = await readNextTiming();
    }
    if (!expected) break;
  }
  await skipMissingFrames(Infinity);
  if (frameCount === 0) throw createMissingFrameError(trackRange.startUs);
}

function createMissingFrameError(trackTimeUs: number): AppError {
  return new AppError('decoderFailed', `The decoder produced no frame at ${trackTimeUs} µs`);
}

function getEndUs({ timestampUs, durationUs }: FrameTiming): number {
  return timestampUs + durationUs;
}
