/** Puts decoded frames in presentation order, which Safari's decoder does not do for B-frames. */
export interface FrameQueue<Frame> {
  /** Call for each packet that is sent to the decoder. */
  expectFrame(timestamp: number): void;
  addFrame(frame: Frame): void;
  /** Whether the earliest frame has no predecessor left to wait for. */
  isFrameReady(): boolean;
  /** Removes the earliest frame, ready or not. */
  takeFrame(): Frame | undefined;
}

/** A packet may hold no frame, and a hardware decoder stalls if many of its frames are held. */
const MAX_HELD_FRAMES = 4;

export function createFrameQueue<Frame extends { timestamp: number }>(): FrameQueue<Frame> {
  const frames: Frame[] = [];
  let expectedTimestamps: number[] = [];
  return {
    expectFrame(timestamp) {
      expectedTimestamps.push(timestamp);
    },
    addFrame(frame) {
      frames.push(frame);
      frames.sort((first, second) => first.timestamp - second.timestamp);
    },
    isFrameReady() {
      const [earliest] = frames;
      if (!earliest) return false;
      return frames.length > MAX_HELD_FRAMES || earliest.timestamp <= Math.min(...expectedTimestamps);
    },
    takeFrame() {
      const frame = frames.shift();
      if (frame) expectedTimestamps = expectedTimestamps.filter((timestamp) => timestamp > frame.timestamp);
      return frame;
    },
  };
}
