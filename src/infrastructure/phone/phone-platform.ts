import { Platform as ReactNativePlatform } from 'react-native';
// Defines navigator.gpu.
import 'react-native-webgpu';
import { nativeCodecModule } from '../../../modules/burnish-codecs';
import type { EngineAdapters } from '../../domain/ports/engine-adapters';
import type { Platform } from '../../domain/ports/platform';
import type { VideoEngine } from '../../domain/ports/video-engine';
import { readBundledModel } from './expo/bundled-assets';
import { createExpoFileSystem } from './expo/expo-file-system';
import { convertToJpeg } from './expo/jpeg-converter';
import { createPhoneDevice } from './expo/phone-device';
import { SYSTEM_DELIVERY } from './expo/system-delivery';
import { SYSTEM_PICKERS } from './expo/system-pickers';
import { ensureDirectory } from './files/file-system';
import { createPhoneDelivery } from './phone-delivery';
import { createPhoneEngineAdapters } from './phone-engine-adapters';
import { createPhonePicker } from './phone-picker';

export function createPhonePlatform(createEngine: (adapters: EngineAdapters) => VideoEngine): Platform {
  const fileSystem = createExpoFileSystem();
  ensureDirectory(new fileSystem.Directory(fileSystem.storageUri));
  // Otherwise iOS would upload the videos as part of an iCloud backup.
  nativeCodecModule.excludeFromBackup?.(fileSystem.storageUri);

  const adapters = createPhoneEngineAdapters({
    nativeModule: nativeCodecModule,
    fileSystem,
    gpu: navigator.gpu,
    readModel: readBundledModel,
    imageFormat: ReactNativePlatform.OS === 'ios' ? 'tiff' : 'bmp',
    convertToJpeg,
  });
  return {
    engine: createEngine(adapters),
    files: adapters.files,
    picker: createPhonePicker(fileSystem, SYSTEM_PICKERS),
    delivery: createPhoneDelivery(fileSystem, SYSTEM_DELIVERY),
    device: createPhoneDevice(),
  };
}
