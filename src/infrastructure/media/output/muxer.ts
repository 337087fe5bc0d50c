import {
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  WebMOutputFormat,
  type IsobmffOutputFormatOptions,
  type MetadataTags,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import { AppError } from '../../../domain/errors';
import type { Orientation } from '../../../domain/geometry';
import type { EncoderRequest, StreamConfig, VideoPacket } from '../../../domain/ports/codecs';
import type { FileWriter } from '../../../domain/ports/files';
import type { TimeRange } from '../../../domain/video';
import { toNamedColorSpace } from '../../bitstream/color-names';
import { formatIso6709, type CaptureMetadata } from '../capture-metadata';
import { encodeDolbyVisionRecord } from '../dolby-vision';
import type { AudioTrack } from '../input/audio-tracks';
import { amendMovieBox } from '../mp4/amend-movie';
import type { Box } from '../mp4/boxes';
import { toSeconds } from '../time';
import { addAudioTrack, type AudioCopier } from './audio-copier';
import { CONTAINER_VIDEO_CODECS, type Container } from './containers';

export interface MuxerOptions {
  container: Container;
  encoderRequest: EncoderRequest;
  orientation: Orientation;
  audioTracks: AudioTrack[];
  /** The part of the audio to copy. */
  range: TimeRange;
  metadata: CaptureMetadata;
}

export interface Muxer {
  /** Also copies the audio up to this packet. */
  addVideoPacket(packet: VideoPacket): Promise<void>;
  /** Completes the file, without closing its writer, and returns its size in bytes. */
  finalize(): Promise<number>;
}

/**
 * Ticks per second of an MP4 video track, which mediabunny takes from `frameRate`. Its default cannot express
 * 29.97 fps; this holds every film, PAL and NTSC rate exactly, and is fine enough for variable rates.
 */
const VIDEO_TIMESCALE = 120_000;
/** Track ids count from 1, in the order in which tracks are added. */
const VIDEO_TRACK_ID = 1;

/** Starts a file that is written as packets arrive. `config` describes the video packets. */
export async function startMuxer(
  writer: FileWriter,
  config: StreamConfig,
  options: MuxerOptions,
): Promise<Muxer> {
  const { container, encoderRequest, orientation, metadata } = options;
  let fileSize = 0;
  let movieBox: { data: Uint8Array; position: number } | undefined;

  async function writeChunk({ data, position }: { data: Uint8Array; position: number }): Promise<void> {
    await writer.write(data, position);
    fileSize = Math.max(fileSize, position + data.length);
  }

  const output = new Output({
    format: createOutputFormat(container, (data, position) => (movieBox = { data, position })),
    target: new StreamTarget(new WritableStream<StreamTargetChunk>({ write: writeChunk })),
  });
  const videoSource = createVideoSource(config, container);
  output.addVideoTrack(videoSource, {
    rotation: orientation.rotationDeg,
    flip: orientation.mirrored,
    frameRate: container === 'webm' ? undefined : VIDEO_TIMESCALE,
  });
  const audioCopiers: AudioCopier[] = [];
  const audioSampleEntries = new Map<number, Box>();
  for (const track of options.audioTracks) {
    audioCopiers.push(await addAudioTrack(output, track, options.range));
    if (track.sampleEntry) audioSampleEntries.set(output.tracks.length, track.sampleEntry);
  }
  output.setMetadataTags(toMetadataTags(metadata, container));
  await output.start();

  const decoderConfig = toDecoderConfig(config, container);
  return {
    async addVideoPacket({ data, isKeyFrame, timestampUs, durationUs }) {
      const packet = new EncodedPacket(
        data,
        isKeyFrame ? 'key' : 'delta',
        toSeconds(timestampUs),
        toSeconds(durationUs),
      );
      for (const copier of audioCopiers) await copier.copyPast(packet.timestamp);
      await videoSource.add(packet, { decoderConfig });
    },
    async finalize() {
      videoSource.close();
      for (const copier of audioCopiers) await copier.copyPast(Infinity);
      await output.finalize();
      if (!movieBox) return fileSize;

      const { hdrMetadata, dolbyVisionProfile, fps } = encoderRequest;
      const data = amendMovieBox(movieBox.data, {
        isQuickTime: container === 'mov',
        videoTrackId: VIDEO_TRACK_ID,
        color: config.color,
        hdrMetadata,
        dolbyVisionRecord: dolbyVisionProfile
          ? encodeDolbyVisionRecord(dolbyVisionProfile, config, fps)
          : undefined,
        audioSampleEntries,
        metadata,
      });
      await writeChunk({ data, position: movieBox.position });
      return fileSize;
    },
  };
}

function createOutputFormat(
  container: Container,
  onMoov: IsobmffOutputFormatOptions['onMoov'],
): OutputFormat {
  if (container === 'webm') return new WebMOutputFormat();
  // With the moov box last, samples go straight to disk, and the box can grow without moving them.
  const options = { fastStart: false, onMoov } as const;
  return container === 'mov' ? new MovOutputFormat(options) : new Mp4OutputFormat(options);
}

function createVideoSource(config: StreamConfig, container: Container): EncodedVideoPacketSource {
  const codec = CONTAINER_VIDEO_CODECS[container].find((allowedCodec) => allowedCodec === config.codec);
  if (!codec)
    throw new AppError('encoderFailed', `The encoder chose ${config.codec}, which ${container} cannot hold`);
  return new EncodedVideoPacketSource(codec);
}

/** In MP4 and MOV, `amendMovieBox` writes the colour, since mediabunny can name only some code points. */
function toDecoderConfig(config: StreamConfig, container: Container): VideoDecoderConfig {
  return {
    codec: config.codec === 'vp9' ? toVp9CodecString(config) : config.codecString,
    codedWidth: config.width,
    codedHeight: config.height,
    description: config.description,
    colorSpace: container === 'webm' ? toNamedColorSpace(config.color) : undefined,
  };
}

/** mediabunny builds the `vpcC` box, colour included, from the long form of the codec string. */
function toVp9CodecString({ codecString, color }: StreamConfig): string {
  const chromaSubsampling420 = 1;
  const fields = [
    chromaSubsampling420,
    color.primaries,
    color.transfer,
    color.matrix,
    Number(color.fullRange),
  ];
  return [
    ...codecString.split('.').slice(0, 4),
    ...fields.map((field) => String(field).padStart(2, '0')),
  ].join('.');
}

/** Without a capture date, mediabunny writes the current time. */
function toMetadataTags({ date, location }: CaptureMetadata, container: Container): MetadataTags {
  return {
    creationTime: date,
    raw: container === 'webm' && location ? { LOCATION: formatIso6709(location) } : undefined,
  };
}
