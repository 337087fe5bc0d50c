import type {
  FrameInfo,
  NativeCodecModule,
  NativeDecoder,
  NativeEncoder,
  PacketInfo,
} from '../../../modules/burnish-codecs/types';
import type { Size } from '../../../src/domain/geometry';

/** MediaCodec without a codec: decodes blank 10-bit frames, and encodes every frame as the Annex B `keyFrame`. */
export function createCannedCodecModule(keyFrame: Uint8Array): NativeCodecModule {
  return {
    framework: 'MediaCodec',
    Decoder: BlankDecoder,
    Encoder: CannedEncoder.bind(null, keyFrame),
    canDecode: async () => true,
    canEncode: async () => true,
    isThermallyThrottled: () => false,
  };
}

class BlankDecoder implements NativeDecoder {
  private size: Size = { width: 0, height: 0 };
  private readonly frames: FrameInfo[] = [];

  async configure({ width, height }: Size): Promise<void> {
    this.size = { width, height };
  }

  async sendPacket(_data: Uint8Array, timestampUs: number): Promise<boolean> {
    const stride = this.size.width * 2 + 64;
    this.frames.push({ ...this.size, timestampUs, stride, cropLeft: 0, cropTop: 0, bitDepth: 10 });
    return true;
  }

  async sendEndOfStream(): Promise<boolean> {
    return true;
  }

  async receiveFrame(): Promise<FrameInfo | null> {
    return this.frames.shift() ?? null;
  }

  readFrame(): void {}
  release(): void {}
}

class CannedEncoder implements NativeEncoder {
  private frameCount = 0;

  constructor(private readonly keyFrame: Uint8Array) {}

  async encodeFrame(timestampUs: number): Promise<PacketInfo[]> {
    const info = { byteLength: this.keyFrame.length, timestampUs, isKeyFrame: true, isConfiguration: false };
    return this.frameCount++ === 0 ? [{ ...info, isConfiguration: true }, info] : [info];
  }

  async finish(): Promise<PacketInfo[]> {
    return [];
  }

  readPacket(destination: Uint8Array): void {
    destination.set(this.keyFrame);
  }

  async configure(): Promise<void> {}
  writePlane(): void {}
  release(): void {}
}
