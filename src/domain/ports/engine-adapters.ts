import type { ComputeBackend, ModelLoader } from './compute';
import type { ImageStore } from './files';
import type { Media } from './media';
import type { ThermalState } from './video-engine';

/** Everything that the engine needs from a platform. */
export interface EngineAdapters {
  media: Media;
  compute: ComputeBackend;
  loadModel: ModelLoader;
  images: ImageStore;
  getThermalState(): ThermalState;
}
