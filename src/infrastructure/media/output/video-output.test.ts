import { describe, expect, it, vi } from 'vitest';
import type { FixtureName } from '../../../../test/fixtures/recipes';
import { createStubCodecs } from '../../../../test/support/media-codecs';
import { writeFrames } from '../../../../test/support/media-copy';
import { readFixture } from '../../../../test/support/media-fixtures';
import { createMemoryFileStore, type MemoryFileStore } from '../../../../test/support/memory-file-store';
import { AppError } from '../../../domain/errors';
import type { FrameEncoder } from '../../../domain/ports/codecs';
import { createMedia } from '../media';

type EncoderOverride = (encoder: FrameEncoder) => Partial<FrameEncoder>;

function createFiles(name: FixtureName = 'edit-list.mp4'): MemoryFileStore {
  return createMemoryFileStore({ source: readFixture(name) });
}

/** Calls `beforeWrite` with the index of each write. */
function observeWrites(files: MemoryFileStore, beforeWrite: (index: number) => void): MemoryFileStore {
  let writeCount = 0;
  return {
    ...files,
    async openWriter(path) {
      const writer = await files.openWriter(path);
      return {
        ...writer,
        async write(data, position) {
          beforeWrite(writeCount++);
          await writer.write(data, position);
        },
      };
    },
  };
}

async function startExport(files: MemoryFileStore, overrideEncoder: EncoderOverride = () => ({})) {
  const codecs = createStubCodecs();
  const media = createMedia(files, {
    ...codecs,
    async createEncoder(request) {
      const encoder = await codecs.createEncoder(request);
      return { ...encoder, ...overrideEncoder(encoder) };
    },
  });
  return writeFrames(await media.openInput('source'));
}

async function runExport(files: MemoryFileStore, overrideEncoder?: EncoderOverride): Promise<number> {
  return (await startExport(files, overrideEncoder)).finish();
}

describe('a video output', () => {
  it('reports the size of the finished file', async () => {
    const files = createFiles();
    expect(await runExport(files)).toBe(files.contents.get('output.mp4')!.length);
  });

  it('is on disk, but for its last chunk and its index, before it is finished', async () => {
    const files = createFiles('flash-beep-20s.mp4');
    const output = await startExport(files);
    const writtenByteCount = files.contents.get(output.path)!.length;
    expect(writtenByteCount / (await output.finish())).toBeGreaterThan(0.9);
  });

  it('releases the encoder and leaves no file when it is aborted', async () => {
    const files = createFiles();
    const close = vi.fn();
    await (await startExport(files, () => ({ close }))).abort();
    expect(close).toHaveBeenCalledOnce();
    expect([...files.contents.keys()]).toEqual(['source']);
  });

  it('leaves no file when it is aborted after it finished', async () => {
    const files = createFiles();
    const output = await startExport(files);
    await output.finish();
    await output.abort();
    expect([...files.contents.keys()]).toEqual(['source']);
  });

  it.each<FixtureName>(['edit-list.mp4', 'flash-beep-vorbis.webm'])(
    'of %s fails with notEnoughSpace and leaves no file, at whichever write the disk fills',
    async (name) => {
      const writeIndices: number[] = [];
      await runExport(observeWrites(createFiles(name), (index) => writeIndices.push(index)));

      for (const failingIndex of writeIndices) {
        const files = observeWrites(createFiles(name), (index) => {
          if (index >= failingIndex) throw new AppError('notEnoughSpace', 'The disk is full');
        });
        await expect(runExport(files)).rejects.toMatchObject({ code: 'notEnoughSpace' });
        expect([...files.contents.keys()]).toEqual(['source']);
      }
    },
  );

  it('fails and leaves no file after an encoder error', async () => {
    const files = createFiles();
    const result = runExport(files, () => ({ flush: () => Promise.reject(new Error('Hardware reset')) }));
    await expect(result).rejects.toMatchObject({ code: 'encoderFailed' });
    expect([...files.contents.keys()]).toEqual(['source']);
  });

  it('fails when the encoder drops a frame', async () => {
    const result = runExport(createFiles(), (encoder) => ({
      encode: async (frame) => (frame.timestampUs === 1_000_000 ? [] : encoder.encode(frame)),
    }));
    await expect(result).rejects.toMatchObject({ code: 'encoderFailed' });
  });
});
