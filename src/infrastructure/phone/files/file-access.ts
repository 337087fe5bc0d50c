import { AppError } from '../../../domain/errors';
import type { FileReader, FileWriter } from '../../../domain/ports/files';
import { toWriteError, type FileEntry, type FileHandle, type FileSystem } from './file-system';

export function openFileReader(fileSystem: FileSystem, file: FileEntry): FileReader {
  if (!file.exists) throw new AppError('sourceMissing', `No file at ${file.uri}`);
  const handle = new GuardedHandle(file.open(fileSystem.FileMode.ReadOnly));
  return {
    size: file.size,
    read: async (start, end) => handle.seek(start).readBytes(end - start),
    close: () => handle.close(),
  };
}

/** Creates `file` and its directory, or truncates it. */
export function openFileWriter(fileSystem: FileSystem, file: FileEntry): FileWriter {
  function runWrite<Result>(operation: () => Result): Result {
    try {
      return operation();
    } catch (error) {
      throw toWriteError(fileSystem, error);
    }
  }

  const handle = runWrite(() => {
    file.create({ intermediates: true, overwrite: true });
    return new GuardedHandle(file.open(fileSystem.FileMode.WriteOnly));
  });
  return {
    write: async (data, position) => runWrite(() => handle.seek(position).writeBytes(data)),
    close: async () => runWrite(() => handle.close()),
  };
}

/**
 * On iOS, seeking a closed handle raises an Objective-C exception that ends the app. A demuxer's read-ahead
 * can outlive `close`, so such a call must fail before it reaches native code.
 */
class GuardedHandle {
  private isClosed = false;

  constructor(private readonly handle: FileHandle) {}

  seek(offset: number): FileHandle {
    if (this.isClosed) throw new AppError('cancelled', `Cannot seek to offset ${offset} of a closed file`);
    this.handle.offset = offset;
    return this.handle;
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.handle.close();
  }
}
