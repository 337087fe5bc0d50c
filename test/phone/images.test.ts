import { fileURLToPath } from 'node:url';
import { expect, it, vi } from 'vitest';
import { createPhoneImageStore } from '../../src/infrastructure/phone/files/phone-image-store';
import { runFfmpeg } from './support/clips';
import { createTestStorage } from './support/test-storage';

const IMAGE = {
  width: 3,
  height: 2,
  data: Uint8Array.from({ length: 24 }, (_, index) => (index % 4 === 3 ? 255 : index * 10)),
};

it.each(['bmp', 'tiff'] as const)(
  'writes a %s file that another decoder reads back exactly',
  async (format) => {
    const uri = await createPhoneImageStore(createTestStorage().fileSystem, format, vi.fn()).createImage(
      IMAGE,
    );
    const pixels = runFfmpeg(['-i', fileURLToPath(uri), '-pix_fmt', 'rgba', '-f', 'rawvideo', '-']);
    expect([...pixels]).toEqual([...IMAGE.data]);
  },
);

it('deletes released images and those of an earlier run', async () => {
  const { fileSystem, readContents } = createTestStorage({ 'cache/images/old.bmp': '' });
  const images = createPhoneImageStore(fileSystem, 'bmp', vi.fn());
  await images.releaseImage(await images.createImage(IMAGE));
  expect(readContents()).toEqual({});
});
