import fc from 'fast-check';
import type { EncodedPacket } from 'mediabunny';
import { describe, expect, it } from 'vitest';
import type { FixtureName } from '../../../test/fixtures/recipes';
import { createStubCodecs } from '../../../test/support/media-codecs';
import { copyVideo, listFrameTimes, openBytes } from '../../../test/support/media-copy';
import { setEditList } from '../../../test/support/media-edits';
import { readMediaFacts } from '../../../test/support/media-facts';
import { readFixture } from '../../../test/support/media-fixtures';
import { AppError } from '../../domain/errors';
import type { VideoCodecs } from '../../domain/ports/codecs';

const AAC_PACKET_DURATION = 1024 / 48_000;

async function readAudioPackets(bytes: Uint8Array): Promise<EncodedPacket[]> {
  return (await readMediaFacts(bytes)).audioTracks[0]!.packets;
}

function toHex(...packets: EncodedPacket[]): string {
  return Buffer.concat(packets.map(({ data }) => data)).toString('hex');
}

function findPacketAt(packets: EncodedPacket[], time: number): EncodedPacket {
  return packets.findLast(({ timestamp }) => timestamp <= time)!;
}

describe('an untrimmed export', () => {
  it.each<[FixtureName, string, string]>([
    ['720p30-sound.mp4', 'output.mp4', 'mp4a'],
    ['flash-beep-fragmented.mp4', 'output.mp4', 'mp4a'],
    ['flash-beep-alac.mp4', 'output.mp4', 'alac'],
    ['flash-beep-ac3.mkv', 'output.mp4', 'ac-3'],
    ['flash-beep-opus.webm', 'output.mp4', 'Opus'],
    ['flash-beep-pcm.mov', 'output.mov', 'sowt'],
    ['flash-beep-vorbis.webm', 'output.webm', 'A_VORBIS'],
  ])('of %s is %s with identical %s data', async (name, path, codecId) => {
    const source = readFixture(name);
    const output = await copyVideo(source);
    const [track] = (await readMediaFacts(output.bytes)).audioTracks;
    expect([output.path, track!.codecId]).toEqual([path, codecId]);
    expect(toHex(...track!.packets)).toBe(toHex(...(await readAudioPackets(source))));
  });

  it('keeps the delay of audio that starts after the video', async () => {
    const source = readFixture('late-audio.mp4');
    const [expected] = await readAudioPackets(source);
    const [actual] = await readAudioPackets((await copyVideo(source)).bytes);
    expect(actual!.timestamp).toBeCloseTo(expected!.timestamp, 4);
  });

  it('keeps every audio track with its language, the default one first', async () => {
    const { audioTracks } = await readMediaFacts(
      (await copyVideo(readFixture('two-audio-tracks.mp4'))).bytes,
    );
    expect(audioTracks.map(({ languageCode }) => languageCode)).toEqual(['eng', 'fra']);
  });

  it('leaves out a track that cannot be copied', async () => {
    const { audioTracks } = await readMediaFacts(
      (await copyVideo(readFixture('uncopyable-audio.mov'))).bytes,
    );
    expect(audioTracks).toMatchObject([{ codecId: 'mp4a' }]);
  });

  it('has no audio when includeAudio is false', async () => {
    const { bytes } = await copyVideo(readFixture('late-audio.mp4'), { includeAudio: false });
    expect((await readMediaFacts(bytes)).audioTracks).toEqual([]);
  });

  it('keeps Vorbis in an MP4 on a device that only encodes H.264', async () => {
    const avcCodecs = createStubCodecs();
    await listFrameTimes(await openBytes(readFixture('moving-24fps.mp4'), avcCodecs));
    const codecs: VideoCodecs = {
      ...avcCodecs,
      async createEncoder(request) {
        if (!request.allowedCodecs.includes('avc'))
          throw new AppError('encoderFailed', 'Only avc is available');
        return avcCodecs.createEncoder(request);
      },
    };
    const output = await copyVideo(readFixture('flash-beep-vorbis.webm'), {}, codecs);
    expect(output.path).toBe('output.mp4');
    expect((await readMediaFacts(output.bytes)).audioTracks).toHaveLength(1);
  });
});

describe('a trimmed export', () => {
  it('holds the source packets at the same times, from a pre-roll packet to the exact end', async () => {
    const source = readFixture('720p30-sound.mp4');
    const sourcePackets = await readAudioPackets(source);
    const property = fc.asyncProperty(fc.integer({ min: 1, max: 29 }), async (startFrameIndex) => {
      const start = startFrameIndex / 30;
      const range = { startUs: Math.round(start * 1e6), endUs: Math.round((start + 1) * 1e6) };
      const { video, audioTracks } = await readMediaFacts((await copyVideo(source, { range })).bytes);
      const { packets, endMs } = audioTracks[0]!;

      expect([video.endMs, endMs]).toEqual([1000, 1000]);
      expect(packets[0]!.timestamp).toBeLessThanOrEqual(-AAC_PACKET_DURATION);
      for (const packet of packets) {
        const expected = findPacketAt(sourcePackets, start + packet.timestamp + AAC_PACKET_DURATION / 2);
        expect(toHex(packet)).toBe(toHex(expected));
        expect(start + packet.timestamp).toBeCloseTo(expected.timestamp, 4);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });

  it('cuts PCM at the exact samples', async () => {
    const source = readFixture('flash-beep-pcm.mov');
    const { bytes } = await copyVideo(source, { range: { startUs: 900_000, endUs: 2_100_000 } });
    const hexDigitsPerMs = 8 * 2 * 2; // 8 kHz, 16 bits
    const expected = toHex(...(await readAudioPackets(source))).slice(
      900 * hexDigitsPerMs,
      2100 * hexDigitsPerMs,
    );
    expect(toHex(...(await readAudioPackets(bytes)))).toBe(expected);
  });

  it('has no audio track when the range holds no audio', async () => {
    const { bytes } = await copyVideo(readFixture('late-audio.mp4'), {
      range: { startUs: 0, endUs: 300_000 },
    });
    expect((await readMediaFacts(bytes)).audioTracks).toEqual([]);
  });
});

describe('an export of several edits', () => {
  it('keeps each packet within half a packet of the time that gapless playback gives it', async () => {
    const ranges = Array.from({ length: 12 }, (_, index): [number, number] => [
      1.5 * index,
      1.5 * index + 0.3,
    ]);
    const { bytes } = await copyVideo(setEditList(readFixture('flash-beep-20s.mp4'), ranges));
    const packets = await readAudioPackets(bytes);
    const errors = packets.map(({ timestamp }, index) =>
      Math.abs(timestamp - packets[0]!.timestamp - index * AAC_PACKET_DURATION),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(AAC_PACKET_DURATION / 2 + 1e-4);
    expect(packets.at(-1)!.timestamp).toBeCloseTo(3.6, 1);
  });
});
