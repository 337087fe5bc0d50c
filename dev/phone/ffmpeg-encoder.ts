import type { EncoderOptions, NativeEncoder, PacketInfo } from '../../modules/burnish-codecs/types';
import { concatBytes, sliceBytes } from '../../src/infrastructure/bitstream/bytes';
import { buildDecoderRecord } from '../../src/infrastructure/bitstream/decoder-record';
import {
  isParameterSet,
  joinAnnexB,
  joinLengthPrefixed,
  splitAnnexB,
  type NalCodec,
} from '../../src/infrastructure/bitstream/nal-units';
import { NAL_CODECS } from './codec-types';
import { buildEncoderArguments } from './encoder-arguments';
import { FfmpegCodec } from './ffmpeg-codec';
import { FfmpegProcess } from './ffmpeg-process';
import { listPlanes } from './padded-frame';

interface PacketHeader {
  frameIndex: number;
  byteLength: number;
  isKeyFrame: boolean;
}

/** Stream, dts, pts, duration, size, checksum, and flags unless the packet is a plain key frame. */
const FRAMECRC_LINE = /^0, +-?\d+, +(\d+), +\d+, +(\d+), 0x\w+(, F=)?/;

export class FfmpegEncoder extends FfmpegCodec<EncoderOptions, PacketHeader> implements NativeEncoder {
  private readonly inputPlanes: Uint8Array[] = [];
  /** By frame index. */
  private readonly timestampsUs: number[] = [];
  private readonly unreadPackets: { info: PacketInfo; data: Uint8Array }[] = [];

  writePlane(planeIndex: number, source: Uint8Array, stride: number): void {
    const { options } = this.session;
    const plane = listPlanes(options, options.bitDepth)[planeIndex];
    if (!plane) throw new RangeError(`planeIndex must be 0 or 1, got ${planeIndex}`);
    const rows = Array.from({ length: plane.rowCount }, (_, row) =>
      sliceBytes(source, row * stride, plane.rowBytes),
    );
    this.inputPlanes[planeIndex] = concatBytes(rows);
  }

  async encodeFrame(timestampUs: number): Promise<PacketInfo[]> {
    const previousUs = this.timestampsUs.at(-1) ?? -1;
    if (timestampUs <= previousUs)
      throw new RangeError(`timestampUs ${timestampUs} is not after ${previousUs}`);
    this.timestampsUs.push(timestampUs);
    const frame = concatBytes(this.inputPlanes);
    while (!(await this.session.ffmpeg.write(frame))) await this.collectPackets();
    return this.collectPackets();
  }

  async finish(): Promise<PacketInfo[]> {
    this.session.ffmpeg.endInput();
    return this.collectPackets();
  }

  readPacket(destination: Uint8Array): void {
    const packet = this.unreadPackets.shift();
    if (!packet) throw new Error('readPacket was called without an unread packet');
    destination.set(packet.data);
  }

  protected startFfmpeg(options: EncoderOptions): FfmpegProcess<PacketHeader> {
    return new FfmpegProcess(buildEncoderArguments(getCodec(options), options), parsePacketHeader);
  }

  private async collectPackets(): Promise<PacketInfo[]> {
    const { ffmpeg } = this.session;
    for (let output = await ffmpeg.read(); output; output = await ffmpeg.read()) {
      this.enqueueOutput(output, splitAnnexB(output.data));
    }
    return this.unreadPackets.map(({ info }) => info);
  }

  /** MediaCodec's packets are Annex B and repeat the parameter sets. VideoToolbox's are length-prefixed. */
  private enqueueOutput({ frameIndex, isKeyFrame }: PacketHeader, nalUnits: Uint8Array[]): void {
    const codec = getCodec(this.session.options);
    const isAnnexB = this.framework === 'MediaCodec';
    const parameterSets = nalUnits.filter((nalUnit) => isParameterSet(codec, nalUnit));
    if (frameIndex === 0) {
      const configuration = isAnnexB ? joinAnnexB(parameterSets) : buildDecoderRecord(codec, parameterSets);
      this.enqueuePacket(configuration, { timestampUs: 0, isKeyFrame: false, isConfiguration: true });
    }
    const data = isAnnexB
      ? joinAnnexB(nalUnits)
      : joinLengthPrefixed(nalUnits.filter((nalUnit) => !parameterSets.includes(nalUnit)));
    const timestampUs = this.timestampsUs[frameIndex] ?? NaN;
    this.enqueuePacket(data, { timestampUs, isKeyFrame, isConfiguration: false });
  }

  private enqueuePacket(data: Uint8Array, info: Omit<PacketInfo, 'byteLength'>): void {
    this.unreadPackets.push({ data, info: { ...info, byteLength: data.length } });
  }
}

function getCodec({ codecType }: EncoderOptions): NalCodec {
  const codec = NAL_CODECS[codecType];
  if (!codec) throw new Error(`No encoder for ${codecType}`);
  return codec;
}

function parsePacketHeader(line: string): PacketHeader | undefined {
  const match = FRAMECRC_LINE.exec(line);
  if (!match) return undefined;
  return { frameIndex: Number(match[1]), byteLength: Number(match[2]), isKeyFrame: !match[3] };
}
