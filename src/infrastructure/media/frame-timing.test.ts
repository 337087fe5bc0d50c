import { describe, expect, it } from 'vitest';
import type { FixtureName } from '../../../test/fixtures/recipes';
import { createStubCodecs } from '../../../test/support/media-codecs';
import { copyVideo, listFrameTimes, openBytes } from '../../../test/support/media-copy';
import { setEditList } from '../../../test/support/media-edits';
import { readMediaFacts } from '../../../test/support/media-facts';
import { readFixture } from '../../../test/support/media-fixtures';
import type { VideoCodecs } from '../../domain/ports/codecs';

const TRANSPORT_PACKET_SIZE = 188;

function openFixture(name: FixtureName, codecs?: VideoCodecs) {
  return openBytes(readFixture(name), codecs);
}

/** Codecs whose decoder outputs only the frames for which `isKept` holds. */
function createLossyCodecs(isKept: (timestampUs: number) => boolean): VideoCodecs {
  const codecs = createStubCodecs();
  return {
    ...codecs,
    async *decode(config, packets) {
      for await (const frame of codecs.decode(config, packets)) if (isKept(frame.timestampUs)) yield frame;
    },
  };
}

describe('readFrames', () => {
  it.each<[FixtureName, number]>([
    ['open-gop-h264.mp4', 60],
    ['open-gop-hevc.mp4', 60],
    ['flash-beep-fragmented.mp4', 90],
    ['flash-beep-vorbis.webm', 90],
    ['flash-beep-ac3.mkv', 90],
    ['flash-beep.m2ts', 90],
    ['variable-rate.mp4', 20],
    ['h263.3gp', 6],
  ])('yields every frame of %s, each lasting until the next', async (name, frameCount) => {
    const frames = await listFrameTimes(await openFixture(name));
    const endTimes = frames.map(({ timestampUs, durationUs }) => timestampUs + durationUs);
    expect(frames).toHaveLength(frameCount);
    expect(frames.slice(1).map(({ timestampUs }) => timestampUs)).toEqual(endTimes.slice(0, -1));
  });

  it.each<FixtureName>(['open-gop-h264.mp4', 'open-gop-hevc.mp4', 'flash-beep.m2ts', 'flash-beep-ac3.mkv'])(
    'seeks to each frame of %s',
    async (name) => {
      const input = await openFixture(name);
      for (const frame of await listFrameTimes(input)) {
        const range = { startUs: frame.timestampUs, endUs: frame.timestampUs + 1 };
        expect(await listFrameTimes(input, range)).toEqual([frame]);
      }
    },
  );

  it('yields the first frame for a range before the video starts', async () => {
    const frames = await listFrameTimes(await openFixture('late-video.mp4'), { startUs: 0, endUs: 1 });
    expect(frames).toMatchObject([{ timestampUs: 500_000 }]);
  });

  it('yields the last frame for a range after the video ends', async () => {
    const range = { startUs: 2_400_000, endUs: 2_500_000 };
    expect(await listFrameTimes(await openFixture('late-video.mp4'), range)).toMatchObject([
      { timestampUs: 1_966_667 },
    ]);
  });

  it('starts a transport stream that was cut inside a GOP at its first key frame', async () => {
    const stream = readFixture('flash-beep.m2ts').subarray(20 * TRANSPORT_PACKET_SIZE);
    expect(await listFrameTimes(await openBytes(stream))).toHaveLength(60);
  });

  it('leaves out the frames on both sides of an edit', async () => {
    const input = await openBytes(setEditList(readFixture('open-gop-h264.mp4'), [[0.2, 1.2]]));
    expect(input.info.durationMs).toBe(1000);
    expect(await listFrameTimes(input)).toHaveLength(30);
  });

  it('starts at 0 with the next frame when an edit leaves only a sliver of its first', async () => {
    const input = await openBytes(setEditList(readFixture('open-gop-h264.mp4'), [[0.225, 1.2]]));
    expect((await listFrameTimes(input))[0]).toEqual({ timestampUs: 0, durationUs: 41_667 });
  });

  it('plays several edits one after another', async () => {
    const input = await openBytes(
      setEditList(readFixture('flash-beep-20s.mp4'), [
        [10, 11],
        [2, 2.5],
      ]),
    );
    const frames = await listFrameTimes(input);
    expect(frames).toHaveLength(45);
    expect(frames[30]).toMatchObject({ timestampUs: 1_000_000 });
  });

  it('fails when the decoder stops early', async () => {
    const input = await openFixture(
      'ntsc.mp4',
      createLossyCodecs((timestampUs) => timestampUs < 500_000),
    );
    await expect(listFrameTimes(input)).rejects.toMatchObject({ code: 'decoderFailed' });
  });

  it('accepts a single packet that holds no frame', async () => {
    const input = await openFixture(
      'square.mp4',
      createLossyCodecs((timestampUs) => timestampUs !== 500_000),
    );
    expect(await listFrameTimes(input)).toHaveLength(44);
  });
});

describe('alignRange', () => {
  it.each<[string, FixtureName, number[], number[]]>([
    [
      'moves each end to the nearest frame boundary',
      'square.mp4',
      [110_000, 1_190_000],
      [100_000, 1_200_000],
    ],
    ['keeps at least one frame', 'square.mp4', [101_000, 102_000], [100_000, 133_333]],
    [
      'keeps audio that starts before and ends after the video',
      'late-video.mp4',
      [200_000, 2_500_000],
      [200_000, 2_500_000],
    ],
    [
      'cuts inside a frame that lasts seconds',
      'variable-rate.mp4',
      [1_000_000, 2_000_000],
      [1_000_000, 2_000_000],
    ],
  ])('%s', async (_, name, [startUs, endUs], expected) => {
    const aligned = await (await openFixture(name)).alignRange({ startUs: startUs!, endUs: endUs! });
    expect([aligned.startUs, aligned.endUs]).toEqual(expected);
  });
});

describe('an export', () => {
  async function listTimestamps(bytes: Uint8Array): Promise<number[]> {
    const { packets } = (await readMediaFacts(bytes)).video;
    return packets
      .map(({ timestamp }) => Math.round(timestamp * 1e6))
      .sort((first, second) => first - second);
  }

  it.each<FixtureName>(['ntsc.mp4', 'variable-rate.mp4', 'late-video.mp4'])(
    'keeps the exact timestamps of %s',
    async (name) => {
      const source = readFixture(name);
      expect(await listTimestamps((await copyVideo(source)).bytes)).toEqual(await listTimestamps(source));
    },
  );

  it('has the length of a trim that lies inside one frame', async () => {
    const range = { startUs: 1_000_000, endUs: 2_000_000 };
    const { video } = await readMediaFacts(
      (await copyVideo(readFixture('variable-rate.mp4'), { range })).bytes,
    );
    expect(video.packets).toMatchObject([{ timestamp: 0, duration: 1 }]);
  });
});
