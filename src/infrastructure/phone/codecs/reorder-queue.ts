interface Entry<Frame> {
  timestampUs: number;
  frame?: Frame;
}

/**
 * Puts a decoder's output in presentation order, whether it comes in decode order or in presentation order.
 * It knows which timestamps are still to come, so it holds a frame no longer than the stream requires.
 */
export class ReorderQueue<Frame extends { timestampUs: number }> {
  /** In decode order. */
  private entries: Entry<Frame>[] = [];

  /** Announces a packet. Call in decode order, and ahead of decoding by the stream's reorder depth. */
  expectFrame(timestampUs: number): void {
    this.entries.push({ timestampUs });
  }

  addFrame(frame: Frame): void {
    const { timestampUs } = frame;
    const index = this.entries.findIndex((entry) => !entry.frame && entry.timestampUs === timestampUs);
    if (index === -1) {
      this.entries.push({ timestampUs, frame });
      return;
    }
    this.entries[index] = { timestampUs, frame };
    // A missing frame that precedes this one in both orders was dropped by the decoder.
    this.entries = this.entries.filter(
      (entry, entryIndex) => entry.frame || entryIndex > index || entry.timestampUs > timestampUs,
    );
  }

  /** Stops waiting for missing frames. Call once the decoder has returned its last frame. */
  endStream(): void {
    this.entries = this.entries.filter(({ frame }) => frame);
  }

  /** Removes and returns the frames that no missing frame precedes. */
  takeReadyFrames(): Frame[] {
    const frames: Frame[] = [];
    for (const entry of [...this.entries].sort((a, b) => a.timestampUs - b.timestampUs)) {
      if (!entry.frame) break;
      frames.push(entry.frame);
      this.entries.splice(this.entries.indexOf(entry), 1);
    }
    return frames;
  }
}
