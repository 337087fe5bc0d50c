import type { StoredPath } from './video';

/** Directories under the storage root. Each file in them is named `<record id>.<extension>`. */
export const DIRECTORIES = {
  sources: 'sources',
  thumbnails: 'thumbnails',
  outputs: 'outputs',
  temporary: 'temporary',
} as const;

/** The id of the record that owns the file at `path`. */
export function getOwnerId(path: StoredPath): string {
  return path.slice(path.lastIndexOf('/') + 1).replace(/\..*$/, '');
}

/** The extension with its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return /\.[a-z0-9]{1,5}$/i.exec(fileName)?.[0] ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.slice(0, fileName.length - getExtension(fileName).length);
}
