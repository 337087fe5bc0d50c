import { expect, test } from 'vitest';
import { encodeFloat16 } from './float16';

test.each([
  [0, 0x0000],
  [1, 0x3c00],
  [-2, 0xc000],
  [1 / 3, 0x3555],
  [1.9999, 0x4000],
  [2 ** -24, 0x0001],
  [1e9, 0x7bff],
])('encodes %d', (value, expected) => {
  expect(encodeFloat16(value)).toBe(expected);
});
