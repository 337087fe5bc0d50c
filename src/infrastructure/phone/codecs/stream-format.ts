import type { StreamConfig } from '../../../domain/ports/codecs';
import type { NalCodec } from '../../bitstream/nal-units';

/** How one codec framework names codecs, takes their configuration and delimits NAL units. */
export interface StreamFormat {
  /** The framework's names for the codecs that the app encodes. */
  readonly encoderTypes: Record<NalCodec, string>;
  /** Undefined if the framework has no decoder for such a stream on any device. */
  getDecoderType(config: StreamConfig): string | undefined;
  getCodecData(config: StreamConfig): Record<string, Uint8Array>;
  joinNalUnits(nalUnits: Uint8Array[]): Uint8Array;
  splitNalUnits(packet: Uint8Array): Uint8Array[];
  /** Converts an encoder's configuration packet to an avcC or hvcC record. */
  toDecoderRecord(codec: NalCodec, configuration: Uint8Array): Uint8Array;
}
