import type { EncoderSupport } from '../../../domain/capability';
import type { VideoCodecs } from '../../../domain/ports/codecs';
import { probeEncoderSupport } from './encoder-support';
import { canDecode, decodePackets } from './web-decoder';
import { createWebEncoder } from './web-encoder';

/** The browser's codecs. Frames pass in and out as YUV samples, with no colour conversion. */
export function createWebCodecs(): VideoCodecs {
  let encoderSupport: Promise<EncoderSupport> | undefined;
  return {
    canDecode,
    decode: decodePackets,
    getEncoderSupport: () => (encoderSupport ??= probeEncoderSupport()),
    createEncoder: createWebEncoder,
  };
}
