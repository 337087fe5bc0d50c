import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNodeFileSystem } from '../../../dev/phone/node-file-system';
import { createTestDirectory } from './clips';

export const FULL_DISK_ERROR = new Error('write failed: ENOSPC (No space left on device)');

/** A file system in a new directory, with one text file for each entry of `contents`. */
export function createTestStorage(contents: Record<string, string> = {}) {
  const rootDirectory = createTestDirectory();
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);
  for (const [relativePath, text] of Object.entries(contents)) {
    fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
    fs.writeFileSync(resolvePath(relativePath), text);
  }

  function readContents(): Record<string, string> {
    const filePaths = fs
      .readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => fs.statSync(resolvePath(relativePath)).isFile());
    return Object.fromEntries(
      filePaths.map((filePath) => [filePath, fs.readFileSync(resolvePath(filePath), 'utf8')]),
    );
  }

  return {
    fileSystem: createNodeFileSystem(rootDirectory),
    getUri: (relativePath: string) => pathToFileURL(resolvePath(relativePath)).href,
    readContents,
  };
}
