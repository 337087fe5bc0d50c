import { expect, it } from 'vitest';
import { createStubCodecs } from '../../../test/support/media-codecs';
import { copyVideo, writeFrames } from '../../../test/support/media-copy';
import { readMediaFacts } from '../../../test/support/media-facts';
import { readFixture } from '../../../test/support/media-fixtures';
import { createMemoryFileStore } from '../../../test/support/memory-file-store';
import type { VideoCodecs } from '../../domain/ports/codecs';
import type { FileReader, FileWriter } from '../../domain/ports/files';
import { createMedia } from './media';

const ZERO_BLOCK = new Uint8Array(2 ** 16);
/** 580 of these exceed 4 GiB before the 20 s fixture's last second. */
const LARGE_PACKET = new Uint8Array(8_000_000);

/** A file in memory that stores only the blocks with a non-zero byte. */
function createSparseFile(): FileReader & FileWriter {
  const blocks: { position: number; data: Uint8Array }[] = [];
  let size = 0;
  return {
    get size() {
      return size;
    },
    async write(data, position) {
      size = Math.max(size, position + data.length);
      for (let offset = 0; offset < data.length; offset += ZERO_BLOCK.length) {
        const block = data.subarray(offset, offset + ZERO_BLOCK.length);
        if (Buffer.compare(block, ZERO_BLOCK) !== 0)
          blocks.push({ position: position + offset, data: block.slice() });
      }
    },
    async read(start, end) {
      const bytes = new Uint8Array(end - start);
      for (const { position, data } of blocks.filter((block) => block.position < end)) {
        bytes.set(
          data.subarray(Math.max(0, start - position), end - position),
          Math.max(0, position - start),
        );
      }
      return bytes;
    },
    async close() {},
  };
}

/** Codecs whose encoder follows each second's key frame with large packets of zeros. */
function createHighBitrateCodecs(codecs: VideoCodecs): VideoCodecs {
  return {
    ...codecs,
    async createEncoder(request) {
      const encoder = await codecs.createEncoder(request);
      return {
        ...encoder,
        encode: async (frame) =>
          frame.timestampUs % 1_000_000 === 0
            ? encoder.encode(frame)
            : [{ ...frame, data: LARGE_PACKET, isKeyFrame: false }],
      };
    },
  };
}

it('writes a file over 4 GiB, and exports its last second', async () => {
  const source = readFixture('flash-beep-20s.mp4');
  const files = createMemoryFileStore({ source });
  const largeFile = createSparseFile();
  const codecs = createStubCodecs();
  const writingMedia = createMedia(
    { ...files, openWriter: async () => largeFile },
    createHighBitrateCodecs(codecs),
  );
  const largeOutput = await writeFrames(await writingMedia.openInput('source'));
  expect(await largeOutput.finish()).toBeGreaterThan(2 ** 32);

  const range = { startUs: 19_000_000, endUs: 20_000_000 };
  const readingMedia = createMedia({ ...files, openReader: async () => largeFile }, createStubCodecs());
  await (await writeFrames(await readingMedia.openInput('large'), { range })).finish();

  const actual = await readMediaFacts(files.contents.get('output.mp4')!);
  const expected = await readMediaFacts((await copyVideo(source, { range }, codecs)).bytes);
  expect([actual.video, actual.audioTracks]).toEqual([expected.video, expected.audioTracks]);
});
