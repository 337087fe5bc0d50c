import { AppError, toAppError } from '../../../domain/errors';
import { PIXEL_FORMATS, type PixelFormat, type RawFrame } from '../../../domain/frame';
import type { StreamConfig, VideoPacket } from '../../../domain/ports/codecs';
import { toNamedColorSpace } from '../../bitstream/color-names';
import type { NalCodec } from '../../bitstream/nal-units';
import { addAvcReorderLimit } from '../../bitstream/sps';
import { createStreamConverter, type StreamConverter } from '../../bitstream/stream-converter';
import { createCodecMonitor } from './codec-monitor';
import { createFrameQueue } from './frame-queue';

/** Keeps the decoder busy while a frame is processed, without piling up decoded frames. */
const MAX_QUEUED_PACKETS = 2;

export async function canDecode(config: StreamConfig): Promise<boolean> {
  return (await findDecoderConfig(config)) !== undefined;
}

export async function* decodePackets(
  config: StreamConfig,
  packets: AsyncIterable<VideoPacket>,
): AsyncGenerator<RawFrame> {
  const monitor = createCodecMonitor();
  const frames = createFrameQueue<VideoFrame>();
  let isFlushed = false;
  const copyFrame = createFrameCopier();
  const decoder = new VideoDecoder({
    output(frame) {
      frames.addFrame(frame);
      monitor.notify();
    },
    error: monitor.reportError,
  });
  decoder.addEventListener('dequeue', monitor.notify);

  async function* yieldFramesUntil(condition: () => boolean): AsyncGenerator<RawFrame> {
    while (true) {
      await monitor.waitUntil(() => frames.isFrameReady() || condition());
      const frame = frames.isFrameReady() || isFlushed ? frames.takeFrame() : undefined;
      if (!frame) return;
      yield await copyFrame(frame).finally(() => frame.close());
    }
  }

  try {
    let converter: StreamConverter | undefined;
    for await (const packet of packets) {
      converter ??= await configureDecoder(decoder, config, packet);
      frames.expectFrame(packet.timestampUs);
      const type = packet.isKeyFrame ? 'key' : 'delta';
      decoder.decode(
        new EncodedVideoChunk({ type, timestamp: packet.timestampUs, data: converter.convertPacket(packet) }),
      );
      yield* yieldFramesUntil(() => decoder.decodeQueueSize < MAX_QUEUED_PACKETS);
    }
    decoder.flush().then(() => {
      isFlushed = true;
      monitor.notify();
    }, monitor.reportError);
    yield* yieldFramesUntil(() => isFlushed);
  } catch (error) {
    throw toAppError(monitor.getError() ?? error, 'decoderFailed');
  } finally {
    if (decoder.state !== 'closed') decoder.close();
    for (let frame = frames.takeFrame(); frame; frame = frames.takeFrame()) frame.close();
  }
}

async function configureDecoder(
  decoder: VideoDecoder,
  config: StreamConfig,
  firstPacket: VideoPacket,
): Promise<StreamConverter> {
  const converter = createStreamConverter(config, firstPacket.data, prepareSps);
  const decoderConfig = await findDecoderConfig(converter.config);
  if (!decoderConfig) throw new AppError('unsupportedCodec', `No decoder supports ${config.codecString}`);
  decoder.configure(decoderConfig);
  return converter;
}

/** Without a stated reorder limit, Chromium's H.264 decoder drops B-frames until it has inferred one. */
function prepareSps(codec: NalCodec, sps: Uint8Array): Uint8Array {
  return codec === 'avc' ? addAvcReorderLimit(sps) : sps;
}

async function findDecoderConfig(stream: StreamConfig): Promise<VideoDecoderConfig | undefined> {
  if (typeof VideoDecoder === 'undefined') return undefined;
  // A software decoder's frames are YUV in host memory. A hardware decoder's may be RGB, or not readable at all.
  for (const hardwareAcceleration of ['prefer-software', 'no-preference'] as const) {
    const config = {
      codec: stream.codecString,
      codedWidth: stream.width,
      codedHeight: stream.height,
      description: stream.description,
      colorSpace: toNamedColorSpace(stream.color),
      hardwareAcceleration,
    };
    if ((await VideoDecoder.isConfigSupported(config)).supported) return config;
  }
  return undefined;
}

/** Returns a function that copies each frame's samples into one reused buffer. */
function createFrameCopier(): (frame: VideoFrame) => Promise<RawFrame> {
  let data = new Uint8Array();
  return async (frame) => {
    // An alpha plane (I420A, I420AP10) comes last, and is ignored.
    const format = frame.format?.replace(/^(I4\d\d)A/, '$1');
    if (!isPixelFormat(format) || !frame.visibleRect) {
      throw new AppError(
        'unsupportedCodec',
        `The decoder's frames are not readable as YUV (format ${frame.format})`,
      );
    }
    const byteCount = frame.allocationSize();
    if (data.length !== byteCount) data = new Uint8Array(byteCount);
    const { width, height } = frame.visibleRect;
    const planes = (await frame.copyTo(data)).slice(0, 3);
    return {
      format,
      width,
      height,
      data,
      planes,
      timestampUs: frame.timestamp,
      durationUs: frame.duration ?? 0,
    };
  };
}

function isPixelFormat(format: string | undefined): format is PixelFormat {
  return format !== undefined && format in PIXEL_FORMATS;
}
