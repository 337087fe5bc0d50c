import { EncodedPacket, EncodedPacketSink } from 'mediabunny';
import { clamp } from '../../../domain/geometry';
import type { TimeRange } from '../../../domain/video';
import type { AudioTrack } from '../input/audio-tracks';
import { clipSegments } from '../input/timeline';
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
  const sink = new EncodedPacketSink(track.source);
  const segments = clipSegments(track.segments, range);
  let previous: EncodedPacket | undefined;
  for (const [index, segment] of segments.entries()) {
    const trackRange = shiftRange(segment, segment.trackOffsetUs);
    const shift = toSeconds(segment.trackOffsetUs + range.startUs);
    const preRollUs = segment.startUs === range.startUs ? await getPreRollUs(track, range) : 0;
    const previousEnd = previous ? previous.timestamp + previous.duration : -Infinity;
    for await (const sourcePacket of readPackets(sink, {
      ...trackRange,
      startUs: trackRange.startUs - preRollUs,
    })) {
      const packet = isPcmCodec(track.codec) ? trimPcmPacket(sourcePacket, track, trackRange) : sourcePacket;
      // A cut between two edits can only fall between packets. Taking the nearest keeps errors from adding up.
      if (packet.byteLength === 0 || packet.timestamp - shift + packet.duration / 2 < previousEnd) continue;
      const maxDuration =
        index === segments.length - 1 ? toSeconds(trackRange.endUs) - packet.timestamp : Infinity;
      previous = packet.clone({
        timestamp: Math.max(packet.timestamp - shift, previous?.timestamp ?? -Infinity),
        duration: clamp(maxDuration, 0, packet.duration),
      });
      yield previous;
    }
  }
}

async function getPreRollUs({ source, codec }: AudioTrack, range: TimeRange): Promise<number> {
  if (isPcmCodec(codec)) return 0;
  const preRollUs = toMicroseconds((await source.getPreRollDuration()) ?? 0);
  return range.startUs === 0 ? Math.max(preRollUs, MAX_PRIMING_US) : preRollUs;
}

async function* readPackets(
  sink: EncodedPacketSink,
  { startUs, endUs }: TimeRange,
): AsyncGenerator<EncodedPacket> {
  let packet = (await sink.getKeyPacket(toLookupSeconds(startUs))) ?? (await sink.getFirstKeyPacket());
  for (; packet && toMicroseconds(packet.timestamp) < endUs; packet = await sink.getNextPacket(packet))
    yield packet;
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
