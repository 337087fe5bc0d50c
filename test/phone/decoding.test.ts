import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createFfmpegCodecModule } from '../../dev/phone/ffmpeg-codec-module';
import { FfmpegDecoder } from '../../dev/phone/ffmpeg-decoder';
import { parseDecoderRecord } from '../../src/infrastructure/bitstream/decoder-record';
import { joinLengthPrefixed, splitLengthPrefixed } from '../../src/infrastructure/bitstream/nal-units';
import { createPhoneCodecs } from '../../src/infrastructure/phone/codecs/phone-codecs';
import { createTestDirectory, decodeWithFfmpeg, generateClip, X264, X265 } from './support/clips';
import { decodeFrames, demuxStream, FRAMEWORKS, iterateAsync, toPlanarBytes } from './support/streams';

const H264 = `${X264} -pix_fmt yuv420p -bf 3 -b_strategy 0`;

const CLIPS = [
  { name: 'H.264 with a B-pyramid', options: H264, bitDepth: 8 },
  { name: 'full-range H.264', options: `${X264} -pix_fmt yuvj420p`, bitDepth: 8 },
  { name: 'HEVC Main 10', options: `${X265} -pix_fmt yuv420p10le`, bitDepth: 10 },
  { name: 'AV1', options: '-c:v libaom-av1 -cpu-used 8 -usage realtime -pix_fmt yuv420p', bitDepth: 8 },
] as const;

function generateTestClip(
  options: string,
  { size = '100x70', frameCount = 24, extension = 'mp4' } = {},
): string {
  return generateClip(path.join(createTestDirectory(), `clip.${extension}`), size, frameCount, options);
}

describe.each(FRAMEWORKS)('decoding on %s', (framework) => {
  const codecs = createPhoneCodecs(createFfmpegCodecModule(framework));

  it.each(CLIPS)(
    'returns the exact samples of $name in presentation order',
    async ({ options, bitDepth }) => {
      const clip = generateTestClip(options);
      const frames = await decodeFrames(codecs, await demuxStream(clip, { bitDepth }));
      expect(frames).toHaveLength(24);
      expect(toPlanarBytes(frames).equals(decodeWithFfmpeg(clip))).toBe(true);
    },
  );

  it.each([
    { name: 'H.264', options: `${H264} -x264-params open-gop=1:keyint=10:scenecut=0` },
    { name: 'HEVC', options: `${X265} -pix_fmt yuv420p -x265-params keyint=10` },
  ])('starts at a key frame of $name with an open GOP', async ({ options }) => {
    const { config, packets } = await demuxStream(generateTestClip(options));
    const tail = packets.slice(packets.findIndex((packet, index) => index > 0 && packet.isKeyFrame));
    const sendPacket = vi.spyOn(FfmpegDecoder.prototype, 'sendPacket').mockClear();

    const frames = await decodeFrames(codecs, { config, packets: tail });

    expect(tail.length).toBeGreaterThan(14);
    expect(sendPacket).toHaveBeenCalledTimes(14);
    expect(frames).toHaveLength(14);
  });

  it('follows a size change that an in-band SPS announces', async () => {
    const first = await demuxStream(generateTestClip(H264, { size: '64x48', frameCount: 5 }));
    const second = await demuxStream(generateTestClip(H264, { size: '96x64', frameCount: 5 }));
    const parameterSets = parseDecoderRecord('avc', second.config.description!).nalUnits;
    const appendedPackets = second.packets.map((packet, index) => ({
      ...packet,
      timestampUs: packet.timestampUs + 1e6,
      data: joinLengthPrefixed([...(index === 0 ? parameterSets : []), ...splitLengthPrefixed(packet.data)]),
    }));

    const frames = await decodeFrames(codecs, { ...first, packets: [...first.packets, ...appendedPackets] });

    expect(frames.map(({ width }) => width)).toEqual([64, 64, 64, 64, 64, 96, 96, 96, 96, 96]);
  });

  it('keeps going when the decoder refuses input until its frames are read', async () => {
    const noisyClip = generateTestClip(`-vf noise=alls=80:allf=t ${H264} -qp 4`, {
      size: '320x240',
      frameCount: 30,
    });
    expect(await decodeFrames(codecs, await demuxStream(noisyClip))).toHaveLength(30);
  });

  it('releases the decoder when the consumer stops early', async () => {
    const { config, packets } = await demuxStream(generateTestClip(H264));
    const release = vi.spyOn(FfmpegDecoder.prototype, 'release').mockClear();
    const frames = codecs.decode(config, iterateAsync(packets))[Symbol.asyncIterator]();

    await frames.next();
    await frames.return?.();

    expect(release).toHaveBeenCalledOnce();
  });

  it('reports a native error as decoderFailed', async () => {
    const stream = await demuxStream(generateTestClip(H264));
    vi.spyOn(FfmpegDecoder.prototype, 'receiveFrame').mockRejectedValueOnce(new Error('Codec reclaimed'));
    await expect(decodeFrames(codecs, stream)).rejects.toMatchObject({ code: 'decoderFailed' });
  });
});

describe.each(['libvpx', 'libvpx-vp9'])('an odd-sized %s clip', (encoderName) => {
  const generateWebm = () =>
    generateTestClip(`-c:v ${encoderName} -deadline realtime -pix_fmt yuv420p`, {
      size: '99x71',
      extension: 'webm',
    });

  it('decodes exactly on MediaCodec', async () => {
    const clip = generateWebm();
    const frames = await decodeFrames(
      createPhoneCodecs(createFfmpegCodecModule('MediaCodec')),
      await demuxStream(clip),
    );
    expect(toPlanarBytes(frames).equals(decodeWithFfmpeg(clip))).toBe(true);
  });

  it('is refused by VideoToolbox', async () => {
    const { config } = await demuxStream(generateWebm());
    expect(await createPhoneCodecs(createFfmpegCodecModule('VideoToolbox')).canDecode(config)).toBe(false);
  });
});
