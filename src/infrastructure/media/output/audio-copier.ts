import { EncodedAudioPacketSource, type Output } from 'mediabunny';
import type { TimeRange } from '../../../domain/video';
import { toBytes } from '../../bitstream/bytes';
import type { AudioTrack } from '../input/audio-tracks';
import { readAudioPackets } from './audio-packets';

export interface AudioCopier {
  /**
   * Copies packets until one starts after `time` (in seconds), and closes the track after the last. The muxer
   * holds video in memory for as long as an open audio track lags behind it.
   */
  copyPast(time: number): Promise<void>;
}

const OPUS_PRE_SKIP_OFFSET = 10;

/** Adds a track to `output` that receives the part of `track` within `range`. */
export async function addAudioTrack(
  output: Output,
  track: AudioTrack,
  range: TimeRange,
): Promise<AudioCopier> {
  const destination = new EncodedAudioPacketSource(track.codec);
  const isFirstAudioTrack = !output.tracks.some((outputTrack) => outputTrack.isAudioTrack());
  output.addAudioTrack(destination, {
    languageCode: await track.source.getLanguageCode(),
    disposition: { default: isFirstAudioTrack },
  });
  const packets = readAudioPackets(track, range);
  const isTrimmedOpus = track.codec === 'opus' && range.startUs > 0;
  const decoderConfig = isTrimmedOpus ? clearOpusPreSkip(track.decoderConfig) : track.decoderConfig;
  let copiedTime = -Infinity;
  let isClosed = false;
  return {
    async copyPast(time) {
      while (!isClosed && copiedTime <= time) {
        const { value: packet } = await packets.next();
        if (packet) {
          await destination.add(packet, { decoderConfig });
          copiedTime = packet.timestamp;
        } else {
          isClosed = true;
          destination.close();
        }
      }
    },
  };
}

/** A trim has already removed the encoder's priming, which Chromium would otherwise skip on top of the edit. */
function clearOpusPreSkip(config: AudioDecoderConfig): AudioDecoderConfig {
  const header = config.description && toBytes(config.description).slice();
  return { ...config, description: header?.fill(0, OPUS_PRE_SKIP_OFFSET, OPUS_PRE_SKIP_OFFSET + 2) };
}
