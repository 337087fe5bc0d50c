import { describe, expect, it } from 'vitest';
import type {
  EncoderOptions,
  NativeCodecModule,
  NativeEncoder,
} from '../../../../modules/burnish-codecs/types';
import type { EncoderLimit } from '../../../domain/capability';
import type { EncoderRequest } from '../../../domain/ports/codecs';
import { joinLengthPrefixed, NAL_TYPES } from '../../bitstream/nal-units';
import { createPhoneCodecs } from './phone-codecs';

const HEVC_IDR_SLICE = 19;
const REQUEST: EncoderRequest = {
  width: 1920,
  height: 1080,
  fps: 30,
  bitrate: 16_000_000,
  bitDepth: 8,
  color: { primaries: 1, transfer: 1, matrix: 1, fullRange: false },
  hdrMetadata: {},
  allowedCodecs: ['avc', 'hevc'],
};

/** An encoder whose only packet holds HEVC NAL units of `nalTypes`. */
function createEncoderClass(nalTypes: number[]): new () => NativeEncoder {
  return class {
    private readonly packets = [
      new Uint8Array(23),
      joinLengthPrefixed(nalTypes.map((type) => Uint8Array.of(type << 1, 1))),
    ];
    configure = async () => {};
    writePlane = () => {};
    encodeFrame = async () => [];
    finish = async () =>
      this.packets.map(({ byteLength }, index) => ({
        byteLength,
        timestampUs: 0,
        isKeyFrame: true,
        isConfiguration: index === 0,
      }));
    readPacket = (destination: Uint8Array) => destination.set(this.packets.shift()!);
    release = () => {};
  };
}

function createCodecs(
  isSupported: (options: EncoderOptions) => boolean,
  overrides: Partial<NativeCodecModule> = {},
) {
  return createPhoneCodecs({
    framework: 'MediaCodec',
    Encoder: createEncoderClass([HEVC_IDR_SLICE]),
    canDecode: async () => true,
    canEncode: async (options) => isSupported(options),
    ...overrides,
  } as NativeCodecModule);
}

function fitsLimits(limits: EncoderLimit[], width: number, height: number, fps: number): boolean {
  return limits.some(
    (limit) =>
      width <= limit.maxWidth &&
      height <= limit.maxHeight &&
      width * height <= limit.maxPixels &&
      fps <= limit.maxFps,
  );
}

describe('encoder support', () => {
  it('has a size limit for each frame rate', async () => {
    const codecs = createCodecs(({ width, height, fps }) => width * height * fps <= 3840 * 2160 * 30);
    const { encoderLimits } = await codecs.getEncoderSupport();

    expect(fitsLimits(encoderLimits, 3840, 2160, 30)).toBe(true);
    expect(fitsLimits(encoderLimits, 3840, 2160, 60)).toBe(false);
    expect(fitsLimits(encoderLimits, 1920, 1080, 120)).toBe(true);
  });

  it('limits width and height separately', async () => {
    const codecs = createCodecs(({ width, height }) => width <= 3840 && height <= 2176);
    const { encoderLimits } = await codecs.getEncoderSupport();

    expect(fitsLimits(encoderLimits, 3840, 2160, 30)).toBe(true);
    expect(fitsLimits(encoderLimits, 2160, 3840, 30)).toBe(false);
  });

  it('allows a square frame if both orientations are supported', async () => {
    const { encoderLimits } = await createCodecs(
      ({ width, height }) => width * height <= 3840 * 2160,
    ).getEncoderSupport();
    expect(fitsLimits(encoderLimits, 2700, 2700, 30)).toBe(true);
  });

  it('has no 10-bit limit on a device without a 10-bit encoder', async () => {
    const { encoderLimits } = await createCodecs(({ bitDepth }) => bitDepth === 8).getEncoderSupport();
    expect(new Set(encoderLimits.map(({ bitDepth }) => bitDepth))).toEqual(new Set([8]));
  });

  it.each([
    { nalTypes: [HEVC_IDR_SLICE, NAL_TYPES.hevc.dolbyVisionRpu], expected: ['8.4'] },
    { nalTypes: [HEVC_IDR_SLICE], expected: [] },
  ])(
    'lists Dolby Vision $expected if VideoToolbox writes NAL types $nalTypes',
    async ({ nalTypes, expected }) => {
      const codecs = createCodecs(() => true, {
        framework: 'VideoToolbox',
        Encoder: createEncoderClass(nalTypes),
      });
      expect((await codecs.getEncoderSupport()).dolbyVisionProfiles).toEqual(expected);
    },
  );
});

describe('codec choice', () => {
  it.each([
    { name: '1080p', request: {}, expected: 'avc' },
    { name: '4K at 60 fps', request: { width: 3840, height: 2160, fps: 60 }, expected: 'hevc' },
    { name: '10 bits', request: { bitDepth: 10 as const }, expected: 'hevc' },
  ])('encodes $name as $expected', async ({ request, expected }) => {
    const encoder = await createCodecs(() => true).createEncoder({ ...REQUEST, ...request });
    expect(encoder.codec).toBe(expected);
  });

  it('falls back to the codec that the device supports', async () => {
    const encoder = await createCodecs(({ codecType }) => codecType === 'video/hevc').createEncoder(REQUEST);
    expect(encoder.codec).toBe('hevc');
  });

  it('encodes a clip that is faster than the rated frame rate', async () => {
    const encoder = await createCodecs(({ fps }) => fps <= 60).createEncoder({ ...REQUEST, fps: 240 });
    expect(encoder.codec).toBe('hevc');
  });
});

it.each([
  { framework: 'MediaCodec', expected: false },
  { framework: 'VideoToolbox', expected: true },
] as const)('canDecode of 4:2:2 H.264 is $expected on $framework', async ({ framework, expected }) => {
  const config = { ...REQUEST, codec: 'avc', codecString: 'avc1.7a0028' } as const;
  expect(await createCodecs(() => true, { framework }).canDecode(config)).toBe(expected);
});
