import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addEmulationPrevention,
  joinAnnexB,
  joinLengthPrefixed,
  removeEmulationPrevention,
  splitAnnexB,
  splitLengthPrefixed,
} from './nal-units';

const SEED = 264;
/** A header, bytes that often imitate a start code, and a stop bit. */
const anyPayload = fc.array(fc.nat(4), { maxLength: 30 }).map((bytes) => Uint8Array.of(0x41, ...bytes, 0x80));
const anyNalUnits = fc.array(anyPayload.map(addEmulationPrevention));

describe('NAL units', () => {
  it('keep their payload through emulation prevention', () => {
    const property = fc.property(anyPayload, (payload) => {
      expect(removeEmulationPrevention(addEmulationPrevention(payload))).toEqual(payload);
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  it.each([
    ['Annex B', joinAnnexB, splitAnnexB],
    ['length-prefixed', joinLengthPrefixed, splitLengthPrefixed],
  ])('are read back from %s data', (_, join, split) => {
    const property = fc.property(anyNalUnits, (nalUnits) => {
      expect(split(join(nalUnits))).toEqual(nalUnits);
    });
    fc.assert(property, { seed: SEED });
  });

  it('are split at 3-byte start codes, without their trailing zeros', () => {
    const data = Uint8Array.of(0, 0, 1, 0x67, 0, 0, 0, 0, 1, 0x68, 0);
    expect(splitAnnexB(data)).toEqual([Uint8Array.of(0x67), Uint8Array.of(0x68)]);
  });

  it('are rejected when a length exceeds the data', () => {
    expect(() => splitLengthPrefixed(Uint8Array.of(0, 9, 0x65), 2)).toThrow(RangeError);
  });
});
