import type { Size } from '../geometry';
import type { StoredPath } from '../video';

export interface FileReader {
  readonly size: number;
  /** Bytes `start` (inclusive) to `end` (exclusive). */
  read(start: number, end: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  /** Rejects with `notEnoughSpace` when the disk is full. */
  write(data: Uint8Array, position: number): Promise<void>;
  close(): Promise<void>;
}

/** The app's private storage. */
export interface FileStore {
  /** Rejects with `sourceMissing` if there is no such file. */
  openReader(path: StoredPath): Promise<FileReader>;
  /** Creates the file and its directory, or truncates an existing file. */
  openWriter(path: StoredPath): Promise<FileWriter>;
  exists(path: StoredPath): Promise<boolean>;
  /** Paths of the files in `directory`; empty if it does not exist. */
  list(directory: string): Promise<StoredPath[]>;
  /** Does nothing if there is no such file. */
  remove(path: StoredPath): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** A URI that image views and video players can load. Valid until the file is removed or the app closes. */
  resolveUri(path: StoredPath): Promise<string>;
}

/** Opaque sRGB pixels, four bytes each (R, G, B, 255), top row first. */
export interface RgbaImage extends Size {
  data: Uint8Array<ArrayBuffer>;
}

export interface ImageStore {
  /** Returns a URI of a lossless copy that image views can load until `releaseImage`. */
  createImage(image: RgbaImage): Promise<string>;
  releaseImage(uri: string): Promise<void>;
  saveJpeg(image: RgbaImage, path: StoredPath): Promise<void>;
}
