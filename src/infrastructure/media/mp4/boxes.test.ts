import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { concatBytes, encodeLatin1, encodeUint } from '../../bitstream/bytes';
import {
  BOX_HEADER_SIZE,
  encodeBox,
  findBox,
  parseBoxes,
  parseBoxHeader,
  updateBoxes,
  type Box,
} from './boxes';

const SEED = 14_496;
const anyPayload = fc.uint8Array({ maxLength: 40 });
const anyBoxes = fc.array(fc.record({ type: fc.stringMatching(/^[A-Z]{4}$/), payload: anyPayload }));

function encodeBoxes(boxes: Box[]): Uint8Array {
  return concatBytes(boxes.map(({ type, payload }) => encodeBox(type, payload)));
}

describe('parseBoxes', () => {
  it('reads back any encoded boxes', () => {
    const property = fc.property(anyBoxes, (boxes) => {
      expect(parseBoxes(encodeBoxes(boxes))).toEqual(boxes);
    });
    fc.assert(property, { seed: SEED });
  });

  it('returns only the whole boxes of truncated data', () => {
    const property = fc.property(anyBoxes, fc.nat(200), (boxes, length) => {
      const expected = boxes.filter((_, index) => encodeBoxes(boxes.slice(0, index + 1)).length <= length);
      expect(parseBoxes(encodeBoxes(boxes).subarray(0, length))).toEqual(expected);
    });
    fc.assert(property, { seed: SEED });
  });

  it('stays within arbitrary data', () => {
    // Mostly zeros, since a size field of random bytes would nearly always exceed the data.
    const anyBytes = fc.array(fc.oneof({ arbitrary: fc.constant(0), weight: 4 }, fc.nat(24)), {
      maxLength: 100,
      size: 'max',
    });
    const property = fc.property(
      anyBytes,
      (bytes) => encodeBoxes(parseBoxes(Uint8Array.from(bytes))).length <= bytes.length,
    );
    fc.assert(property, { seed: SEED, numRuns: 1000 });
  });
});

describe('parseBoxHeader', () => {
  it('reads any 64-bit size', () => {
    const property = fc.property(fc.integer({ min: 16, max: 2 ** 40 }), (size) => {
      const header = concatBytes([encodeUint(1, 4), encodeLatin1('mdat'), encodeUint(size, 8)]);
      expect(parseBoxHeader(header, Infinity)).toEqual({ type: 'mdat', headerSize: 16, size });
    });
    fc.assert(property, { seed: SEED });
  });

  it('extends a box of size 0 to the end of the file', () => {
    const header = concatBytes([encodeUint(0, 4), encodeLatin1('mdat')]);
    expect(parseBoxHeader(header, 500)).toEqual({ type: 'mdat', headerSize: BOX_HEADER_SIZE, size: 500 });
  });
});

describe('updateBoxes', () => {
  it('replaces a nested payload with one of any size, and keeps its siblings', () => {
    const property = fc.property(anyBoxes, anyPayload, anyPayload, (siblings, oldPayload, newPayload) => {
      const file = encodeBox('moov', encodeBox('trak', encodeBox('tkhd', oldPayload)), encodeBoxes(siblings));
      const updated = updateBoxes(file, ['moov', 'trak', 'tkhd'], () => newPayload);
      expect(findBox(updated, 'moov', 'trak', 'tkhd')).toEqual(newPayload);
      expect(parseBoxes(findBox(updated, 'moov')!).slice(1)).toEqual(siblings);
    });
    fc.assert(property, { seed: SEED });
  });
});
