import { toAppError } from '../../../domain/errors';
import type { EncoderRequest, FrameEncoder, VideoCodecs } from '../../../domain/ports/codecs';
import type { FileStore, FileWriter } from '../../../domain/ports/files';
import type { OutputOptions, VideoOutput } from '../../../domain/ports/media';
import type { Clip } from '../input/clip';
import { intersectRanges } from '../time';
import { chooseContainer, CONTAINER_VIDEO_CODECS, type Container } from './containers';
import { createPacketWriter } from './packet-writer';

interface OutputContext {
  clip: Clip;
  files: Pick<FileStore, 'openWriter' | 'remove'>;
  codecs: VideoCodecs;
}

interface Encoding {
  container: Container;
  encoderRequest: EncoderRequest;
  encoder: FrameEncoder;
}

export async function createVideoOutput(
  context: OutputContext,
  options: OutputOptions,
): Promise<VideoOutput> {
  const { clip, files } = context;
  const { range } = options;
  const audioTracks = options.includeAudio ? clip.audioTracks : [];
  const preferredContainer = chooseContainer(audioTracks, clip.video.format);
  const { container, encoderRequest, encoder } = await startEncoding(context, options, preferredContainer);
  const path = `${options.basePath}.${container}`;
  let writer: FileWriter | undefined;
  let isReleased = false;

  async function releaseResources(): Promise<void> {
    if (isReleased) return;
    isReleased = true;
    encoder.close();
    await writer?.close();
  }
  async function abort(): Promise<void> {
    // A writer that failed may fail to close too, and the file must go either way.
    await releaseResources().catch(() => {});
    await files.remove(path);
  }
  async function abortOnError<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      await abort();
      throw toAppError(error, 'encoderFailed');
    }
  }

  const packetWriter = await abortOnError(async () => {
    writer = await files.openWriter(path);
    const metadata = options.keepMetadata ? clip.metadata : {};
    return createPacketWriter(writer, {
      container,
      encoderRequest,
      orientation: clip.info,
      audioTracks,
      range,
      metadata,
    });
  });

  return {
    path,
    pixelFormat: encoder.pixelFormat,
    writeFrame: (frame) =>
      abortOnError(async () => {
        // A range can start or end inside a long frame.
        const shown = intersectRanges(range, {
          startUs: frame.timestampUs,
          endUs: frame.timestampUs + frame.durationUs,
        });
        if (!shown) return;
        const timing = {
          timestampUs: Math.round(shown.startUs - range.startUs),
          durationUs: Math.round(shown.endUs - shown.startUs),
        };
        packetWriter.expectFrame(timing);
        await packetWriter.writePackets(await encoder.encode({ ...frame, ...timing }));
      }),
    finish: () =>
      abortOnError(async () => {
        await packetWriter.writePackets(await encoder.flush());
        const fileSize = await packetWriter.finalize();
        await releaseResources();
        return fileSize;
      }),
    abort,
  };
}

async function startEncoding(
  context: OutputContext,
  options: OutputOptions,
  container: Container,
): Promise<Encoding> {
  const { info, hdrMetadata } = context.clip.video.format;
  const encoderRequest = {
    width: options.size.width,
    height: options.size.height,
    fps: options.fps,
    bitrate: options.bitrate,
    bitDepth: info.bitDepth,
    color: info.color,
    hdrMetadata,
    dolbyVisionProfile: await findEncodableDolbyVisionProfile(context),
    allowedCodecs: CONTAINER_VIDEO_CODECS[container],
  };
  try {
    return { container, encoderRequest, encoder: await context.codecs.createEncoder(encoderRequest) };
  } catch (error) {
    // A device without a WebM video encoder still keeps the audio, in an MP4 that fewer players accept.
    if (container === 'webm') return startEncoding(context, options, 'mp4');
    throw error;
  }
}

async function findEncodableDolbyVisionProfile({ clip, codecs }: OutputContext): Promise<string | undefined> {
  if (!clip.info.dolbyVisionProfile) return undefined;
  const { dolbyVisionProfiles } = await codecs.getEncoderSupport();
  return dolbyVisionProfiles.find((profile) => profile === clip.info.dolbyVisionProfile);
}
