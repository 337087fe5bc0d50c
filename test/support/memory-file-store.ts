import { AppError } from '../../src/domain/errors';
import type { FileStore } from '../../src/domain/ports/files';

export interface MemoryFileStore extends FileStore {
  contents: Map<string, Uint8Array>;
}

export function createMemoryFileStore(files: Record<string, Uint8Array> = {}): MemoryFileStore {
  const contents = new Map(Object.entries(files));
  return {
    contents,
    async openReader(path) {
      const bytes = contents.get(path);
      if (!bytes) throw new AppError('sourceMissing', `No file at "${path}"`);
      return {
        size: bytes.length,
        read: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
        close() {},
      };
    },
    async openWriter(path) {
      let bytes = new Uint8Array();
      contents.set(path, bytes);
      return {
        async write(data, position) {
          const grown = new Uint8Array(Math.max(bytes.length, position + data.length));
          grown.set(bytes);
          grown.set(data, position);
          bytes = grown;
          if (contents.has(path)) contents.set(path, bytes);
        },
        async close() {},
      };
    },
    exists: async (path) => contents.has(path),
    list: async (directory) => [...contents.keys()].filter((path) => path.startsWith(`${directory}/`)),
    async remove(path) {
      contents.delete(path);
    },
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
    resolveUri: async (path) => `memory:${path}`,
  };
}
