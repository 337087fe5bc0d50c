import type { ImageStore, RgbaImage } from '../../../domain/ports/files';
import { buildBmpHeader } from './bmp-header';
import { openFileWriter } from './file-access';
import { getStoredFile, prepareDestination, removeEntry, toWriteError, type FileSystem } from './file-system';

/** Writes a JPEG copy of the image file at `uri` to the cache, and returns the copy's URI. */
export type JpegConverter = (uri: string) => Promise<string>;

/** Keeps images as BMP files in the cache. Deletes those that an earlier run of the app left. */
export function createPhoneImageStore(fileSystem: FileSystem, convertToJpeg: JpegConverter): ImageStore {
  const { Directory, File, cacheUri } = fileSystem;
  const directory = new Directory(cacheUri, 'images');
  removeEntry(directory);
  // Image views cache by URI, also across runs, so a name is never used twice.
  const namePrefix = Date.now().toString(36);
  let imageCount = 0;

  async function createImage(image: RgbaImage): Promise<string> {
    const file = new File(directory.uri, `${namePrefix}-${imageCount++}.bmp`);
    const header = buildBmpHeader(image);
    const writer = openFileWriter(fileSystem, file);
    try {
      await writer.write(header, 0);
      await writer.write(image.data, header.length);
    } catch (error) {
      removeEntry(file);
      throw error;
    } finally {
      await writer.close();
    }
    return file.uri;
  }

  async function releaseImage(uri: string): Promise<void> {
    removeEntry(new File(uri));
  }

  return {
    createImage,
    releaseImage,
    async saveJpeg(image, path) {
      const bitmapUri = await createImage(image);
      try {
        const jpegFile = new File(await convertToJpeg(bitmapUri));
        await jpegFile.move(prepareDestination(getStoredFile(fileSystem, path)));
      } catch (error) {
        throw toWriteError(fileSystem, error);
      } finally {
        await releaseImage(bitmapUri);
      }
    },
  };
}
