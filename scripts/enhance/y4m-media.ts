import type { FileStore } from '../../src/domain/ports/files';
import type { Media, OutputOptions, VideoOutput } from '../../src/domain/ports/media';
import type { VideoInfo } from '../../src/domain/video';

export type OutputFiles = Pick<FileStore, 'openWriter' | 'remove'>;

/** Wraps `media` so that outputs hold the frames that the encoder would receive, as YUV4MPEG2. */
export function createY4mMedia(media: Media, files: OutputFiles): Media {
  return {
    getEncoderSupport: () => media.getEncoderSupport(),
    async openInput(path) {
      const input = await media.openInput(path);
      return {
        info: input.info,
        alignRange: (range) => input.alignRange(range),
        readFrames: (range) => input.readFrames(range),
        createOutput: (options) => createY4mOutput(files, input.info, options),
        close: () => input.close(),
      };
    },
  };
}

async function createY4mOutput(
  files: OutputFiles,
  info: VideoInfo,
  { basePath, size, fps }: OutputOptions,
): Promise<VideoOutput> {
  const path = `${basePath}.y4m`;
  const writer = await files.openWriter(path);
  const textEncoder = new TextEncoder();
  let byteCount = 0;

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    await writer.write(bytes, byteCount);
    byteCount += bytes.length;
  }

  const sampling = info.bitDepth === 10 ? '420p10' : '420mpeg2';
  const range = info.color.fullRange ? 'FULL' : 'LIMITED';
  const header = `YUV4MPEG2 W${size.width} H${size.height} F${formatRate(fps)} Ip A1:1 C${sampling} XCOLORRANGE=${range}\n`;
  await appendBytes(textEncoder.encode(header));

  return {
    path,
    pixelFormat: info.bitDepth === 10 ? 'I420P10' : 'I420',
    async writeFrame(frame) {
      await appendBytes(textEncoder.encode('FRAME\n'));
      await appendBytes(frame.data);
    },
    async finish() {
      await writer.close();
      return byteCount;
    },
    async abort() {
      // Closing fails if the writer is already closed or has failed; the file goes either way.
      await writer.close().catch(() => {});
      await files.remove(path);
    },
  };
}

function formatRate(fps: number): string {
  const milliFps = Math.round(fps * 1000);
  return milliFps % 1000 === 0 ? `${milliFps / 1000}:1` : `${Math.round(fps * 1001)}:1001`;
}
