import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileMode } from 'expo-file-system';
import type {
  DirectoryEntry,
  FileEntry,
  FileHandle,
  FileSystem,
} from '../../src/infrastructure/phone/files/file-system';

/** Node's flags for the same behaviour: neither mode creates or truncates a file. */
const FILE_MODES = { ReadOnly: 'r' as FileMode, WriteOnly: 'r+' as FileMode };

/** A stand-in for expo-file-system that is as strict as the real one about missing and existing entries. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  return {
    File: NodeFile,
    Directory: NodeDirectory,
    FileMode: FILE_MODES,
    storageUri: pathToFileURL(rootDirectory).href,
    cacheUri: pathToFileURL(path.join(rootDirectory, 'cache')).href,
    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}

class NodeEntry {
  protected path: string;

  constructor(baseUri = '', ...segments: string[]) {
    this.path = path.join(fileURLToPath(baseUri), ...segments);
  }

  get uri(): string {
    return pathToFileURL(this.path).href;
  }

  get name(): string {
    return path.basename(this.path);
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

class NodeDirectory extends NodeEntry implements DirectoryEntry {
  create({ intermediates }: { intermediates: boolean }): void {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list(): NodeEntry[] {
    return fs.readdirSync(this.path).map((name) => new NodeEntry(this.uri, name));
  }
}

class NodeFile extends NodeEntry implements FileEntry {
  get size(): number {
    return fs.statSync(this.path).size;
  }

  get parentDirectory(): DirectoryEntry {
    return new NodeDirectory(this.uri, '..');
  }

  create({ intermediates, overwrite }: { intermediates: boolean; overwrite: boolean }): void {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode: string): FileHandle {
    return new NodeFileHandle(fs.openSync(this.path, mode));
  }

  async copy(destination: { uri: string }): Promise<void> {
    await fs.promises.copyFile(this.path, fileURLToPath(destination.uri), fs.constants.COPYFILE_EXCL);
  }

  async move(destination: { uri: string; exists: boolean }): Promise<void> {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    const destinationPath = fileURLToPath(destination.uri);
    await fs.promises.rename(this.path, destinationPath);
    this.path = destinationPath;
  }
}

export class NodeFileHandle implements FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  readBytes(length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    const readCount = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += readCount;
    return bytes.subarray(0, readCount);
  }

  writeBytes(bytes: Uint8Array): void {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }
}
