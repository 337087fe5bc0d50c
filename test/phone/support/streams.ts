import { readFileSync } from 'node:fs';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { MATRIX, PRIMARIES, TRANSFER } from '../../../src/domain/color';
import { getBytesPerSample, getChromaSize, PIXEL_FORMATS, type RawFrame } from '../../../src/domain/frame';
import type { StreamConfig, VideoCodec, VideoCodecs, VideoPacket } from '../../../src/domain/ports/codecs';

export const FRAMEWORKS = ['MediaCodec', 'VideoToolbox'] as const;
export const BT709 = {
  primaries: PRIMARIES.bt709,
  transfer: TRANSFER.bt709,
  matrix: MATRIX.bt709,
  fullRange: false,
};

export interface Stream {
  config: StreamConfig;
  packets: VideoPacket[];
}

export async function demuxStream(filePath: string, overrides: Partial<StreamConfig> = {}): Promise<Stream> {
  const input = new Input({ source: new BufferSource(readFileSync(filePath)), formats: ALL_FORMATS });
  const track = (await input.getPrimaryVideoTrack())!;
  const decoderConfig = (await track.getDecoderConfig())!;
  const packets: VideoPacket[] = [];
  for await (const { data, type, timestamp, duration } of new EncodedPacketSink(track).packets()) {
    packets.push({
      data,
      isKeyFrame: type === 'key',
      timestampUs: timestamp * 1e6,
      durationUs: duration * 1e6,
    });
  }
  const config: StreamConfig = {
    codec: (await track.getCodec()) as VideoCodec,
    codecString: decoderConfig.codec,
    description: decoderConfig.description as Uint8Array | undefined,
    width: decoderConfig.codedWidth!,
    height: decoderConfig.codedHeight!,
    bitDepth: 8,
    color: BT709,
    ...overrides,
  };
  return { config, packets };
}

export async function* iterateAsync<Item>(items: Item[]): AsyncGenerator<Item> {
  yield* items;
}

export async function decodeFrames(codecs: VideoCodecs, { config, packets }: Stream): Promise<RawFrame[]> {
  const frames: RawFrame[] = [];
  for await (const frame of codecs.decode(config, iterateAsync(packets))) {
    frames.push({ ...frame, data: frame.data.slice() });
  }
  return frames;
}

/** The visible samples of NV12 or P010 frames, laid out as ffmpeg's yuv420p or yuv420p10le. */
export function toPlanarBytes(frames: RawFrame[]): Buffer {
  return Buffer.concat(
    frames.flatMap((frame) => [0, 1, 2].map((component) => readComponent(frame, component))),
  );
}

function readComponent(frame: RawFrame, component: number): Buffer {
  const isLuma = component === 0;
  const { width, height } = isLuma ? frame : getChromaSize(frame);
  const { offset, stride } = frame.planes[isLuma ? 0 : 1]!;
  const sampleSize = getBytesPerSample(frame.format);
  const source = Buffer.from(frame.data);
  const samples = Buffer.alloc(width * height * sampleSize);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const sampleIndex = isLuma ? column : column * 2 + component - 1;
      const value = source.readUIntLE(offset + row * stride + sampleIndex * sampleSize, sampleSize);
      samples.writeUIntLE(
        value >> PIXEL_FORMATS[frame.format].paddingBits,
        (row * width + column) * sampleSize,
        sampleSize,
      );
    }
  }
  return samples;
}
