import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchBox } from '../../../../test/support/media-edits';
import { readFixture } from '../../../../test/support/media-fixtures';
import { concatBytes, encodeLatin1 } from '../../bitstream/bytes';
import { encodeBox, type Box } from './boxes';
import { parseVideoSampleEntries } from './sample-entry';

function createEntry(...children: Uint8Array[]): Box {
  return { type: 'avc1', payload: concatBytes([new Uint8Array(78), ...children]) };
}

describe('parseVideoSampleEntries', () => {
  it('finds colour tags after an ICC profile', () => {
    const entry = createEntry(
      encodeBox('colr', encodeLatin1('prof'), new Uint8Array(20)),
      encodeBox('colr', encodeLatin1('nclx'), [0, 9, 0, 18, 0, 9, 0x80]),
    );
    expect(parseVideoSampleEntries([entry]).colorTags).toEqual({
      primaries: 9,
      transfer: 18,
      matrix: 9,
      fullRange: true,
    });
  });

  it('extracts the headers of an MPEG-4 Part 2 stream', () => {
    const { description } = parseVideoSampleEntries([
      { type: 'mp4v', payload: searchBox(readFixture('mpeg4.mp4'), 'mp4v')! },
    ]);
    const visualObjectSequenceStartCode = [0, 0, 1, 0xb0];
    expect([...description!.subarray(0, 4)]).toEqual(visualObjectSequenceStartCode);
  });

  it('rejects entries with different parameter sets', () => {
    const entries = [createEntry(encodeBox('avcC', [1])), createEntry(encodeBox('avcC', [2]))];
    expect(() => parseVideoSampleEntries(entries)).toThrow(
      expect.objectContaining({ code: 'unsupportedCodec' }),
    );
  });

  it('throws at most a RangeError on arbitrary child boxes', () => {
    const anyType = fc.constantFrom('colr', 'vpcC', 'SmDm', 'CoLL', 'mdcv', 'fiel', 'esds');
    const anyChild = fc
      .tuple(anyType, fc.uint8Array({ max: 6, maxLength: 40 }))
      .map(([type, payload]) => encodeBox(type, payload));
    const property = fc.property(fc.array(anyChild), (children) => {
      try {
        parseVideoSampleEntries([createEntry(...children)]);
      } catch (error) {
        expect(error).toBeInstanceOf(RangeError);
      }
    });
    fc.assert(property, { seed: 14_496, numRuns: 500 });
  });
});
