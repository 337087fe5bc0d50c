import type { NativeCodecModule } from '../../../modules/burnish-codecs/types';
import { AppError } from '../../domain/errors';
import type { ComputeBackend } from '../../domain/ports/compute';
import type { EngineAdapters } from '../../domain/ports/engine-adapters';
import type { FileStore } from '../../domain/ports/files';
import { createGpuBackend } from '../gpu/gpu-backend';
import { createMedia } from '../media/media';
import { createModelLoader } from '../onnx/model-loader';
import { createPhoneCodecs } from './codecs/phone-codecs';
import type { FileSystem } from './files/file-system';
import { createPhoneFileStore } from './files/phone-file-store';
import { createPhoneImageStore, type ImageFormat, type JpegConverter } from './files/phone-image-store';

/** Everything native that the engine reaches. It is handed in, so that Node can run these adapters too. */
export interface PhoneEngineDependencies {
  nativeModule: NativeCodecModule;
  fileSystem: FileSystem;
  /** Undefined if react-native-webgpu could not start. */
  gpu: GPU | undefined;
  /** Returns the contents of `assets/models/<name>.onnx`. */
  readModel(name: string): Promise<Uint8Array>;
  imageFormat: ImageFormat;
  convertToJpeg: JpegConverter;
}

export interface PhoneEngineAdapters extends EngineAdapters {
  files: FileStore;
}

const UNAVAILABLE_BACKEND: ComputeBackend = {
  createSession: () => Promise.reject(new AppError('gpuUnavailable', 'navigator.gpu is undefined')),
};

export function createPhoneEngineAdapters(dependencies: PhoneEngineDependencies): PhoneEngineAdapters {
  const { nativeModule, fileSystem, gpu, readModel, imageFormat, convertToJpeg } = dependencies;
  const files = createPhoneFileStore(fileSystem);
  return {
    files,
    media: createMedia(files, createPhoneCodecs(nativeModule)),
    compute: gpu ? createGpuBackend(gpu) : UNAVAILABLE_BACKEND,
    loadModel: createModelLoader(readModel),
    images: createPhoneImageStore(fileSystem, imageFormat, convertToJpeg),
    getThermalState: () => (nativeModule.isThermallyThrottled() ? 'serious' : 'nominal'),
  };
}
