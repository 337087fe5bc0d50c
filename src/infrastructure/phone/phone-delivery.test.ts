import { afterEach, expect, it, vi } from 'vitest';
import { createTestStorage, FULL_DISK_ERROR } from '../../../test/phone/support/test-storage';
import { createPhoneDelivery } from './phone-delivery';

const OUTPUT_PATH = 'outputs/1.mp4';

function createTestDelivery() {
  const storage = createTestStorage({ [OUTPUT_PATH]: 'video' });
  const system = {
    requestAddPermission: vi.fn(async () => true),
    addToLibrary: vi.fn(async () => {}),
    openShareSheet: vi.fn(async () => {}),
  };
  const delivery = createPhoneDelivery(storage.fileSystem, system);
  const saveVideo = (path = OUTPUT_PATH) =>
    delivery.saveVideo(path, 'Beach 🌊.mp4', { needsConfirmation: true });
  return { ...storage, system, delivery, saveVideo };
}

afterEach(() => vi.restoreAllMocks());

it('saves the video under its display name', async () => {
  const { saveVideo, system, getUri } = createTestDelivery();
  expect(await saveVideo()).toBe('confirmed');
  expect(system.addToLibrary).toHaveBeenCalledWith(getUri('cache/save/Beach 🌊.mp4'));
});

it('leaves only the output after a save', async () => {
  const { saveVideo, readContents } = createTestDelivery();
  await saveVideo();
  expect(readContents()).toEqual({ [OUTPUT_PATH]: 'video' });
});

it('saves the output itself if there is no space for a named copy', async () => {
  const { saveVideo, system, fileSystem, getUri } = createTestDelivery();
  vi.spyOn(fileSystem.File.prototype, 'copy').mockRejectedValue(FULL_DISK_ERROR);
  await saveVideo();
  expect(system.addToLibrary).toHaveBeenCalledWith(getUri(OUTPUT_PATH));
});

it('reports a denied permission as savePermissionDenied', async () => {
  const { saveVideo, system } = createTestDelivery();
  system.requestAddPermission.mockResolvedValue(false);
  await expect(saveVideo()).rejects.toMatchObject({ code: 'savePermissionDenied' });
});

it('reports an error of the photo library as saveFailed', async () => {
  const { saveVideo, system } = createTestDelivery();
  system.addToLibrary.mockRejectedValue(new Error('PHPhotosErrorDomain 3302'));
  await expect(saveVideo()).rejects.toMatchObject({ code: 'saveFailed' });
});

it('reports a deleted output as outputMissing', async () => {
  await expect(createTestDelivery().saveVideo('outputs/2.mp4')).rejects.toMatchObject({
    code: 'outputMissing',
  });
});

it('replaces the characters that a file name cannot hold', async () => {
  const { delivery, system, getUri } = createTestDelivery();
  await delivery.shareVideo(OUTPUT_PATH, '24/7 "live".mp4');
  expect(system.openShareSheet).toHaveBeenCalledWith(getUri('cache/share/24_7 _live_.mp4'));
});

it('keeps only the latest shared copy', async () => {
  const { delivery, readContents } = createTestDelivery();
  await delivery.shareVideo(OUTPUT_PATH, 'First.mp4');
  await delivery.shareVideo(OUTPUT_PATH, 'Second.mp4');
  expect(readContents()).toEqual({ [OUTPUT_PATH]: 'video', 'cache/share/Second.mp4': 'video' });
});
