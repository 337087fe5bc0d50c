import type { EncoderSupport } from '../capability';
import type { ColorSpace } from '../color';
import type { EncoderPixelFormat, FrameTiming, RawFrame } from '../frame';
import type { Size } from '../geometry';
import type { BitDepth } from '../video';

export type VideoCodec = 'avc' | 'hevc' | 'vp8' | 'vp9' | 'av1' | 'prores' | 'mpeg4' | 'h263';

export interface VideoPacket extends FrameTiming {
  data: Uint8Array;
  isKeyFrame: boolean;
}

/** Describes an encoded stream, following the WebCodecs codec registry. */
export interface StreamConfig extends Size {
  codec: VideoCodec;
  /** RFC 6381 codec string, such as "hvc1.2.4.L153.B0". */
  codecString: string;
  /** With an avcC or hvcC record, packets are length-prefixed; without one they are Annex B. */
  description?: Uint8Array;
  bitDepth: BitDepth;
  color: ColorSpace;
}

/** HDR10 static metadata, as the big-endian payloads that the MP4 boxes and the HEVC SEI messages share. */
export interface HdrMetadata {
  /** `mdcv`: 24 bytes. */
  masteringDisplay?: Uint8Array;
  /** `clli`: 4 bytes. */
  contentLightLevel?: Uint8Array;
}

export interface EncoderRequest extends Size {
  fps: number;
  /** Bits per second. */
  bitrate: number;
  bitDepth: BitDepth;
  color: ColorSpace;
  hdrMetadata: HdrMetadata;
  /** Set only to a profile listed in `EncoderSupport.dolbyVisionProfiles`. */
  dolbyVisionProfile?: string;
  /** Codecs that the container can hold. The platform chooses among them. */
  allowedCodecs: readonly VideoCodec[];
}

/** Packets come in decode order. The first one carries `config`. */
export interface EncodedPacket extends VideoPacket {
  config?: StreamConfig;
}

export interface FrameEncoder {
  readonly codec: VideoCodec;
  readonly pixelFormat: EncoderPixelFormat;
  /** Resolves, with the packets produced so far, once `frame.data` may be reused and the encoder has room. */
  encode(frame: RawFrame): Promise<EncodedPacket[]>;
  /** Ends the stream and returns the remaining packets. */
  flush(): Promise<EncodedPacket[]>;
  close(): void;
}

/** The platform's codecs: WebCodecs in a browser, the native module on a phone. */
export interface VideoCodecs {
  canDecode(config: StreamConfig): Promise<boolean>;
  /**
   * Decodes packets (in decode order, from a key frame) to frames in presentation order, pulling packets only
   * as frames are consumed. A frame's `data` is valid until the next frame is requested. Ending the iteration
   * releases the decoder. Throws `decoderFailed`.
   */
  decode(config: StreamConfig, packets: AsyncIterable<VideoPacket>): AsyncIterable<RawFrame>;
  getEncoderSupport(): Promise<EncoderSupport>;
  /** Rejects with `encoderFailed` if no allowed codec can encode the request. */
  createEncoder(request: EncoderRequest): Promise<FrameEncoder>;
}
