import type { EncoderSupport } from '../capability';
import type { EncoderPixelFormat, RawFrame } from '../frame';
import type { Size } from '../geometry';
import type { StoredPath, TimeRange, VideoInfo } from '../video';

export interface OutputOptions {
  /** The output's path without an extension, which depends on the container chosen. */
  basePath: StoredPath;
  /** In coded orientation: the input's rotation and mirroring are carried over as metadata. */
  size: Size;
  /** Mean frame rate. Each frame keeps its own timestamp. */
  fps: number;
  /** Bits per second. */
  bitrate: number;
  /** The aligned part of the input that the output covers. `range.startUs` becomes time 0. */
  range: TimeRange;
  includeAudio: boolean;
  keepMetadata: boolean;
}

export interface VideoOutput {
  readonly path: StoredPath;
  readonly pixelFormat: EncoderPixelFormat;
  /** `frame` is timed on the input's timeline. Its `data` may be reused once this resolves. */
  writeFrame(frame: RawFrame): Promise<void>;
  /** Completes the file and returns its size in bytes. */
  finish(): Promise<number>;
  /** Releases the encoder and deletes the file. Safe at any point, also after `finish`. */
  abort(): Promise<void>;
}

export interface VideoInput {
  readonly info: VideoInfo;
  /**
   * Moves each end of `range` to the nearest frame boundary, keeping at least one frame. An end at the
   * start or the end of the clip stays there, so that an untrimmed export loses no frame and no audio.
   */
  alignRange(range: TimeRange): Promise<TimeRange>;
  /**
   * The frames that are on screen during `range`, in presentation order, each lasting until the next.
   * Yields at least one (the nearest). A frame's `data` is valid until the next frame is requested.
   */
  readFrames(range: TimeRange): AsyncIterable<RawFrame>;
  /** Starts a file that carries this input's orientation, colour, HDR metadata and audio. */
  createOutput(options: OutputOptions): Promise<VideoOutput>;
  close(): void;
}

/** Containers and codecs together: files to frames and back. */
export interface Media {
  /** Rejects with the input error code that names the cause. */
  openInput(path: StoredPath): Promise<VideoInput>;
  getEncoderSupport(): Promise<EncoderSupport>;
}
