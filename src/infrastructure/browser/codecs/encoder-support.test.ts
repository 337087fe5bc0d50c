import { afterEach, describe, expect, it, vi } from 'vitest';
import { probeEncoderSupport } from './encoder-support';

function stubVideoEncoder(isSupported: (config: VideoEncoderConfig) => boolean) {
  const isConfigSupported = vi.fn(async (config: VideoEncoderConfig) => ({ supported: isSupported(config) }));
  vi.stubGlobal('VideoEncoder', { isConfigSupported });
  return isConfigSupported;
}

afterEach(() => void vi.unstubAllGlobals());

describe('probeEncoderSupport', () => {
  it('finds no limits in a browser without WebCodecs', async () => {
    expect((await probeEncoderSupport()).encoderLimits).toEqual([]);
  });

  it('offers 8K on a software VP9 encoder without asking it about a large frame', async () => {
    const isConfigSupported = stubVideoEncoder(({ codec }) => codec.startsWith('vp09'));
    const { encoderLimits } = await probeEncoderSupport();
    expect(encoderLimits).toContainEqual(
      expect.objectContaining({ bitDepth: 10, maxHeight: 7680, maxFps: 120 }),
    );
    expect(isConfigSupported.mock.calls.map(([{ width }]) => width)).toEqual([64, 64]);
  });

  it('finds the largest size at each rate of a hardware H.264 encoder', async () => {
    stubVideoEncoder(
      ({ codec, width, height, framerate = 0 }) =>
        codec.startsWith('avc1') && width > height && width * height * framerate <= 3840 * 2160 * 30,
    );
    expect((await probeEncoderSupport()).encoderLimits).toMatchObject([
      { bitDepth: 8, maxWidth: 3840, maxFps: 30 },
      { bitDepth: 8, maxWidth: 1920, maxFps: 120 },
    ]);
  });
});
