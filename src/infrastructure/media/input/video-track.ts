import { EncodedPacketSink, type EncodedPacket, type InputVideoTrack } from 'mediabunny';
import { AppError } from '../../../domain/errors';
import type { FrameTiming } from '../../../domain/frame';
import type { StreamConfig, VideoPacket } from '../../../domain/ports/codecs';
import type { TimeRange } from '../../../domain/video';
import { isDecodableLeadingFrame } from '../../bitstream/key-frame';
import { createStreamConverter } from '../../bitstream/stream-converter';
import { toLookupSeconds, toMicroseconds, toSeconds } from '../time';
import type { VideoTrackHeader } from '../track-header';
import { findFirstKeyPacket, findKeyPacket, isKeyPacket } from './key-packets';
import { readVideoFormat, type VideoFormat } from './video-format';

/** A video track's packets and frame times. All times are on the track's own timeline. */
export interface VideoTrack {
  readonly format: VideoFormat;
  /** Describes the packets of `readPackets`. */
  readonly decoderConfig: StreamConfig;
  /** From the first decodable frame to the end of the last. */
  readonly span: TimeRange;
  readonly fps: number;
  /** Frame times in presentation order, from the frame on screen at `startUs`. Reads no frame data. */
  readFrameTimes(startUs: number): AsyncGenerator<FrameTiming, void>;
  /** The packets that the frames in `range` need. Timestamps are unique, and count from `span.startUs`. */
  readPackets(range: TimeRange): AsyncGenerator<VideoPacket>;
}

/** The most frames that can precede a frame in decode order yet follow it on screen, in any supported codec. */
const MAX_REORDER_COUNT = 16;
/** Bounds the probe of containers without an index, whose timestamps can only be read with their data. */
const FPS_SAMPLE_COUNT = 1000;
const DEFAULT_FPS = 30;
/** Matroska muxers that do not know the last frame's duration write 0 or one tick. */
const MAX_PLACEHOLDER_DURATION_US = 1000;
const METADATA_ONLY = { metadataOnly: true };

export async function openVideoTrack(track: InputVideoTrack, header: VideoTrackHeader): Promise<VideoTrack> {
  const sink = new EncodedPacketSink(track);
  const firstKeyPacket = await findFirstKeyPacket(track);
  if (!firstKeyPacket) throw new AppError('unreadable', 'The video track has no key frame');
  const format = await readVideoFormat(track, header, firstKeyPacket.data);
  const converter = createStreamConverter(format.config, firstKeyPacket.data);
  const startUs = await findFirstTimestamp(sink, firstKeyPacket, format.config);
  const fps = await measureFps(readSortedTimestamps(sink, firstKeyPacket, startUs));
  const endUs = await findEndTimestamp(sink, fps);

  const findStartPacket = async (timeUs: number) => (await findKeyPacket(track, timeUs)) ?? firstKeyPacket;

  return {
    format,
    decoderConfig: converter.config,
    span: { startUs, endUs },
    fps,
    async *readFrameTimes(fromUs) {
      let timestampUs: number | undefined;
      for await (const nextUs of readSortedTimestamps(sink, await findStartPacket(fromUs), startUs)) {
        if (nextUs >= endUs) throw createTimestampJumpError(nextUs, endUs);
        if (timestampUs !== undefined && nextUs > fromUs)
          yield { timestampUs, durationUs: nextUs - timestampUs };
        timestampUs = nextUs;
      }
      if (timestampUs !== undefined) yield { timestampUs, durationUs: endUs - timestampUs };
    },
    async *readPackets(range) {
      const keyPacket = await findStartPacket(range.startUs);
      const lastSequenceNumber = await findLastSequenceNumber(sink, range.endUs);
      const recentTimestamps: number[] = [];
      for await (const packet of readDecodablePackets(sink, keyPacket, format.config)) {
        let timestampUs = Math.max(0, getTimestampUs(packet) - startUs);
        while (recentTimestamps.includes(timestampUs)) timestampUs++;
        if (recentTimestamps.push(timestampUs) > MAX_REORDER_COUNT) recentTimestamps.shift();
        const isKeyFrame = await isKeyPacket(track, packet);
        const data = converter.convertPacket({ data: packet.data, isKeyFrame });
        yield { data, isKeyFrame, timestampUs, durationUs: toMicroseconds(packet.duration) };
        if (packet.sequenceNumber >= lastSequenceNumber) return;
      }
    },
  };
}

