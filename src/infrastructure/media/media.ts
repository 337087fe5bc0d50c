import { Logging, LogLevel } from 'mediabunny';
import type { VideoCodecs } from '../../domain/ports/codecs';
import type { FileStore } from '../../domain/ports/files';
import type { Media } from '../../domain/ports/media';
import { openClip } from './input/clip';
import { alignRange, readFrames } from './input/frame-reader';
import { createVideoOutput } from './output/video-output';

/** Demuxes and muxes with mediabunny, and leaves decoding and encoding to `codecs`. */
export function createMedia(
  files: Pick<FileStore, 'openReader' | 'openWriter' | 'remove'>,
  codecs: VideoCodecs,
): Media {
  // mediabunny logs codecs, edit lists and damaged data that this module handles or reports itself.
  Logging.level = LogLevel.Silent;
  return {
    async openInput(path) {
      const clip = await openClip(await files.openReader(path), codecs);
      return {
        info: clip.info,
        alignRange: (range) => alignRange(clip, range),
        readFrames: (range) => readFrames(clip, codecs, range),
        createOutput: (options) => createVideoOutput({ clip, files, codecs }, options),
        close: clip.close,
      };
    },
    getEncoderSupport: () => codecs.getEncoderSupport(),
  };
}
