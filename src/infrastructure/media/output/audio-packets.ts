import { EncodedPacket, EncodedPacketSink } from 'mediabunny';
import { clamp } from '../../../domain/geometry';
import type { TimeRange } from '../../../domain/video';
import type { AudioTrack } from '../input/audio-tracks';
import { clipSegments, type Segment } from '../input/timeline';
import { shiftRange, toLookupSeconds, toMicroseconds, toSeconds } from '../time';
import { isPcmCodec } from './containers';

/** Longer than any encoder's priming (HE-AAC's is about 115 ms), so that an untrimmed track keeps all of it. */
const MAX_PRIMING_US = 150_000;

/**
 * The packets of `track` that play during `range`, with their data unchanged and `range.startUs` as time 0.
 * They start with the pre-roll that the decoder needs, at negative times, which the muxer hides with an edit list.
 */
export async function* readAudioPackets(
  track: AudioTrack,
  range: TimeRange,
): AsyncGenerator<EncodedPacket, undefined> {
  const segments = clipSegments(track.segments, range);
  let previous: EncodedPacket | undefined;
  for (const [index, segment] of segments.entries()) {
    const trackEnd = index === segments.length - 1 ? toSeconds(segment.endUs - range.startUs) : Infinity;
    let correction: number | undefined;
    for await (const packet of readSegmentPackets(track, segment, range)) {
      if (correction === undefined) {
        // Two edits can only be joined between packets. Choosing the nearest keeps the errors from adding up.
        const overlap = previous ? previous.timestamp + previous.duration - packet.timestamp : 0;
        if (overlap > packet.duration / 2) continue;
        correction = overlap > -packet.duration ? overlap : 0;
      }
      const timestamp = Math.max(packet.timestamp + correction, previous?.timestamp ?? -Infinity);
      previous = packet.clone({ timestamp, duration: clamp(trackEnd - timestamp, 0, packet.duration) });
      yield previous;
    }
  }
}

async function* readSegmentPackets(
  track: AudioTrack,
  segment: Segment,
  range: TimeRange,
): AsyncGenerator<EncodedPacket> {
  const trackRange = shiftRange(segment, segment.trackOffsetUs);
  const trackTimeOfZero = toSeconds(range.startUs + segment.trackOffsetUs);
  const preRollUs = segment.startUs === range.startUs ? await getPreRollUs(track, range) : 0;
  const readRange = { ...trackRange, startUs: trackRange.startUs - preRollUs };
  for await (const sourcePacket of readPackets(track, readRange)) {
    const packet = isPcmCodec(track.codec) ? trimPcmPacket(sourcePacket, track, trackRange) : sourcePacket;
    if (packet.byteLength > 0) yield packet.clone({ timestamp: packet.timestamp - trackTimeOfZero });
  }
}

async function getPreRollUs({ source, codec }: AudioTrack, range: TimeRange): Promise<number> {
  if (isPcmCodec(codec)) return 0;
  const preRollUs = toMicroseconds((await source.getPreRollDuration()) ?? 0);
  return range.startUs === 0 ? Math.max(preRollUs, MAX_PRIMING_US) : preRollUs;
}

async function* readPackets(
  { source, codec }: AudioTrack,
  { startUs, endUs }: TimeRange,
): AsyncGenerator<EncodedPacket> {
  const sink = new EncodedPacketSink(source);
  let packet = (await sink.getKeyPacket(toLookupSeconds(startUs))) ?? (await sink.getFirstKeyPacket());
  // A Vorbis decoder outputs nothing for its first packet, so that packet must take no time.
  if (packet && codec === 'vorbis') {
    const firstPacket = packet;
    packet = await sink.getNextPacket(firstPacket);
    if (packet) yield firstPacket.clone({ timestamp: packet.timestamp, duration: 0 });
  }
  while (packet && toMicroseconds(packet.timestamp) < endUs) {
    yield packet;
    packet = await sink.getNextPacket(packet);
  }
}

/** A PCM packet can last a second, but it can be cut at any sample. */
function trimPcmPacket(
  packet: EncodedPacket,
  { codec, decoderConfig }: AudioTrack,
  range: TimeRange,
): EncodedPacket {
  const { sampleRate, numberOfChannels } = decoderConfig;
  // Codec names hold their sample size ("pcm-s24"), except for the 8-bit "ulaw" and "alaw".
  const bytesPerFrame = (Number(/\d+/.exec(codec)?.[0] ?? 8) / 8) * numberOfChannels;
  const toFrameIndex = (timeUs: number) =>
    Math.max(0, Math.round((toSeconds(timeUs) - packet.timestamp) * sampleRate));
  const startIndex = toFrameIndex(range.startUs);
  const data = packet.data.subarray(startIndex * bytesPerFrame, toFrameIndex(range.endUs) * bytesPerFrame);
  const timestamp = packet.timestamp + startIndex / sampleRate;
  return new EncodedPacket(data, 'key', timestamp, data.length / bytesPerFrame / sampleRate);
}
