import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import sampleVideo from '../../../../assets/sample/sample.mp4';

const MODELS = require.context('../../../../assets/models', false, /\.onnx$/);

export async function readBundledModel(name: string): Promise<Uint8Array> {
  return new File(await resolveAssetUri(MODELS<number>(`./${name}.onnx`))).bytes();
}

export function resolveSampleUri(): Promise<string> {
  return resolveAssetUri(sampleVideo);
}

/** In a release nothing is downloaded: iOS has the file in its bundle, and Android extracts it from the APK. */
async function resolveAssetUri(moduleId: number): Promise<string> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  return asset.localUri ?? asset.uri;
}
