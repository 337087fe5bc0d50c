import { AppError } from '../../domain/errors';
import type { FileReader, FileStore } from '../../domain/ports/files';
import type { StoredPath } from '../../domain/video';
import { isDomException } from './dom-exception';

export interface PrivateFileStore extends FileStore {
  getFile(path: StoredPath): Promise<File>;
  writeBlob(path: StoredPath, blob: Blob): Promise<void>;
}

/** Storage in the origin private file system. Works on the main thread and in workers. */
export function createPrivateFileStore(): PrivateFileStore {
  const objectUrls = new Map<StoredPath, { url: string; lastModified: number }>();

  function revokeObjectUrl(path: StoredPath): void {
    const entry = objectUrls.get(path);
    if (entry) URL.revokeObjectURL(entry.url);
    objectUrls.delete(path);
  }

  return {
    getFile,
    openReader: async (path) => createBlobReader(await getFile(path)),
    exists: async (path) => (await findFileHandle(path)) !== null,

    async openWriter(path) {
      const stream = await createWritable(path);
      return {
        write: (data, position) =>
          stream
            .write({ type: 'write', position, data: data as Uint8Array<ArrayBuffer> })
            .catch(throwWriteError),
        close: () => stream.close().catch(throwWriteError),
      };
    },

    async writeBlob(path, blob) {
      await blob
        .stream()
        .pipeTo(await createWritable(path))
        .catch(throwWriteError);
    },

    async list(directoryName) {
      const paths: StoredPath[] = [];
      for await (const name of (await openDirectory(directoryName)).keys())
        paths.push(`${directoryName}/${name}`);
      return paths;
    },

    async remove(path) {
      revokeObjectUrl(path);
      const { directory, name } = await openParent(path);
      await directory.removeEntry(name).catch(ignoreNotFound);
    },

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async resolveUri(path) {
      const file = await getFile(path);
      const cached = objectUrls.get(path);
      if (cached?.lastModified === file.lastModified) return cached.url;
      revokeObjectUrl(path);
      const url = URL.createObjectURL(file);
      objectUrls.set(path, { url, lastModified: file.lastModified });
      return url;
    },
  };
}

export function createBlobReader(blob: Blob): FileReader {
  return {
    size: blob.size,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
    close() {},
  };
}

async function openDirectory(name: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

async function openParent(path: StoredPath) {
  const separatorIndex = path.indexOf('/');
  return {
    directory: await openDirectory(path.slice(0, separatorIndex)),
    name: path.slice(separatorIndex + 1),
  };
}

async function findFileHandle(path: StoredPath): Promise<FileSystemFileHandle | null> {
  const { directory, name } = await openParent(path);
  return directory.getFileHandle(name).catch(ignoreNotFound);
}

async function getFile(path: StoredPath): Promise<File> {
  const handle = await findFileHandle(path);
  if (!handle) throw new AppError('sourceMissing', `No file at "${path}"`);
  return handle.getFile();
}

async function createWritable(path: StoredPath): Promise<FileSystemWritableFileStream> {
  const { directory, name } = await openParent(path);
  const handle = await directory.getFileHandle(name, { create: true }).catch(throwWriteError);
  return handle.createWritable().catch(throwWriteError);
}

function ignoreNotFound(error: unknown): null {
  if (isDomException(error, 'NotFoundError')) return null;
  throw error;
}

function throwWriteError(error: unknown): never {
  if (!isDomException(error, 'QuotaExceededError')) throw error;
  throw new AppError('notEnoughSpace', "The origin's storage quota is exceeded", { cause: error });
}
