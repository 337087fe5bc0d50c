import type { FileMode } from 'expo-file-system';
import { AppError, toAppError, type ErrorCode } from '../../../domain/errors';
import type { StoredPath } from '../../../domain/video';

/** The part of expo-file-system that the adapters use, and the app's directories. */
export interface FileSystem {
  /** The first segment is a URI. The others are plain text, which the constructor percent-encodes. */
  readonly File: new (...segments: string[]) => FileEntry;
  readonly Directory: new (...segments: string[]) => DirectoryEntry;
  readonly FileMode: Record<'ReadOnly' | 'WriteOnly', FileMode>;
  /** The root of every StoredPath. Never persisted, because iOS moves the app's container in an update. */
  readonly storageUri: string;
  readonly cacheUri: string;
  getFreeBytes(): number;
}

interface Entry {
  readonly uri: string;
  readonly name: string;
  readonly exists: boolean;
  /** Throws if the entry does not exist. Deletes a directory with its contents. */
  delete(): void;
}

export interface FileEntry extends Entry {
  readonly size: number;
  readonly parentDirectory: DirectoryEntry;
  create(options: { intermediates: boolean; overwrite: boolean }): void;
  open(mode: FileMode): FileHandle;
  copy(destination: Entry): Promise<void>;
  /** Afterwards, this object refers to `destination`. */
  move(destination: Entry): Promise<void>;
}

export interface DirectoryEntry extends Entry {
  create(options: { intermediates: boolean; idempotent: boolean }): void;
  list(): Entry[];
}

export interface FileHandle {
  offset: number | null;
  readBytes(length: number): Uint8Array;
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** iOS reports a full disk only in localized text, so a failed write with less than this left counts as one. */
const FULL_DISK_FREE_BYTES = 32 * 2 ** 20;
const FULL_DISK_MESSAGE = /ENOSPC|no space left|enough space/i;

export function getStoredFile({ File, storageUri }: FileSystem, path: StoredPath): FileEntry {
  return new File(storageUri, path);
}

export function ensureDirectory(directory: DirectoryEntry): void {
  directory.create({ intermediates: true, idempotent: true });
}

export function removeEntry(entry: Entry): void {
  if (entry.exists) entry.delete();
}

/** Makes `file` a valid target for `copy` and `move`, which need its directory and refuse to overwrite. */
export function prepareDestination(file: FileEntry): FileEntry {
  ensureDirectory(file.parentDirectory);
  removeEntry(file);
  return file;
}

/** Classifies the failure of an operation that writes to disk. */
export function toWriteError(fileSystem: FileSystem, error: unknown, fallbackCode?: ErrorCode): AppError {
  const appError = toAppError(error, fallbackCode);
  const isDiskFull =
    FULL_DISK_MESSAGE.test(appError.message) || fileSystem.getFreeBytes() < FULL_DISK_FREE_BYTES;
  return isDiskFull ? new AppError('notEnoughSpace', appError.message, { cause: error }) : appError;
}
