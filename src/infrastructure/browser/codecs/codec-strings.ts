import type { EncoderRequest } from '../../../domain/ports/codecs';

export type EncoderCodec = 'avc' | 'hevc' | 'vp9' | 'av1';
export type StreamShape = Pick<EncoderRequest, 'width' | 'height' | 'fps' | 'bitrate' | 'bitDepth'>;

/** A level's name in a codec string, then its limits: luma samples per frame and per second, and Mbit/s. */
type Level = readonly [name: string, maxFrameSamples: number, maxSampleRate: number, maxMegabits: number];

/** From 720p at 30 fps up. HEVC and AV1 are at Main tier, and H.264 bitrates are those of High profile. */
const LEVELS: Record<EncoderCodec, Level[]> = {
  avc: [
    ['1f', 921_600, 27_648_000, 17.5],
    ['20', 1_310_720, 55_296_000, 25],
    ['28', 2_097_152, 62_914_560, 25],
    ['2a', 2_228_224, 133_693_440, 62.5],
    ['32', 5_652_480, 150_994_944, 168.75],
    ['33', 9_437_184, 251_658_240, 300],
    ['34', 9_437_184, 530_841_600, 300],
  ],
  hevc: [
    ['93', 983_040, 33_177_600, 10],
    ['123', 2_228_224, 133_693_440, 20],
    ['153', 8_912_896, 534_773_760, 40],
    ['156', 8_912_896, 1_069_547_520, 60],
    ['183', 35_651_584, 2_139_095_040, 120],
    ['186', 35_651_584, 4_278_190_080, 240],
  ],
  vp9: [
    ['31', 983_040, 36_864_000, 12],
    ['41', 2_228_224, 160_432_128, 30],
    ['50', 8_912_896, 311_951_360, 60],
    ['51', 8_912_896, 588_251_136, 120],
    ['52', 8_912_896, 1_176_502_272, 180],
    ['61', 35_651_584, 2_353_004_544, 240],
    ['62', 35_651_584, 4_706_009_088, 480],
  ],
  av1: [
    ['05', 1_065_024, 31_950_720, 10],
    ['09', 2_359_296, 141_557_760, 20],
    ['13', 8_912_896, 534_773_760, 40],
    ['14', 8_912_896, 1_069_547_520, 60],
    ['17', 35_651_584, 2_139_095_040, 100],
    ['18', 35_651_584, 4_278_190_080, 160],
  ],
};
const BLOCK_SIZE = 16;

/**
 * The codec string with the lowest level that holds the stream, or the highest level if only its rates exceed
 * them all. Returns null if the codec is unsuitable: few players decode H.264 above 4K or at 10 bits.
 */
export function buildEncoderCodecString(codec: EncoderCodec, shape: StreamShape): string | null {
  const level = findLevel(LEVELS[codec], shape);
  const isTenBit = shape.bitDepth === 10;
  if (!level) return null;
  switch (codec) {
    case 'avc':
      return isTenBit ? null : `avc1.6400${level}`;
    case 'hevc':
      return isTenBit ? `hvc1.2.4.L${level}.B0` : `hvc1.1.6.L${level}.B0`;
    case 'vp9':
      return isTenBit ? `vp09.02.${level}.10` : `vp09.00.${level}.08`;
    case 'av1':
      return isTenBit ? `av01.0.${level}M.10` : `av01.0.${level}M.08`;
  }
}

function findLevel(levels: Level[], { width, height, fps, bitrate }: StreamShape): string | undefined {
  const sampleCount = Math.ceil(width / BLOCK_SIZE) * Math.ceil(height / BLOCK_SIZE) * BLOCK_SIZE ** 2;
  const largeEnough = levels.filter(([, maxFrameSamples]) => sampleCount <= maxFrameSamples);
  const fastEnough = largeEnough.find(
    ([, , maxSampleRate, maxMegabits]) => sampleCount * fps <= maxSampleRate && bitrate <= maxMegabits * 1e6,
  );
  return (fastEnough ?? largeEnough.at(-1))?.[0];
}
