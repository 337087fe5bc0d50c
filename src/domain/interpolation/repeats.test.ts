import fc from 'fast-check';
import { expect, it } from 'vitest';
import { RepeatFilter } from './repeats';

/** Filters a 24 fps clip whose frames after the first have `changes`. Returns frame indices. */
function filterClip(changes: number[]) {
  const frames = [Infinity, ...changes].map((change, index) => ({
    index,
    change,
    timestampUs: (index * 1e6) / 24,
  }));
  const filter = new RepeatFilter<(typeof frames)[number]>();
  const decisions = frames.map((frame) => filter.push(frame));
  return {
    kept: [...decisions.flatMap(({ kept }) => kept), ...filter.flush()].map(({ index }) => index),
    dropped: decisions.flatMap(({ dropped }) => dropped).map(({ index }) => index),
  };
}

it.each([
  ['animation on twos', [0, 50, 0, 50], [1, 3]],
  ['animation on threes', [50, 0, 0, 50], [2, 3]],
  ['a repeat with coding noise', [60, 3, 60], [2]],
])('drops the repeats of %s', (_, changes, expected) => {
  expect(filterClip(changes).dropped).toEqual(expected);
});

it.each([
  ['a pause', [50, 0, 0, 0, 50]],
  ['a long pause', [50, 0, 0, 0, 0, 0, 0, 50]],
  ['a dark or slow scene', [1, 0.6, 1.2, 0.8, 1]],
  ['motion that slows down and turns', [40, 20, 4, 20, 40]],
  ['a small movement between two large ones', [200, 15, 200]],
  ['a still ending', [50, 0, 0]],
])('keeps every frame of %s', (_, changes) => {
  expect(filterClip(changes).dropped).toEqual([]);
});

it('keeps all frames that it does not drop, in order', () => {
  const property = fc.property(fc.array(fc.constantFrom(0, 0.5, 4, 60), { maxLength: 40 }), (changes) => {
    const { kept, dropped } = filterClip(changes);
    const indices = Array.from({ length: changes.length + 1 }, (_, index) => index);
    expect(kept).toEqual(indices.filter((index) => !dropped.includes(index)));
  });
  fc.assert(property, { seed: 2430 });
});
