import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile, SystemPickers } from '../phone-picker';
import { resolveSampleUri } from './bundled-assets';

export const SYSTEM_PICKERS: SystemPickers = {
  photos: pickFromPhotos,
  files: pickFromFiles,
  sample: async () => ({ uri: await resolveSampleUri(), fileName: 'Sample.mp4', isTemporaryCopy: false }),
};

/** The system's photo picker runs in its own process, so the app needs no permission to read the library. */
async function pickFromPhotos(): Promise<PickedFile | null> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    // Any other combination makes iOS transcode HDR and HEVC to 8-bit H.264.
    allowsEditing: false,
    videoExportPreset: VideoExportPreset.Passthrough,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, fileName: asset.fileName ?? undefined, isTemporaryCopy: true } : null;
}

async function pickFromFiles(): Promise<PickedFile | null> {
  // The library would copy on the main thread. Without that, iOS returns a copy and Android the original.
  const result = await getDocumentAsync({ type: 'video/*', copyToCacheDirectory: false });
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, fileName: asset.name, isTemporaryCopy: Platform.OS === 'ios' } : null;
}
