import {
  createBlobReader,
  createPrivateFileStore,
  type PrivateFileStore,
} from '../../src/infrastructure/browser/private-file-store';

/** The browser's file store, except that it reads the file in the page's file input, without copying it. */
export function createInputFileStore(): PrivateFileStore {
  return {
    ...createPrivateFileStore(),
    async openReader() {
      const file = document.querySelector('input')?.files?.[0];
      if (!file) throw new Error("The page's file input is empty");
      return createBlobReader(file);
    },
  };
}
