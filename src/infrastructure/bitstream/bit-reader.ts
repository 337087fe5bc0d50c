/** Reads fields most significant bit first. Throws a RangeError past the end of the data. */
export class BitReader {
  /** In bits. */
  position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readBits(bitCount: number): number {
    const start = this.position;
    this.skipBits(bitCount);
    let value = 0;
    for (let index = start; index < this.position; index++) {
      value = value * 2 + ((this.bytes[index >> 3]! >> (7 - (index & 7))) & 1);
    }
    return value;
  }

  readFlag(): boolean {
    return this.readBits(1) === 1;
  }

  skipBits(bitCount: number): void {
    if (this.position + bitCount > this.bytes.length * 8) {
      throw new RangeError(
        `Cannot read ${bitCount} bits at bit ${this.position} of ${this.bytes.length} bytes`,
      );
    }
    this.position += bitCount;
  }

  /** ue(v) in H.264 and H.265, and uvlc() in AV1. */
  readExpGolomb(): number {
    let zeroCount = 0;
    while (!this.readFlag()) zeroCount++;
    return 2 ** zeroCount - 1 + this.readBits(zeroCount);
  }

  /** se(v) in H.264 and H.265. */
  readSignedExpGolomb(): number {
    const code = this.readExpGolomb();
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2;
  }

  /** Skips ue(v) or se(v) fields. */
  skipExpGolomb(fieldCount = 1): void {
    for (let index = 0; index < fieldCount; index++) this.readExpGolomb();
  }
}
