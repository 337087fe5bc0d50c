import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { resolveProjectPath } from '../../scripts/support/paths';
import {
  createPhoneEngineAdapters,
  type PhoneEngineAdapters,
  type PhoneEngineDependencies,
} from '../../src/infrastructure/phone/phone-engine-adapters';
import { createNodeGpu } from '../node-gpu';
import { createFfmpegCodecModule } from './ffmpeg-codec-module';
import { createNodeFileSystem } from './node-file-system';

/**
 * The phone's own adapters in Node, with stored paths relative to `rootDirectory`. The codecs behave like
 * Android's, or like an iPhone's if the environment variable BURNISH_PHONE is "ios".
 */
export async function createNodePhoneAdapters(
  rootDirectory: string,
  overrides: Partial<PhoneEngineDependencies> = {},
): Promise<PhoneEngineAdapters> {
  const isIos = process.env.BURNISH_PHONE === 'ios';
  return createPhoneEngineAdapters({
    nativeModule: createFfmpegCodecModule(isIos ? 'VideoToolbox' : 'MediaCodec'),
    fileSystem: createNodeFileSystem(rootDirectory),
    gpu: await createNodeGpu(),
    readModel: (name) => readFile(resolveProjectPath('assets/models', `${name}.onnx`)),
    imageFormat: isIos ? 'tiff' : 'bmp',
    convertToJpeg,
    ...overrides,
  });
}

async function convertToJpeg(uri: string): Promise<string> {
  const jpegUri = `${uri}.jpg`;
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-i', fileURLToPath(uri), fileURLToPath(jpegUri)]);
  return jpegUri;
}
