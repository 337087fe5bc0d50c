import { throwIfAborted } from '../../domain/errors';
import { computeVideoBitrate } from '../../domain/estimates';
import type { FrameTiming } from '../../domain/frame';
import { getOutputFps } from '../../domain/frame-rate';
import type { Size } from '../../domain/geometry';
import type { JobSettings } from '../../domain/job';
import type { OutputOptions, VideoInput } from '../../domain/ports/media';
import type { ExportResult } from '../../domain/ports/video-engine';
import type { EngineTask } from './engine-task';
import { enhanceFrames, type FrameSource } from './frame-pipeline';

export interface WriteOptions extends Pick<
  OutputOptions,
  'basePath' | 'range' | 'includeAudio' | 'keepMetadata'
> {
  frames: FrameSource;
  settings: Pick<JobSettings, 'accuracy' | 'denoise' | 'targetFps'>;
  /** Both in coded orientation. */
  inputSize: Size;
  outputSize: Size;
  onFrameWritten?(frame: FrameTiming): Promise<void>;
}

export interface WrittenVideo extends ExportResult {
  remove(): Promise<void>;
}

/** Enhances `options.frames` into a new file, and deletes that file on any failure. */
export async function writeVideo(
  task: EngineTask,
  input: VideoInput,
  options: WriteOptions,
): Promise<WrittenVideo> {
  const { basePath, range, includeAudio, keepMetadata, settings, outputSize } = options;
  const { accuracy, denoise, targetFps } = settings;
  const { interlaced, bitDepth } = input.info;
  const fps = getOutputFps(input.info.fps, targetFps);
  const bitrate = computeVideoBitrate(outputSize, fps, bitDepth);
  const output = await input.createOutput({
    basePath,
    range,
    includeAudio,
    keepMetadata,
    size: outputSize,
    fps,
    bitrate,
  });
  try {
    const context = { session: task.session, loadModel: task.loadModel, size: options.inputSize, accuracy };
    const pipelineOptions = { denoise, targetFps, interlaced, outputSize, pixelFormat: output.pixelFormat };
    for await (const frame of enhanceFrames(context, options.frames, pipelineOptions)) {
      throwIfAborted(task.signal);
      await output.writeFrame(frame);
      await options.onFrameWritten?.(frame);
    }
    const bytes = await output.finish();
    throwIfAborted(task.signal);
    return { outputUri: output.path, bytes, remove: () => output.abort() };
  } catch (error) {
    await output.abort();
    throw error;
  }
}
