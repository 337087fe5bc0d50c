import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { probeVideo } from '../../../../test/support/media-facts';
import { readFixture } from '../../../../test/support/media-fixtures';
import { createMemoryFileStore } from '../../../../test/support/memory-file-store';
import { concatBytes, encodeLatin1, encodeUint } from '../../bitstream/bytes';
import { findElements } from './ebml';
import { readMatroskaHeader } from './matroska-header';

const SEED = 9559;

function encodeElement(hexId: string, ...parts: ArrayLike<number>[]): Uint8Array {
  const payload = concatBytes(parts);
  return concatBytes([Buffer.from(hexId, 'hex'), encodeUint(0x4000 + payload.length, 2), payload]);
}

function encodeFloat(hexId: string, value: number): Uint8Array {
  return encodeElement(hexId, new Uint8Array(Float64Array.of(value).buffer).reverse());
}

async function readHeaderOfVideoTrack(...children: Uint8Array[]) {
  const track = encodeElement('ae', encodeElement('83', [1]), ...children);
  const file = encodeElement('18538067', encodeElement('1654ae6b', track));
  const { videoTracks } = await readMatroskaHeader(await createMemoryFileStore({ file }).openReader('file'));
  return videoTracks[0]!;
}

describe('readMatroskaHeader', () => {
  it('converts mastering metadata to the payloads of the MP4 boxes', async () => {
    const values = [0.68, 0.32, 0.265, 0.69, 0.15, 0.06, 0.3127, 0.329, 1000, 0.005];
    const mastering = encodeElement(
      '55d0',
      ...values.map((value, index) => encodeFloat((0x55d1 + index).toString(16), value)),
    );
    const colour = encodeElement('55b0', mastering, encodeElement('55bc', [0x03, 0xe8]));
    const { hdrMetadata } = await readHeaderOfVideoTrack(encodeElement('e0', colour));
    expect(Buffer.from(hdrMetadata!.masteringDisplay!).toString('hex')).toBe(
      '33c286c41d4c0bb884d03e803d1340420098968000000032',
    );
    expect([...hdrMetadata!.contentLightLevel!]).toEqual([0x03, 0xe8, 0, 0]);
  });

  it('finds a Dolby Vision record', async () => {
    const mapping = encodeElement(
      '41e4',
      encodeElement('41e7', encodeLatin1('dvvC')),
      encodeElement('41ed', [1, 2, 3]),
    );
    expect((await readHeaderOfVideoTrack(mapping)).dolbyVisionRecord).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('rejects an encrypted track', async () => {
    const encodings = encodeElement('6d80', encodeElement('6240', encodeElement('5035')));
    await expect(readHeaderOfVideoTrack(encodings)).rejects.toMatchObject({ code: 'drmProtected' });
  });

  it('lets a live stream open that ends in Cues of unknown size', async () => {
    const source = readFixture('flash-beep-vorbis.webm');
    const cues = Buffer.from('1c53bb6b01ffffffffffffffbb83b38100', 'hex');
    expect(await probeVideo(concatBytes([source, cues]))).toEqual(await probeVideo(source));
  });
});

describe('findElements', () => {
  it('returns the payloads of the whole elements with an id, wherever the data ends', () => {
    const anyElements = fc.array(
      fc.record({ id: fc.constantFrom('ae', '55b0', '1654ae6b'), payload: fc.uint8Array() }),
    );
    const property = fc.property(anyElements, fc.nat(150), (elements, length) => {
      const encoded = elements.map(({ id, payload }) => encodeElement(id, payload));
      const expected = elements.filter(
        ({ id }, index) => id === '55b0' && concatBytes(encoded.slice(0, index + 1)).length <= length,
      );
      expect(findElements(concatBytes(encoded).subarray(0, length), 0x55b0)).toEqual(
        expected.map(({ payload }) => payload),
      );
    });
    fc.assert(property, { seed: SEED });
  });

  it('stays within arbitrary data', () => {
    const anyBytes = fc.array(fc.oneof(fc.constantFrom(0xae, 0x80, 0x81, 0x01, 0xff), fc.nat(255)), {
      maxLength: 60,
      size: 'max',
    });
    const property = fc.property(
      anyBytes,
      (bytes) => concatBytes(findElements(Uint8Array.from(bytes), 0xae)).length <= bytes.length,
    );
    fc.assert(property, { seed: SEED, numRuns: 1000 });
  });
});
