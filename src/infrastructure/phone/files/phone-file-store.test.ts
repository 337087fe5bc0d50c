import { afterEach, expect, it, vi } from 'vitest';
import { NodeFileHandle } from '../../../../dev/phone/node-file-system';
import { createTestStorage } from '../../../../test/phone/support/test-storage';
import { createPhoneFileStore } from './phone-file-store';

function createTestStore(contents?: Record<string, string>) {
  const storage = createTestStorage(contents);
  return { ...storage, files: createPhoneFileStore(storage.fileSystem) };
}

afterEach(() => vi.restoreAllMocks());

it('writes at any position of a truncated file', async () => {
  const { files, readContents } = createTestStore({ 'outputs/1.mp4': 'previous contents' });
  const writer = await files.openWriter('outputs/1.mp4');
  await writer.write(Buffer.from('....mdat'), 0);
  await writer.write(Buffer.from('size'), 0);
  await writer.close();
  expect(readContents()).toEqual({ 'outputs/1.mp4': 'sizemdat' });
});

it('reads a byte range', async () => {
  const reader = await createTestStore({ 'sources/1.mp4': '0123456789' }).files.openReader('sources/1.mp4');
  const bytes = await reader.read(2, 5);
  reader.close();
  expect(Buffer.from(bytes).toString()).toBe('234');
});

it('rejects a read after close without touching the native handle', async () => {
  const reader = await createTestStore({ 'sources/1.mp4': '0123' }).files.openReader('sources/1.mp4');
  reader.close();
  await expect(reader.read(0, 1)).rejects.toMatchObject({ code: 'cancelled' });
});

it('reports a missing file as sourceMissing', async () => {
  await expect(createTestStore().files.openReader('sources/1.mp4')).rejects.toMatchObject({
    code: 'sourceMissing',
  });
});

it('lists paths relative to the storage root', async () => {
  expect(await createTestStore({ 'outputs/1.mp4': '' }).files.list('outputs')).toEqual(['outputs/1.mp4']);
});

it('ignores the removal of a missing file', async () => {
  await expect(createTestStore().files.remove('outputs/1.mp4')).resolves.toBeUndefined();
});

it('recognises a full disk from the free space when the message is localized', async () => {
  const { files, fileSystem } = createTestStore();
  vi.spyOn(fileSystem, 'getFreeBytes').mockReturnValue(0);
  vi.spyOn(NodeFileHandle.prototype, 'writeBytes').mockImplementation(() => {
    throw new Error('Die Datei konnte nicht gesichert werden');
  });
  const writer = await files.openWriter('outputs/1.mp4');
  await expect(writer.write(Uint8Array.of(1), 0)).rejects.toMatchObject({ code: 'notEnoughSpace' });
  await writer.close();
});
