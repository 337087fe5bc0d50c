import fs from 'node:fs';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createNodeGpu } from '../../dev/node-gpu';
import { FfmpegDecoder } from '../../dev/phone/ffmpeg-decoder';
import { FfmpegEncoder } from '../../dev/phone/ffmpeg-encoder';
import { NodeFileHandle } from '../../dev/phone/node-file-system';
import { generateClip, probeStreams, X264 } from './support/clips';
import { createTestPhone } from './support/test-phone';
import { FULL_DISK_ERROR } from './support/test-storage';

type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

const FRAME_COUNT = 12;

const FAULTS: { name: string; code: string; inject(phone: TestPhone, devices: GPUDevice[]): void }[] = [
  { name: 'Cancel', code: 'cancelled', inject: (phone) => void phone.engine.cancel() },
  {
    name: 'GPU loss',
    code: 'gpuLost',
    inject: (_, devices) => devices.forEach((device) => device.destroy()),
  },
  {
    name: 'an encoder error',
    code: 'encoderFailed',
    inject: () =>
      vi.spyOn(FfmpegEncoder.prototype, 'encodeFrame').mockRejectedValue(new Error('Codec reclaimed')),
  },
  {
    name: 'a decoder error',
    code: 'decoderFailed',
    inject: () =>
      vi.spyOn(FfmpegDecoder.prototype, 'receiveFrame').mockRejectedValue(new Error('Codec reclaimed')),
  },
  {
    name: 'a full disk',
    code: 'notEnoughSpace',
    inject: () =>
      vi.spyOn(NodeFileHandle.prototype, 'writeBytes').mockImplementation(() => {
        throw FULL_DISK_ERROR;
      }),
  },
];

afterEach(() => vi.restoreAllMocks());

/** Dawn, recording each device that the engine requests in `devices`. */
async function createObservedGpu(devices: GPUDevice[]): Promise<GPU> {
  const gpu = await createNodeGpu();
  async function requestAdapter(options: GPURequestAdapterOptions) {
    const adapter = (await gpu.requestAdapter(options))!;
    async function requestDevice(descriptor: GPUDeviceDescriptor): Promise<GPUDevice> {
      const device = await adapter.requestDevice(descriptor);
      devices.push(device);
      return device;
    }
    return { features: adapter.features, limits: adapter.limits, info: adapter.info, requestDevice };
  }
  return { requestAdapter } as unknown as GPU;
}

describe('a fault after the first frame', () => {
  it.each(FAULTS)(
    '$name fails as $code, leaves nothing behind and allows a retry',
    async ({ code, inject }) => {
      const devices: GPUDevice[] = [];
      const phone = await createTestPhone({ gpu: await createObservedGpu(devices) }, (filePath) =>
        generateClip(filePath, '64x48', FRAME_COUNT, `${X264} -pix_fmt yuv420p`),
      );
      const sourceBytes = fs.readFileSync(phone.sourcePath);
      const releaseEncoder = vi.spyOn(FfmpegEncoder.prototype, 'release');
      const releaseDecoder = vi.spyOn(FfmpegDecoder.prototype, 'release');

      const failedExport = phone.exportSource({}, ({ frame }) => frame === 1 && inject(phone, devices));

      await expect(failedExport).rejects.toMatchObject({ code });
      expect(await phone.listOutputs()).toEqual([]);
      expect(fs.readFileSync(phone.sourcePath).equals(sourceBytes)).toBe(true);
      expect(releaseEncoder).toHaveBeenCalled();
      expect(releaseDecoder).toHaveBeenCalled();

      vi.restoreAllMocks();
      expect(probeStreams(await phone.exportSource())).toMatchObject([{ nb_read_frames: `${FRAME_COUNT}` }]);
    },
  );
});

describe.each([
  { name: 'no adapter', gpu: { requestAdapter: async () => null } as unknown as GPU },
  { name: 'no WebGPU', gpu: undefined },
])('a phone with $name', ({ gpu }) => {
  it('reports that it cannot process video', async () => {
    const phone = await createTestPhone({ gpu });
    expect(await phone.engine.capabilities()).toMatchObject({ supportsProcessing: false });
  });

  it('refuses an export as gpuUnavailable', async () => {
    const phone = await createTestPhone({ gpu });
    await expect(phone.exportSource()).rejects.toMatchObject({ code: 'gpuUnavailable' });
  });
});
