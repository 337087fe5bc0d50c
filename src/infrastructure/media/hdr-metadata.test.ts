import { describe, expect, it } from 'vitest';
import type { FixtureName } from '../../../test/fixtures/recipes';
import { createStubCodecs } from '../../../test/support/media-codecs';
import { copyVideo } from '../../../test/support/media-copy';
import { addSampleEntryBox, searchBox } from '../../../test/support/media-edits';
import { probeVideo } from '../../../test/support/media-facts';
import { readFixture } from '../../../test/support/media-fixtures';
import { decodeLatin1, readUint } from '../bitstream/bytes';
import { encodeBox } from './mp4/boxes';

function createDolbyVisionFile(profile: number, compatibilityId: number): Uint8Array {
  const levelOneWithRpu = 0b1101;
  const record = [1, 0, profile << 1, levelOneWithRpu, compatibilityId << 4];
  return addSampleEntryBox(
    readFixture('hlg-hevc-broadcast.mp4'),
    encodeBox('dvvC', record, new Uint8Array(19)),
  );
}

describe('an export', () => {
  it.each<FixtureName>(['hlg-vp9.webm', 'hdr10-hevc-sdr-container.mp4', 'bars-full-range-p3.mp4'])(
    'keeps the colour of %s',
    async (name) => {
      const { color, hdr } = await probeVideo(readFixture(name));
      expect(await probeVideo((await copyVideo(readFixture(name))).bytes)).toMatchObject({ color, hdr });
    },
  );

  it('tags an untagged SD clip as BT.601', async () => {
    const { bytes } = await copyVideo(readFixture('bars-untagged-sd.mp4'));
    expect(decodeLatin1(searchBox(bytes, 'colr')!)).toBe('nclx\0\x06\0\x01\0\x06\0');
  });

  it.each<FixtureName>(['hdr10-hevc.mp4', 'hdr10-av1.mp4'])(
    'moves the mastering metadata of %s into boxes',
    async (name) => {
      const { bytes } = await copyVideo(readFixture(name));
      const mastering = searchBox(bytes, 'mdcv')!;
      const lightLevel = searchBox(bytes, 'clli')!;
      const chromaticities = Array.from({ length: 8 }, (_, index) => readUint(mastering, 2 * index, 2));
      expect(chromaticities).toEqual([13_250, 34_500, 7500, 3000, 34_000, 16_000, 15_635, 16_450]);
      expect([readUint(mastering, 16, 4), readUint(mastering, 20, 4)]).toEqual([10_000_000, 50]);
      expect([readUint(lightLevel, 0, 2), readUint(lightLevel, 2, 2)]).toEqual([1000, 400]);
    },
  );

  it('keeps a mastering box that only the container has', async () => {
    const payload = Uint8Array.from({ length: 24 }, (_, index) => index + 1);
    const source = addSampleEntryBox(readFixture('hlg-vp9-rotated.mp4'), encodeBox('mdcv', payload));
    expect(searchBox((await copyVideo(source)).bytes, 'mdcv')).toEqual(payload);
  });
});

describe('Dolby Vision', () => {
  it('keeps its record where the encoder writes the profile', async () => {
    const source = createDolbyVisionFile(8, 4);
    const { bytes } = await copyVideo(source, {}, createStubCodecs(['8.4']));
    expect(await probeVideo(bytes)).toMatchObject({ hdr: 'dolbyVision', dolbyVisionProfile: '8.4' });
    expect(searchBox(bytes, 'dvvC')).toEqual(searchBox(source, 'dvvC'));
  });

  it('becomes its base layer where the encoder does not', async () => {
    const { bytes } = await copyVideo(createDolbyVisionFile(8, 4));
    expect(await probeVideo(bytes)).toMatchObject({ hdr: 'hlg', dolbyVisionProfile: undefined });
  });

  it.each([5, 10])('is rejected in profile %i.0, which has no compatible base layer', async (profile) => {
    await expect(probeVideo(createDolbyVisionFile(profile, 0))).rejects.toMatchObject({
      code: 'unsupportedDolbyVision',
    });
  });
});
