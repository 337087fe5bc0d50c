import { toAppError } from '../../domain/errors';
import type { Model } from '../../domain/graph/graph';
import type { ModelLoader } from '../../domain/ports/compute';
import { decodeModel } from './decode-model';

/** `readBytes` returns the contents of `assets/models/<name>.onnx`. A failed load is not cached. */
export function createModelLoader(readBytes: (name: string) => Promise<Uint8Array>): ModelLoader {
  const models = new Map<string, Promise<Model>>();
  return (name) => {
    const model =
      models.get(name) ??
      readBytes(name)
        .then((bytes) => decodeModel(name, bytes))
        .catch((error: unknown) => {
          models.delete(name);
          throw toAppError(error);
        });
    models.set(name, model);
    return model;
  };
}
