import { AppError } from '../../../domain/errors';
import type { TimeRange } from '../../../domain/video';
import { intersectRanges, shiftRange } from '../time';
import type { Edit } from '../track-header';

/** A range of the presentation timeline during which a track plays without a cut. */
export interface Segment extends TimeRange {
  /** Added to a presentation time, gives the timestamp of the track's packets. */
  trackOffsetUs: number;
}

const UNEDITED: Edit[] = [{ durationUs: Infinity, mediaTimeUs: 0, rate: 1 }];

/**
 * Applies an edit list to a track whose packets cover `span`. mediabunny shifts timestamps so that the first
 * edit starts in the right position, but it ignores where that edit ends and all later edits.
 */
export function listSegments(span: TimeRange, edits: Edit[] = []): Segment[] {
  const segments: Segment[] = [];
  let startUs = 0;
  let demuxerShiftUs: number | undefined;
  const hasMediaEdit = edits.some(({ mediaTimeUs }) => mediaTimeUs !== null);
  for (const { durationUs, mediaTimeUs, rate } of hasMediaEdit ? edits : UNEDITED) {
    if (mediaTimeUs !== null) {
      if (rate !== 1)
        throw new AppError('unsupportedCodec', `An edit plays at rate ${rate}, and only 1 is supported`);
      demuxerShiftUs ??= startUs - mediaTimeUs;
      const trackOffsetUs = mediaTimeUs + demuxerShiftUs - startUs;
      const range = intersectRanges(
        { startUs, endUs: startUs + durationUs },
        shiftRange(span, -trackOffsetUs),
      );
      if (range) segments.push({ ...range, trackOffsetUs });
    }
    startUs += durationUs;
  }
  return segments;
}

/** Moves `originUs` of the presentation timeline to 0. */
export function rebaseSegments(segments: Segment[], originUs: number): Segment[] {
  return segments.map((segment) => ({
    ...shiftRange(segment, -originUs),
    trackOffsetUs: segment.trackOffsetUs + originUs,
  }));
}

/** The parts of `segments` that lie within `range`. */
export function clipSegments(segments: Segment[], range: TimeRange): Segment[] {
  return segments.flatMap((segment) => {
    const overlap = intersectRanges(segment, range);
    return overlap ? [{ ...segment, ...overlap }] : [];
  });
}
