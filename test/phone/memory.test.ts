import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';
import { createNodePhoneAdapters } from '../../dev/phone/node-phone';
import { createDefaultSettings, DEFAULT_PREFERENCES, type JobSettings } from '../../src/domain/job';
import { createVideoEngine } from '../../src/services/engine/video-engine';
import { createCannedCodecModule } from './support/canned-codec-module';
import { createTestDirectory, generateClip, runFfmpeg, X265 } from './support/clips';
import { createNullGpuBackend } from './support/null-gpu';

const MAX_BUFFER_BYTES = 1e9;
const DURATION_MS = 400;
const HEVC_10_BIT = `${X265} -pix_fmt yuv420p10le`;

const CASES: [string, Partial<JobSettings>][] = [
  ['3840x2160', {}],
  ['3840x2160', { targetFps: 60 }],
  ['1920x1080', { targetFps: 120, accuracy: 'high', denoise: true }],
];

afterEach(() => void vi.restoreAllMocks());

it.each(CASES)(
  'doubles 10-bit %s with %o in under 1 GB of GPU buffers and frame arrays',
  async (size, overrides) => {
    const directory = createTestDirectory();
    const source = ['-f', 'lavfi', '-i', `color=size=${size}:rate=30:duration=${DURATION_MS}ms`];
    runFfmpeg([...source, ...HEVC_10_BIT.split(' '), path.join(directory, 'source.mp4')]);
    const keyFrame = readFileSync(generateClip(path.join(directory, 'frame.hevc'), '96x72', 1, HEVC_10_BIT));
    const nativeModule = createCannedCodecModule(keyFrame);
    const readFrame = vi.spyOn(nativeModule.Decoder.prototype, 'readFrame');
    const writePlane = vi.spyOn(Object.getPrototypeOf(new nativeModule.Encoder()), 'writePlane');
    const gpuBytes = { current: 0, peak: 0 };
    const compute = createNullGpuBackend((byteCount) => {
      gpuBytes.current += byteCount;
      gpuBytes.peak = Math.max(gpuBytes.peak, gpuBytes.current);
    });
    const engine = createVideoEngine({
      ...(await createNodePhoneAdapters(directory, { nativeModule })),
      compute,
    });
    const settings = { ...createDefaultSettings(DURATION_MS, DEFAULT_PREFERENCES), ...overrides };

    await engine.start({ sourceUri: 'source.mp4', outputBasePath: 'output', settings }, () => {});

    const frameArrays = [...readFrame.mock.calls, ...writePlane.mock.calls].flat().filter(ArrayBuffer.isView);
    const frameBuffers = new Set(frameArrays.map(({ buffer }) => buffer));
    const frameBytes = [...frameBuffers].reduce((sum, { byteLength }) => sum + byteLength, 0);
    expect(gpuBytes.peak + frameBytes).toBeLessThan(MAX_BUFFER_BYTES);
  },
);
