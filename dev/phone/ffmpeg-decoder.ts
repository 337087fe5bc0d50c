import type { DecoderOptions, FrameInfo, NativeDecoder } from '../../modules/burnish-codecs/types';
import { concatBytes } from '../../src/infrastructure/bitstream/bytes';
import { parseDecoderRecord, splitPacket } from '../../src/infrastructure/bitstream/decoder-record';
import { joinAnnexB } from '../../src/infrastructure/bitstream/nal-units';
import { DECODERS, getFfmpegPixelFormat, KEEP_RANGE_FILTER, NAL_CODECS } from './codec-types';
import { FfmpegCodec } from './ffmpeg-codec';
import { FfmpegProcess } from './ffmpeg-process';
import { describePaddedFrame, listPlanes, writePaddedFrame, type PackedFrame } from './padded-frame';

type FrameHeader = Omit<PackedFrame, 'data'> & { byteLength: number };

const SHOWINFO_LINE = /showinfo.* pts: *(\d+) .* s:(\d+)x(\d+) /;

/** More frames than any stream reorders. With this many waiting, ffmpeg has dropped the one that is due. */
const MAX_HELD_FRAME_COUNT = 17;

/** Packets reach ffmpeg in IVF, the simplest container that carries timestamps. */
export class FfmpegDecoder extends FfmpegCodec<DecoderOptions, FrameHeader> implements NativeDecoder {
  private isHeaderSent = false;
  /** Timestamps of the packets whose frames have not been returned, in decode order. */
  private pendingTimestamps: number[] = [];
  private readonly heldFrames = new Map<number, PackedFrame>();
  private receivedFrame: PackedFrame | undefined;

  async sendPacket(data: Uint8Array, timestampUs: number): Promise<boolean> {
    const { ffmpeg, options } = this.session;
    const { streamHeader, packet } = this.toElementaryStream(data);
    const ivfData = this.isHeaderSent
      ? buildIvfFrame(packet, timestampUs)
      : concatBytes([
          buildIvfHeader(options),
          buildIvfFrame(concatBytes([streamHeader, packet]), timestampUs),
        ]);
    if (!(await ffmpeg.write(ivfData))) return false;
    this.isHeaderSent = true;
    if (this.framework === 'VideoToolbox') this.pendingTimestamps.push(timestampUs);
    return true;
  }

  async sendEndOfStream(): Promise<boolean> {
    this.session.ffmpeg.endInput();
    return true;
  }

  async receiveFrame(): Promise<FrameInfo | null> {
    this.receivedFrame ??= await (this.framework === 'VideoToolbox'
      ? this.readInDecodeOrder()
      : this.session.ffmpeg.read());
    return this.receivedFrame ? describePaddedFrame(this.framework, this.receivedFrame) : null;
  }

  readFrame(destination: Uint8Array): void {
    if (!this.receivedFrame) throw new Error('readFrame was called without a received frame');
    writePaddedFrame(
      this.receivedFrame,
      describePaddedFrame(this.framework, this.receivedFrame),
      destination,
    );
    this.receivedFrame = undefined;
  }

  protected startFfmpeg({ codecType, bitDepth }: DecoderOptions): FfmpegProcess<FrameHeader> {
    const decoderName = DECODERS[this.framework][codecType];
    if (!decoderName) throw new Error(`${this.framework} has no decoder for ${codecType}`);
    const filters = `${KEEP_RANGE_FILTER},format=${getFfmpegPixelFormat(bitDepth)},showinfo=checksum=0`;
    const commandArguments = [
      ['-fflags', '+noparse+nofillin', '-probesize', '32', '-noautorotate', '-threads', '1'],
      // Otherwise ffmpeg drops the first B-frame of H.264 whose SPS states no reorder limit.
      ['-strict', 'strict'],
      ['-f', 'ivf', '-c:v', decoderName, '-i', 'pipe:0', '-copyts', '-vf', filters, '-autoscale', '0'],
      [
        '-fps_mode',
        'passthrough',
        '-enc_time_base',
        '1:1000000',
        '-flush_packets',
        '1',
        '-f',
        'rawvideo',
        'pipe:1',
      ],
    ];
    return new FfmpegProcess(commandArguments.flat(), (line) => parseFrameHeader(line, bitDepth));
  }

  /** Converts the framework's input to the self-contained form that ffmpeg decodes without a container's help. */
  private toElementaryStream(data: Uint8Array): { streamHeader: Uint8Array; packet: Uint8Array } {
    const { codecType, codecData } = this.session.options;
    // An av1C atom only repeats the sequence header of the key frame.
    const configuration = concatBytes(codecData.av1C ? [] : Object.values(codecData));
    const codec = NAL_CODECS[codecType];
    if (!codec || this.framework === 'MediaCodec') return { streamHeader: configuration, packet: data };
    return {
      streamHeader: joinAnnexB(parseDecoderRecord(codec, configuration).nalUnits),
      packet: joinAnnexB(splitPacket(codec, data, configuration)),
    };
  }

  /** Undoes ffmpeg's reordering. */
  private async readInDecodeOrder(): Promise<PackedFrame | undefined> {
    const { ffmpeg } = this.session;
    const isHeld = (timestampUs = NaN) => this.heldFrames.has(timestampUs);
    while (!isHeld(this.pendingTimestamps[0]) && this.heldFrames.size < MAX_HELD_FRAME_COUNT) {
      const frame = await ffmpeg.read();
      if (!frame && !ffmpeg.isInputEnded) return undefined;
      if (!frame) break;
      this.heldFrames.set(frame.timestampUs, frame);
    }
    const timestampUs = this.pendingTimestamps.find(isHeld);
    if (timestampUs === undefined) return undefined;
    this.pendingTimestamps = this.pendingTimestamps.slice(this.pendingTimestamps.indexOf(timestampUs) + 1);
    const frame = this.heldFrames.get(timestampUs);
    this.heldFrames.delete(timestampUs);
    return frame;
  }
}

function parseFrameHeader(line: string, bitDepth: 8 | 10): FrameHeader | undefined {
  const match = SHOWINFO_LINE.exec(line);
  if (!match) return undefined;
  const size = { width: Number(match[2]), height: Number(match[3]) };
  const byteLength = listPlanes(size, bitDepth).reduce(
    (sum, plane) => sum + plane.rowBytes * plane.rowCount,
    0,
  );
  return { ...size, timestampUs: Number(match[1]), bitDepth, byteLength };
}

function buildIvfHeader({ width, height }: DecoderOptions): Uint8Array {
  const header = Buffer.alloc(32);
  header.write('DKIF');
  header.writeUInt16LE(header.length, 6);
  header.writeUInt16LE(width, 12);
  header.writeUInt16LE(height, 14);
  header.writeUInt32LE(1_000_000, 16); // time base denominator
  header.writeUInt32LE(1, 20); // time base numerator
  return header;
}

function buildIvfFrame(packet: Uint8Array, timestampUs: number): Uint8Array {
  const header = Buffer.alloc(12);
  header.writeUInt32LE(packet.length, 0);
  header.writeBigInt64LE(BigInt(timestampUs), 4);
  return concatBytes([header, packet]);
}
