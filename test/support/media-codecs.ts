import { allocateFrameBuffer } from '../../src/domain/frame';
import type {
  EncoderRequest,
  FrameEncoder,
  StreamConfig,
  VideoCodecs,
  VideoPacket,
} from '../../src/domain/ports/codecs';

/**
 * Codecs that keep timing and no pixels, for testing containers in Node. The decoder yields one blank frame
 * per packet. The encoder repeats the first packet that was decoded, so outputs hold a valid bitstream.
 */
export function createStubCodecs(dolbyVisionProfiles: string[] = []): VideoCodecs {
  let sample: { config: StreamConfig; packet: VideoPacket } | undefined;

  async function createEncoder({ allowedCodecs }: EncoderRequest): Promise<FrameEncoder> {
    return {
      codec: allowedCodecs[0]!,
      pixelFormat: 'I420',
      async encode({ timestampUs }) {
        if (!sample) throw new Error('encode() was called before any packet was decoded');
        return [{ ...sample.packet, config: sample.config, timestampUs }];
      },
      flush: async () => [],
      close() {},
    };
  }

  return {
    canDecode: async () => true,
    async *decode(config, packets) {
      const timestamps: number[] = [];
      for await (const packet of packets) {
        sample ??= { config, packet };
        timestamps.push(packet.timestampUs);
      }
      const frame = allocateFrameBuffer('I420', config);
      for (const timestampUs of timestamps.sort((first, second) => first - second)) {
        yield { ...frame, timestampUs, durationUs: 0 };
      }
    },
    getEncoderSupport: async () => ({ encoderLimits: [], dolbyVisionProfiles }),
    createEncoder,
  };
}
