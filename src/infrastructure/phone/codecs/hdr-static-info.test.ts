import { expect, it } from 'vitest';
import { concatBytes, encodeUint } from '../../bitstream/bytes';
import { buildHdrStaticInfo } from './hdr-static-info';

const GREEN = [13250, 34500];
const BLUE = [7500, 3000];
const RED = [34000, 16000];
const WHITE = [15635, 16450];

it('reorders the primaries and converts the maximum luminance to nits', () => {
  const masteringDisplay = concatBytes([
    ...[GREEN, BLUE, RED, WHITE].flat().map((value) => encodeUint(value, 2)),
    encodeUint(10_000_000, 4),
    encodeUint(50, 4),
  ]);
  const contentLightLevel = concatBytes([encodeUint(900, 2), encodeUint(400, 2)]);

  const [descriptorId, ...bytes] = buildHdrStaticInfo({ masteringDisplay, contentLightLevel });

  const littleEndianFields = [...new Uint16Array(Uint8Array.from(bytes).buffer)];
  expect(descriptorId).toBe(0);
  expect(littleEndianFields).toEqual([...RED, ...GREEN, ...BLUE, ...WHITE, 1000, 50, 900, 400]);
});

it('is empty without metadata', () => {
  expect(buildHdrStaticInfo({})).toEqual([]);
});
