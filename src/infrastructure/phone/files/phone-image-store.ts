import type { ImageStore, RgbaImage } from '../../../domain/ports/files';
import { buildBmpHeader } from './bmp-header';
import { openFileWriter } from './file-access';
import { getStoredFile, prepareDestination, removeEntry, toWriteError, type FileSystem } from './file-system';
import { buildTiffHeader } from './tiff-header';

/** Writes a JPEG copy of the image file at `uri` to the cache, and returns the copy's URI. */
export type JpegConverter = (uri: string) => Promise<string>;

/**
 * Unlike PNG, these formats have no checksum or row filter, so JavaScript never touches a pixel. RGBA is TIFF's
 * own sample order, which iOS reads. Android reads no TIFF, but honours a BMP's channel masks.
 */
export type ImageFormat = 'tiff' | 'bmp';

const HEADER_BUILDERS = { tiff: buildTiffHeader, bmp: buildBmpHeader };

/** Keeps images as files in the cache. Deletes those that an earlier run of the app left. */
export function createPhoneImageStore(
  fileSystem: FileSystem,
  format: ImageFormat,
  convertToJpeg: JpegConverter,
): ImageStore {
  const { Directory, File, cacheUri } = fileSystem;
  const directory = new Directory(cacheUri, 'images');
  removeEntry(directory);
  // Image views cache by URI, also across runs, so a name is never used twice.
  const namePrefix = Date.now().toString(36);
  let imageCount = 0;

  async function createImage(image: RgbaImage): Promise<string> {
    const file = new File(directory.uri, `${namePrefix}-${imageCount++}.${format}`);
    const header = HEADER_BUILDERS[format](image);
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
