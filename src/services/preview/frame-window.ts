import { AppError, throwIfAborted } from '../../domain/errors';
import type { RawFrame } from '../../domain/frame';
import type { VideoInput } from '../../domain/ports/media';
import type { StoredPath, VideoInfo } from '../../domain/video';
import { copyFrame } from '../frames/crop-frame';
import { readInput, type EngineTask } from '../pipeline/engine-task';

/** The frame on screen at one instant, with its neighbours. */
export interface FrameWindow {
  info: VideoInfo;
  center: RawFrame;
  /** In presentation order, including `center`. */
  frames: RawFrame[];
}

export interface NeighborCounts {
  before: number;
  after: number;
}

export const NO_NEIGHBORS = { before: 0, after: 0 };
/** A comparison needs one window of the source and one of the output. */
const MAX_CACHED_WINDOWS = 2;

/** Keeps the latest windows, because seeking costs more than the rest of a preview update. */
export class FrameWindowCache {
  private entries: { key: string; window: FrameWindow }[] = [];

  async read(
    task: EngineTask,
    uri: StoredPath,
    timeUs: number,
    neighbors = NO_NEIGHBORS,
  ): Promise<FrameWindow> {
    const key = [uri, timeUs, neighbors.before, neighbors.after].join();
    const window =
      this.entries.find((entry) => entry.key === key)?.window ??
      (await readInput(task.media, uri, (input) => readFrameWindow(task, input, timeUs, neighbors)));
    const otherEntries = this.entries.filter((entry) => entry.key !== key);
    this.entries = [{ key, window }, ...otherEntries].slice(0, MAX_CACHED_WINDOWS);
    return window;
  }

  clear(): void {
    this.entries = [];
  }
}

export async function readFrameWindow(
  { signal }: EngineTask,
  input: VideoInput,
  timeUs: number,
  { before, after }: NeighborCounts = NO_NEIGHBORS,
): Promise<FrameWindow> {
  const frameUs = Math.ceil(1e6 / input.info.fps);
  const range = { startUs: Math.max(0, timeUs - before * frameUs), endUs: timeUs + after * frameUs + 1 };
  const frames: RawFrame[] = [];
  for await (const frame of input.readFrames(range)) {
    throwIfAborted(signal);
    frames.push(copyFrame(frame));
  }
  const center = frames.findLast(({ timestampUs }) => timestampUs <= timeUs) ?? frames[0];
  if (!center) throw new AppError('decoderFailed', `The decoder returned no frame at ${timeUs} us`);
  return { info: input.info, center, frames };
}
