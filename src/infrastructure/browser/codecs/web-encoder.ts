import { AppError, toAppError } from '../../../domain/errors';
import type { RawFrame } from '../../../domain/frame';
import type { EncodedPacket, EncoderRequest, FrameEncoder, StreamConfig } from '../../../domain/ports/codecs';
import { toBytes } from '../../bitstream/bytes';
import { toNamedColorSpace } from '../../bitstream/color-names';
import { createCodecMonitor } from './codec-monitor';
import { findEncoderConfig } from './encoder-config';

/** Short enough for quick seeking. Chromium's software encoders would otherwise go minutes without one. */
const KEY_FRAME_INTERVAL_US = 2_000_000;
/** Lets the encoder work while the next frame is computed. An 8K frame holds 50 to 100 MB. */
const MAX_QUEUED_FRAMES = 1;

export async function createWebEncoder(request: EncoderRequest): Promise<FrameEncoder> {
  const { width, height, bitDepth, color, allowedCodecs } = request;
  const choice = await findEncoderConfig(request, allowedCodecs);
  if (!choice) {
    throw new AppError(
      'encoderFailed',
      `None of ${allowedCodecs.join(', ')} encodes ${width}x${height} at ${bitDepth} bits`,
    );
  }
  const stream = { codec: choice.codec, width, height, bitDepth, color };
  const monitor = createCodecMonitor();
  const packets: EncodedPacket[] = [];
  const encoder = new VideoEncoder({
    output: (chunk, metadata) => packets.push(toEncodedPacket(chunk, metadata?.decoderConfig, stream)),
    error: monitor.reportError,
  });
  encoder.addEventListener('dequeue', monitor.notify);
  encoder.configure(choice.config);
  let nextKeyFrameUs = -Infinity;

  async function takePacketsAfter(operation: () => Promise<void>): Promise<EncodedPacket[]> {
    try {
      await operation();
      return packets.splice(0);
    } catch (error) {
      throw toAppError(monitor.getError() ?? error, 'encoderFailed');
    }
  }

  return {
    codec: choice.codec,
    pixelFormat: bitDepth === 10 ? 'I420P10' : 'I420',
    encode: (frame) =>
      takePacketsAfter(async () => {
        const keyFrame = frame.timestampUs >= nextKeyFrameUs;
        if (keyFrame) nextKeyFrameUs = frame.timestampUs + KEY_FRAME_INTERVAL_US;
        const videoFrame = createVideoFrame(frame, request);
        try {
          encoder.encode(videoFrame, { keyFrame });
        } finally {
          videoFrame.close();
        }
        await monitor.waitUntil(() => encoder.encodeQueueSize <= MAX_QUEUED_FRAMES);
      }),
    flush: () => takePacketsAfter(() => encoder.flush()),
    close() {
      if (encoder.state !== 'closed') encoder.close();
    },
  };
}

function createVideoFrame(frame: RawFrame, { color }: EncoderRequest): VideoFrame {
  return new VideoFrame(frame.data, {
    // TypeScript's DOM types lack the 10-bit formats of the specification.
    format: frame.format as VideoPixelFormat,
    codedWidth: frame.width,
    codedHeight: frame.height,
    layout: frame.planes,
    colorSpace: toNamedColorSpace(color),
    timestamp: frame.timestampUs,
    duration: frame.durationUs,
  });
}

function toEncodedPacket(
  chunk: EncodedVideoChunk,
  decoderConfig: VideoDecoderConfig | undefined,
  stream: Omit<StreamConfig, 'codecString'>,
): EncodedPacket {
  const data = new Uint8Array(chunk.byteLength);
  chunk.copyTo(data);
  const description = decoderConfig?.description && toBytes(decoderConfig.description);
  return {
    data,
    isKeyFrame: chunk.type === 'key',
    timestampUs: chunk.timestamp,
    durationUs: chunk.duration ?? 0,
    config: decoderConfig && { ...stream, codecString: decoderConfig.codec, description },
  };
}
