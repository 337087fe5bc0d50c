import type { NativeEncoder, PacketInfo } from '../../../../modules/burnish-codecs/types';
import { AppError, toAppError } from '../../../domain/errors';
import type { EncoderPixelFormat, RawFrame } from '../../../domain/frame';
import type { EncodedPacket, FrameEncoder, StreamConfig } from '../../../domain/ports/codecs';
import { concatBytes } from '../../bitstream/bytes';
import { buildCodecString } from '../../bitstream/decoder-record';
import { isParameterSet, joinLengthPrefixed, type NalCodec } from '../../bitstream/nal-units';
import type { CodecContext } from './codec-context';
import { buildEncoderOptions, type EncoderSettings } from './encoder-options';
import type { StreamFormat } from './stream-format';

/** On both frameworks, the encoder returns length-prefixed packets and an avcC or hvcC record. */
export async function openEncoder(context: CodecContext, settings: EncoderSettings): Promise<FrameEncoder> {
  const encoder = new context.nativeModule.Encoder();
  try {
    await encoder.configure(buildEncoderOptions(context.format, settings));
  } catch (error) {
    encoder.release();
    throw toAppError(error, 'encoderFailed');
  }
  return new PhoneEncoder(encoder, context.format, settings);
}

class PhoneEncoder implements FrameEncoder {
  readonly codec: NalCodec;
  readonly pixelFormat: EncoderPixelFormat;
  /** Durations of the frames that are still in the encoder, by timestamp. */
  private readonly pendingDurations = new Map<number, number>();
  private readonly configurationPackets: Uint8Array[] = [];
  private isConfigSent = false;
  /** Reused, because Android keeps each array that a native call receives alive until a Java collection. */
  private packetBuffer = new Uint8Array();

  constructor(
    private readonly encoder: NativeEncoder,
    private readonly format: StreamFormat,
    private readonly settings: EncoderSettings,
  ) {
    this.codec = settings.codec;
    this.pixelFormat = settings.bitDepth === 10 ? 'P010' : 'NV12';
  }

  async encode({ data, planes, timestampUs, durationUs }: RawFrame): Promise<EncodedPacket[]> {
    try {
      planes.forEach(({ offset, stride }, index) =>
        this.encoder.writePlane(index, data.subarray(offset), stride),
      );
      this.pendingDurations.set(Math.round(timestampUs), durationUs);
      return this.readPackets(
        await this.encoder.encodeFrame(Math.round(timestampUs), Math.round(durationUs)),
      );
    } catch (error) {
      throw toAppError(error, 'encoderFailed');
    }
  }

  async flush(): Promise<EncodedPacket[]> {
    try {
      const packets = this.readPackets(await this.encoder.finish());
      const droppedCount = this.pendingDurations.size;
      if (droppedCount > 0) throw new AppError('encoderFailed', `The encoder dropped ${droppedCount} frames`);
      return packets;
    } catch (error) {
      throw toAppError(error, 'encoderFailed');
    }
  }

  close(): void {
    this.encoder.release();
  }

  private readPackets(infos: PacketInfo[]): EncodedPacket[] {
    const packets: EncodedPacket[] = [];
    for (const info of infos) {
      if (this.packetBuffer.length < info.byteLength) this.packetBuffer = new Uint8Array(info.byteLength * 2);
      const data = this.packetBuffer.subarray(0, info.byteLength);
      this.encoder.readPacket(data);
      if (info.isConfiguration) this.configurationPackets.push(data.slice());
      else packets.push(this.createPacket(info, data));
    }
    return packets;
  }

  private createPacket({ timestampUs, isKeyFrame }: PacketInfo, data: Uint8Array): EncodedPacket {
    const durationUs = this.pendingDurations.get(timestampUs);
    if (durationUs === undefined) {
      throw new AppError('encoderFailed', `No frame was submitted with timestampUs ${timestampUs}`);
    }
    this.pendingDurations.delete(timestampUs);
    // Some encoders repeat parameter sets in key frames, which the avc1 and hvc1 sample entries forbid.
    const nalUnits = this.format
      .splitNalUnits(data)
      .filter((nalUnit) => !isParameterSet(this.codec, nalUnit));
    const config = this.isConfigSent ? undefined : this.buildConfig();
    this.isConfigSent = true;
    return { data: joinLengthPrefixed(nalUnits), timestampUs, durationUs, isKeyFrame, config };
  }

  private buildConfig(): StreamConfig {
    const { codec, width, height, bitDepth, color } = this.settings;
    const description = this.format.toDecoderRecord(codec, concatBytes(this.configurationPackets));
    const codecString = buildCodecString(codec, description);
    return { codec, codecString, description, width, height, bitDepth, color };
  }
}
