import type { ComputeBackendKind } from '../../domain/ports/compute';
import type { EngineAdapters } from '../../domain/ports/engine-adapters';
import { createMedia } from '../media/media';
import { createModelLoader } from '../onnx/model-loader';
import { createBrowserCompute } from './browser-compute';
import { createBrowserImageStore } from './browser-image-store';
import { createWebCodecs } from './codecs/web-codecs';
import { fetchAsset, getEngineUrl } from './engine-urls';
import type { PrivateFileStore } from './private-file-store';

export function createBrowserEngineAdapters(
  files: PrivateFileStore,
  backendKind?: ComputeBackendKind,
): EngineAdapters {
  return {
    compute: createBrowserCompute(backendKind),
    media: createMedia(files, createWebCodecs()),
    loadModel: createModelLoader(fetchModelBytes),
    images: createBrowserImageStore(files),
    // Browsers do not expose the device's temperature.
    getThermalState: () => 'nominal',
  };
}

async function fetchModelBytes(name: string): Promise<Uint8Array> {
  const blob = await fetchAsset(getEngineUrl(`models/${name}.onnx`));
  return new Uint8Array(await blob.arrayBuffer());
}
