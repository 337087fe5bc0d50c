import type { DecoderOptions, FrameInfo, NativeDecoder } from '../../../../modules/burnish-codecs/types';
import { AppError } from '../../../domain/errors';
import { getBytesPerSample, type RawFrame } from '../../../domain/frame';
import type { StreamConfig } from '../../../domain/ports/codecs';
import type { CodecContext } from './codec-context';
import type { DecoderInput } from './decoder-input';
import type { StreamFormat } from './stream-format';

/** Drives the native decoder of one stream. Frames come in the decoder's own order. */
export class DecoderSession {
  private decoder: NativeDecoder | undefined;
  /** Frames reuse memory, because Hermes zero-fills a new array and frees it only in a collection. */
  private readonly freeBuffers: Uint8Array[] = [];

  constructor(
    private readonly context: CodecContext,
    private readonly config: StreamConfig,
  ) {}

  async *decode({ data, timestampUs, newConfig }: DecoderInput): AsyncGenerator<RawFrame> {
    if (newConfig) yield* this.flush();
    const decoder = this.decoder ?? (await this.openDecoder(newConfig ?? this.config));
    yield* this.exchange(decoder, () => decoder.sendPacket(data, timestampUs));
  }

  /** Yields the remaining frames and releases the decoder. */
  async *flush(): AsyncGenerator<RawFrame> {
    const { decoder } = this;
    if (decoder) yield* this.exchange(decoder, () => decoder.sendEndOfStream());
    this.close();
  }

  /** Lets a later frame overwrite `frame.data`. */
  recycleFrame(frame: RawFrame): void {
    this.freeBuffers.push(frame.data);
  }

  close(): void {
    this.decoder?.release();
    this.decoder = undefined;
  }

  private async openDecoder(config: StreamConfig): Promise<NativeDecoder> {
    const options = buildDecoderOptions(this.context.format, config);
    if (!options) throw new AppError('decoderFailed', `No decoder for ${config.codecString}`);
    const decoder = new this.context.nativeModule.Decoder();
    this.decoder = decoder;
    await decoder.configure(options);
    return decoder;
  }

  /** Repeats `sendInput` until the decoder takes the input, and yields the frames that become ready. */
  private async *exchange(
    decoder: NativeDecoder,
    sendInput: () => Promise<boolean>,
  ): AsyncGenerator<RawFrame> {
    let isSent = false;
    while (!isSent) {
      isSent = await sendInput();
      for (let info = await decoder.receiveFrame(); info; info = await decoder.receiveFrame()) {
        yield this.readFrame(decoder, info);
      }
    }
  }

  private readFrame(decoder: NativeDecoder, info: FrameInfo): RawFrame {
    if (info.bitDepth < this.config.bitDepth) {
      const message = `The decoder returned a ${info.bitDepth}-bit frame of a ${this.config.bitDepth}-bit stream`;
      throw new AppError('decoderFailed', message);
    }
    const byteLength = info.stride * (info.height + Math.ceil(info.height / 2));
    const freeBuffer = this.freeBuffers.pop();
    const data = freeBuffer?.length === byteLength ? freeBuffer : new Uint8Array(byteLength);
    decoder.readFrame(data);
    return cropFrame(info, data);
  }
}

/** Undefined if the framework has no decoder for `config`. */
export function buildDecoderOptions(format: StreamFormat, config: StreamConfig): DecoderOptions | undefined {
  const codecType = format.getDecoderType(config);
  if (!codecType) return undefined;
  const { width, height, bitDepth, color } = config;
  const codecData = Object.fromEntries(
    Object.entries(format.getCodecData(config)).map(([name, bytes]) => [name, Array.from(bytes)]),
  );
  return { codecType, width, height, bitDepth, fullRange: color.fullRange, codecData };
}

/** A decoder reports no durations: the media layer derives them from the timestamps. */
function cropFrame(info: FrameInfo, data: Uint8Array): RawFrame {
  const { cropLeft, cropTop, stride, timestampUs } = info;
  const format = info.bitDepth === 10 ? 'P010' : 'NV12';
  const bytesPerSample = getBytesPerSample(format);
  const lumaOffset = cropTop * stride + cropLeft * bytesPerSample;
  const chromaRow = info.height + Math.floor(cropTop / 2);
  const chromaOffset = chromaRow * stride + Math.floor(cropLeft / 2) * 2 * bytesPerSample;
  return {
    format,
    width: info.width - cropLeft,
    height: info.height - cropTop,
    planes: [lumaOffset, chromaOffset].map((offset) => ({ offset, stride })),
    data,
    timestampUs,
    durationUs: 0,
  };
}
