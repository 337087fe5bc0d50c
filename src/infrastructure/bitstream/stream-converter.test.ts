import { describe, expect, it } from 'vitest';
import type { FixtureName } from '../../../test/fixtures/recipes';
import { searchBox } from '../../../test/support/media-edits';
import { readMediaFacts } from '../../../test/support/media-facts';
import { readFixture } from '../../../test/support/media-fixtures';
import type { VideoCodec } from '../../domain/ports/codecs';
import { AV1_RECORD_HEADER_SIZE, parseAv1KeyFrame } from './av1';
import { splitAnnexB, splitLengthPrefixed } from './nal-units';
import { createStreamConverter } from './stream-converter';

async function convertFixture(name: FixtureName, codec: VideoCodec, description?: Uint8Array) {
  const { info, video } = await readMediaFacts(readFixture(name));
  const config = { ...info, codec, codecString: '', description };
  return { packets: video.packets, converter: createStreamConverter(config, video.packets[0]!.data) };
}

describe('createStreamConverter', () => {
  it('turns Annex B into a decoder record and length-prefixed packets', async () => {
    const { packets, converter } = await convertFixture('smaller.m2ts', 'avc');
    const { data } = packets[1]!;
    expect(converter.config.codecString).toBe('avc1.64000a');
    expect(splitLengthPrefixed(converter.convertPacket({ data, isKeyFrame: false }))).toEqual(
      splitAnnexB(data),
    );
  });

  it('adds the sequence header to an av1C record that lacks it', async () => {
    const bareRecord = searchBox(readFixture('hdr10-av1.mp4'), 'av1C')!.subarray(0, AV1_RECORD_HEADER_SIZE);
    const { converter } = await convertFixture('hdr10-av1.mp4', 'av1', bareRecord);
    const obus = converter.config.description!.subarray(AV1_RECORD_HEADER_SIZE);
    expect(parseAv1KeyFrame(obus)).toMatchObject({ bitDepth: 10 });
  });
});
