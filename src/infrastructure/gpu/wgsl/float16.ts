const SIGN_BIT = 0x8000;
const FRACTION_BITS = 10;
const MIN_EXPONENT = -14;
const MAX_FLOAT16 = 65504;

/** The bit pattern of the nearest finite IEEE 754 binary16 value. Hermes has no Float16Array. */
export function encodeFloat16(value: number): number {
  const magnitude = Math.min(Math.abs(value), MAX_FLOAT16);
  const exponent = Math.max(Math.floor(Math.log2(magnitude)), MIN_EXPONENT);
  // The significand's leading bit carries into the exponent field, which also handles subnormals.
  const significand = Math.round(magnitude * 2 ** (FRACTION_BITS - exponent));
  return (value < 0 ? SIGN_BIT : 0) + ((exponent - MIN_EXPONENT) << FRACTION_BITS) + significand;
}
