import { afterEach, expect, it, vi } from 'vitest';
import { createTestStorage, FULL_DISK_ERROR } from '../../../test/phone/support/test-storage';
import type { FileSystem } from './files/file-system';
import { createPhonePicker, type PickedFile } from './phone-picker';

function createPicker(fileSystem: FileSystem, pickFile: () => Promise<PickedFile | null>) {
  return createPhonePicker(fileSystem, { photos: pickFile, files: pickFile, sample: vi.fn() });
}

async function pickExistingFile(overrides: Partial<PickedFile>) {
  const storage = createTestStorage({ 'inbox/a1.mov': 'video' });
  const pickedFile = {
    uri: storage.getUri('inbox/a1.mov'),
    fileName: 'Beach.mov',
    isTemporaryCopy: true,
    ...overrides,
  };
  const video = await createPicker(storage.fileSystem, async () => pickedFile).pickVideo('files');
  return { ...storage, video: video! };
}

afterEach(() => vi.restoreAllMocks());

it("moves the picker's own copy into storage", async () => {
  const { video, readContents } = await pickExistingFile({ isTemporaryCopy: true });
  await video.copyTo('sources/1.mov');
  expect(readContents()).toEqual({ 'sources/1.mov': 'video' });
});

it("copies the user's original and leaves it in place", async () => {
  const { video, readContents } = await pickExistingFile({ isTemporaryCopy: false });
  await video.copyTo('sources/1.mov');
  expect(readContents()).toEqual({ 'inbox/a1.mov': 'video', 'sources/1.mov': 'video' });
});

it('keeps the original and no partial copy when the disk fills up', async () => {
  const { video, fileSystem, getUri, readContents } = await pickExistingFile({ isTemporaryCopy: false });
  vi.spyOn(fileSystem.File.prototype, 'copy').mockImplementation(async () => {
    new fileSystem.File(getUri('sources/1.mov')).create({ intermediates: false, overwrite: false });
    throw FULL_DISK_ERROR;
  });

  await expect(video.copyTo('sources/1.mov')).rejects.toMatchObject({ code: 'notEnoughSpace' });
  expect(readContents()).toEqual({ 'inbox/a1.mov': 'video' });
});

it('names a video whose name the picker does not know', async () => {
  const { video } = await pickExistingFile({ fileName: undefined });
  expect(video.fileName).toBe('Video.mov');
});

it('resolves to null when the picker is dismissed', async () => {
  expect(await createPicker(createTestStorage().fileSystem, async () => null).pickVideo('photos')).toBeNull();
});

it.each([
  { nativeCode: 'ERR_USER_REJECTED_PERMISSIONS', code: 'importPermissionDenied' },
  { nativeCode: 'ERR_FAILED_TO_READ_VIDEO', code: 'unreadable' },
])('reports $nativeCode as $code', async ({ nativeCode, code }) => {
  const error = Object.assign(new Error('The picker failed'), { code: nativeCode });
  const picker = createPicker(createTestStorage().fileSystem, () => Promise.reject(error));
  await expect(picker.pickVideo('photos')).rejects.toMatchObject({ code });
});

it('deletes the copies that an earlier run left in the cache', () => {
  const { fileSystem, readContents } = createTestStorage({ 'cache/ImagePicker/old.mov': 'video' });
  createPicker(fileSystem, async () => null);
  expect(readContents()).toEqual({});
});
