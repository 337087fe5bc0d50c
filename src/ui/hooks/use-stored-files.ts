import { useIsFocused } from '@react-navigation/native';
import type { StoredPath } from '../../domain/video';
import { useResource, type Resource } from './use-resource';
import { useServices } from './use-services';

export function useFileUri(path: StoredPath): Resource<string> {
  const { library } = useServices();
  return useResource({ key: [path], load: () => library.resolveUri(path) });
}

/** Checked whenever the screen gains focus, and assumed until the first answer. */
export function useIsSourceAvailable(jobId: string): boolean {
  const { editor } = useServices();
  const isFocused = useIsFocused();
  return useResource({ key: [jobId, isFocused], load: () => editor.isSourceAvailable(jobId) }).value ?? true;
}
