import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFfmpegCodecModule } from '../../dev/phone/ffmpeg-codec-module';
import { FfmpegEncoder } from '../../dev/phone/ffmpeg-encoder';
import { allocateFrameBuffer } from '../../src/domain/frame';
import type { EncodedPacket, EncoderRequest } from '../../src/domain/ports/codecs';
import { isParameterSet, splitLengthPrefixed } from '../../src/infrastructure/bitstream/nal-units';
import { createPhoneCodecs } from '../../src/infrastructure/phone/codecs/phone-codecs';
import { BT709, decodeFrames, FRAMEWORKS } from './support/streams';

const REQUEST: EncoderRequest = {
  width: 96,
  height: 64,
  fps: 30,
  bitrate: 2_000_000,
  bitDepth: 8,
  color: BT709,
  hdrMetadata: {},
  allowedCodecs: ['avc', 'hevc', 'vp9'],
};

/** Flat frames at a variable rate. Every byte of a frame is its `level`. */
const FRAMES = [0, 33_333, 50_000, 100_000, 116_667, 200_000].map((timestampUs, index) => ({
  timestampUs,
  level: 64 + index * 16,
}));

describe.each(FRAMEWORKS)('encoding on %s', (framework) => {
  const codecs = createPhoneCodecs(createFfmpegCodecModule(framework));

  async function encodeFrames(request: EncoderRequest): Promise<EncodedPacket[]> {
    const encoder = await codecs.createEncoder(request);
    onTestFinished(() => encoder.close());
    const buffer = allocateFrameBuffer(encoder.pixelFormat, request);
    const packets: EncodedPacket[] = [];
    for (const { timestampUs, level } of FRAMES) {
      buffer.data.fill(level);
      packets.push(...(await encoder.encode({ ...buffer, timestampUs, durationUs: 16_667 })));
    }
    return [...packets, ...(await encoder.flush())];
  }

  it.each([
    { bitDepth: 8, codec: 'avc' },
    { bitDepth: 10, codec: 'hevc' },
  ] as const)('writes $bitDepth-bit frames as $codec that decodes back', async ({ bitDepth, codec }) => {
    const packets = await encodeFrames({ ...REQUEST, bitDepth });
    const config = packets[0]!.config!;
    const frames = await decodeFrames(codecs, { config, packets });

    expect(config.codec).toBe(codec);
    expect(frames.map(({ timestampUs }) => timestampUs)).toEqual(
      FRAMES.map(({ timestampUs }) => timestampUs),
    );
    frames.forEach(({ data, planes }, index) => {
      const mostSignificantByte = data[planes[0]!.offset + (bitDepth === 10 ? 1 : 0)]!;
      expect(Math.abs(mostSignificantByte - FRAMES[index]!.level)).toBeLessThanOrEqual(1);
    });
  });

  it('returns B-frames in decode order', async () => {
    const timestamps = (await encodeFrames(REQUEST)).map(({ timestampUs }) => timestampUs);
    expect(timestamps).not.toEqual(timestamps.toSorted((a, b) => a - b));
  });

  it('keeps parameter sets out of the packets', async () => {
    const nalUnits = (await encodeFrames(REQUEST)).flatMap(({ data }) => splitLengthPrefixed(data));
    expect(nalUnits.filter((nalUnit) => isParameterSet('avc', nalUnit))).toEqual([]);
  });

  it('fails if the encoder drops frames', async () => {
    vi.spyOn(FfmpegEncoder.prototype, 'finish').mockResolvedValueOnce([]);
    await expect(encodeFrames(REQUEST)).rejects.toMatchObject({ code: 'encoderFailed' });
  });

  it('fails if the container allows no codec that phones encode', async () => {
    const request: EncoderRequest = { ...REQUEST, allowedCodecs: ['vp9'] };
    await expect(codecs.createEncoder(request)).rejects.toMatchObject({ code: 'encoderFailed' });
  });
});
