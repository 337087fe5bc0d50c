import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import type { FixtureName } from '../../../test/fixtures/recipes';
import { createStubCodecs } from '../../../test/support/media-codecs';
import { copyVideo, openBytes } from '../../../test/support/media-copy';
import { setEditList } from '../../../test/support/media-edits';
import { readFixture } from '../../../test/support/media-fixtures';
import { createMemoryFileStore } from '../../../test/support/memory-file-store';
import { AppError, type ErrorCode } from '../../domain/errors';
import { concatBytes, encodeLatin1 } from '../bitstream/bytes';
import { createMedia } from './media';

const SEED = 20_270_108;

describe('openInput', () => {
  it.each<[FixtureName, ErrorCode]>([
    ['encrypted.mp4', 'drmProtected'],
    ['audio-only.mp4', 'noVideoTrack'],
    ['mpeg4.avi', 'unsupportedCodec'],
    ['mpeg2.m2ts', 'unsupportedCodec'],
    ['mjpeg.mov', 'unsupportedCodec'],
    ['rgb.mp4', 'unsupportedCodec'],
  ])('rejects %s with %s', async (name, code) => {
    await expect(openBytes(readFixture(name))).rejects.toMatchObject({ code });
  });

  it('rejects an empty file', async () => {
    await expect(openBytes(new Uint8Array())).rejects.toMatchObject({ code: 'emptyFile' });
  });

  it('rejects a file that is not video', async () => {
    const text = Uint8Array.from(encodeLatin1('Not a video. '.repeat(100)));
    await expect(openBytes(text)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('names the codec that the device cannot decode', async () => {
    const codecs = { ...createStubCodecs(), canDecode: async () => false };
    await expect(openBytes(readFixture('hdr10-hevc.mp4'), codecs)).rejects.toMatchObject({
      code: 'unsupportedCodec',
      message: expect.stringContaining('hevc'),
    });
  });

  it('rejects an edit list that changes the playback rate', async () => {
    const slowed = setEditList(readFixture('ntsc.mp4'), [[0, 1]], 0.5);
    await expect(openBytes(slowed)).rejects.toMatchObject({ code: 'unsupportedCodec' });
  });

  it('rejects a transport stream whose timestamps restart', async () => {
    const stream = readFixture('flash-beep.m2ts');
    await expect(openBytes(concatBytes([stream, stream]))).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('closes the file after a rejection', async () => {
    const files = createMemoryFileStore({ source: readFixture('audio-only.mp4') });
    const reader = { ...(await files.openReader('source')), close: vi.fn() };
    const media = createMedia({ ...files, openReader: async () => reader }, createStubCodecs());
    await expect(media.openInput('source')).rejects.toThrow();
    expect(reader.close).toHaveBeenCalledOnce();
  });

  it("accepts a vendor's trailer after the last box", async () => {
    const input = await openBytes(
      concatBytes([readFixture('ntsc.mp4'), encodeLatin1('Vendor trailer data')]),
    );
    expect(input.info.durationMs).toBe(1001);
  });

  it.each<FixtureName>(['edit-list.mp4', 'flash-beep-pcm.mov', 'flash-beep-ac3.mkv'])(
    'reports %s as truncated wherever it is cut',
    async (name) => {
      const bytes = readFixture(name);
      const property = fc.asyncProperty(fc.integer({ min: 8, max: bytes.length - 1 }), async (length) => {
        await expect(openBytes(bytes.subarray(0, length))).rejects.toMatchObject({ code: 'truncated' });
      });
      await fc.assert(property, { seed: SEED });
    },
  );

  it('reports a fragmented file that is cut inside a fragment as truncated', async () => {
    const bytes = readFixture('flash-beep-fragmented.mp4');
    await expect(openBytes(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({ code: 'truncated' });
  });
});

describe('a corrupted file', () => {
  it.each<FixtureName>([
    'two-audio-tracks.mp4',
    'date-location-apple.mov',
    'hdr10-av1.mp4',
    'odd-size.webm',
    'smaller.m2ts',
  ])('derived from %s is exported or rejected with an AppError', async (name) => {
    const bytes = readFixture(name);
    const mutation = fc.record({ index: fc.noBias(fc.nat(bytes.length - 1)), value: fc.nat(255) });
    const property = fc.asyncProperty(
      fc.array(mutation, { minLength: 5, maxLength: 20 }),
      async (mutations) => {
        const corrupted = bytes.slice();
        for (const { index, value } of mutations) corrupted[index] = value;
        await copyVideo(corrupted).catch((error) => expect(error).toBeInstanceOf(AppError));
      },
    );
    await fc.assert(property, { seed: SEED });
  });
});
