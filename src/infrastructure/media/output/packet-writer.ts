import { AppError } from '../../../domain/errors';
import type { FrameTiming } from '../../../domain/frame';
import type { EncodedPacket } from '../../../domain/ports/codecs';
import type { FileWriter } from '../../../domain/ports/files';
import { setSpsColor } from '../../bitstream/sps';
import { createStreamConverter, type StreamConverter } from '../../bitstream/stream-converter';
import { startMuxer, type Muxer, type MuxerOptions } from './muxer';

/** Takes an encoder's packets to a file, and checks that each frame produced exactly one. */
export interface PacketWriter {
  /** Call for each frame before it is encoded. */
  expectFrame(timing: FrameTiming): void;
  writePackets(packets: EncodedPacket[]): Promise<void>;
  /** Completes the file, without closing its writer, and returns its size in bytes. */
  finalize(): Promise<number>;
}

export function createPacketWriter(writer: FileWriter, options: MuxerOptions): PacketWriter {
  const pendingDurations = new Map<number, number>();
  let stream: { converter: StreamConverter; muxer: Muxer } | undefined;

  async function startStream({ config, data }: EncodedPacket) {
    if (!config) throw new AppError('encoderFailed', "The encoder's first packet has no config");
    const { color, width, height } = options.encoderRequest;
    // Players trust the SPS over the container, and encoders cannot be asked for every code point.
    const converter = createStreamConverter({ ...config, color, width, height }, data, (codec, sps) =>
      setSpsColor(codec, sps, color),
    );
    return { converter, muxer: await startMuxer(writer, converter.config, options) };
  }

  return {
    expectFrame({ timestampUs, durationUs }) {
      pendingDurations.set(timestampUs, durationUs);
    },
    async writePackets(packets) {
      for (const packet of packets) {
        const durationUs = pendingDurations.get(packet.timestampUs);
        if (durationUs === undefined) {
          throw new AppError(
            'encoderFailed',
            `No frame matches the encoder's packet at ${packet.timestampUs} µs`,
          );
        }
        pendingDurations.delete(packet.timestampUs);
        stream ??= await startStream(packet);
        await stream.muxer.addVideoPacket({
          ...packet,
          durationUs,
          data: stream.converter.convertPacket(packet),
        });
      }
    },
    async finalize() {
      if (pendingDurations.size > 0) {
        throw new AppError('encoderFailed', `The encoder dropped ${pendingDurations.size} frames`);
      }
      if (!stream) throw new AppError('encoderFailed', 'The output has no frames');
      return stream.muxer.finalize();
    },
  };
}
