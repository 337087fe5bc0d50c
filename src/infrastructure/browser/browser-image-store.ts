import type { ImageStore, RgbaImage } from '../../domain/ports/files';
import type { PrivateFileStore } from './private-file-store';

const JPEG_QUALITY = 0.85;

export function createBrowserImageStore(files: PrivateFileStore): ImageStore {
  return {
    createImage: async (image) => URL.createObjectURL(await encodeImage(image, { type: 'image/png' })),
    releaseImage: async (uri) => URL.revokeObjectURL(uri),
    async saveJpeg(image, path) {
      await files.writeBlob(path, await encodeImage(image, { type: 'image/jpeg', quality: JPEG_QUALITY }));
    },
  };
}

function encodeImage({ data, width, height }: RgbaImage, options: ImageEncodeOptions): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
  return canvas.convertToBlob(options);
}