/** Recordings that were joined byte by byte restart their clock, and an export would lose one of the parts. */
function createTimestampJumpError(fromUs: number, toUs: number): AppError {
  return new AppError('unreadable', `Video timestamps jump back from ${fromUs} to ${toUs} µs`);
}

function getTimestampUs(packet: EncodedPacket): number {
  return toMicroseconds(packet.timestamp);
}

/** Packets in decode order, without those that refer to frames before `keyPacket`. */
async function* readDecodablePackets(
  sink: EncodedPacketSink,
  keyPacket: EncodedPacket,
  { codec, description }: StreamConfig,
): AsyncGenerator<EncodedPacket> {
  for (let packet: EncodedPacket | null = keyPacket; packet; packet = await sink.getNextPacket(packet)) {
    const isDecodable =
      packet.timestamp >= keyPacket.timestamp ||
      isDecodableLeadingFrame(codec, { key: keyPacket.data, leading: packet.data }, description);
    if (isDecodable && packet.byteLength > 0) yield packet;
  }
}

/** Distinct timestamps in ascending order, from `keyPacket` on, leaving out those below `minUs`. */
async function* readSortedTimestamps(
  sink: EncodedPacketSink,
  keyPacket: EncodedPacket,
  minUs: number,
): AsyncGenerator<number> {
  const queue: number[] = [];
  let previousUs = -Infinity;
  let packet: EncodedPacket | null = keyPacket;
  while (true) {
    for (
      ;
      packet && queue.length <= MAX_REORDER_COUNT;
      packet = await sink.getNextPacket(packet, METADATA_ONLY)
    ) {
      if (packet.byteLength > 0) queue.push(getTimestampUs(packet));
    }
    const timestampUs = queue.sort((first, second) => first - second).shift();
    if (timestampUs === undefined) return;
    if (timestampUs < previousUs) throw createTimestampJumpError(previousUs, timestampUs);
    if (timestampUs > previousUs && timestampUs >= minUs) yield timestampUs;
    previousUs = timestampUs;
  }
}

async function findFirstTimestamp(
  sink: EncodedPacketSink,
  keyPacket: EncodedPacket,
  config: StreamConfig,
): Promise<number> {
  let firstUs = getTimestampUs(keyPacket);
  for await (const packet of readDecodablePackets(sink, keyPacket, config)) {
    if (packet.timestamp > keyPacket.timestamp) break;
    firstUs = Math.min(firstUs, getTimestampUs(packet));
  }
  return firstUs;
}

async function findEndTimestamp(sink: EncodedPacketSink, fps: number): Promise<number> {
  const lastPacket = await sink.getPacket(Infinity, METADATA_ONLY);
  if (!lastPacket) throw new AppError('unreadable', 'The last video packet cannot be located');
  const isPlaceholder = toMicroseconds(lastPacket.duration) <= MAX_PLACEHOLDER_DURATION_US;
  return toMicroseconds(lastPacket.timestamp + (isPlaceholder ? 1 / fps : lastPacket.duration));
}

/** The sequence number of the last packet, in decode order, that is shown before `endUs`. */
async function findLastSequenceNumber(sink: EncodedPacketSink, endUs: number): Promise<number> {
  let packet = await sink.getPacket(toLookupSeconds(endUs - 1), METADATA_ONLY);
  let sequenceNumber = packet?.sequenceNumber ?? Infinity;
  for (let laterCount = 0; packet && laterCount <= MAX_REORDER_COUNT;) {
    if (getTimestampUs(packet) < endUs) sequenceNumber = packet.sequenceNumber;
    else laterCount++;
    packet = await sink.getNextPacket(packet, METADATA_ONLY);
  }
  return sequenceNumber;
}

async function measureFps(sortedTimestamps: AsyncIterable<number>): Promise<number> {
  const timestamps: number[] = [];
  for await (const timestampUs of sortedTimestamps) {
    if (timestamps.push(timestampUs) === FPS_SAMPLE_COUNT) break;
  }
  const intervalCount = timestamps.length - 1;
  if (intervalCount < 1) return DEFAULT_FPS;
  // Five digits hide the rounding of timestamps to microseconds, so that 30 fps measures as exactly 30.
  return Number((intervalCount / toSeconds(timestamps[intervalCount]! - timestamps[0]!)).toPrecision(5));
}
