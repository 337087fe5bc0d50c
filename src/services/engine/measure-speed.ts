import { throwIfAborted } from '../../domain/errors';
import type { RawFrame } from '../../domain/frame';
import { getOutputFps } from '../../domain/frame-rate';
import { countPixels, scaleSize } from '../../domain/geometry';
import { computeOutputSize } from '../../domain/output-size';
import type { ExportRequest } from '../../domain/ports/video-engine';
import { createCenteredRange } from '../../domain/trim';
import { getCodedSize } from '../../domain/video';
import { cropFrame, toPixelRect } from '../frames/crop-frame';
import { readInput, type EngineTask } from '../pipeline/engine-task';
import { writeVideo } from '../pipeline/write-video';

/** The trial export covers at most this many source pixels, for about this many output frames. */
const TRIAL_PIXEL_COUNT = 640 * 360;
const TRIAL_FRAME_COUNT = 16;

/** Milliseconds of processing per millisecond of video, from a trial export of the centre of a few frames. */
export function measureSpeed(task: EngineTask, request: ExportRequest, frameMs: number): Promise<number> {
  const { settings } = request;
  return readInput(task.media, request.sourceUri, async (input) => {
    const { info } = input;
    const outputFps = getOutputFps(info.fps, settings.targetFps);
    const range = await input.alignRange(
      createCenteredRange(settings, frameMs, (1000 * TRIAL_FRAME_COUNT) / outputFps),
    );
    const side = Math.min(1, Math.sqrt(TRIAL_PIXEL_COUNT / countPixels(info)));
    const region = { x: (1 - side) / 2, y: (1 - side) / 2, width: side, height: side };
    const inputSize = toPixelRect(region, getCodedSize(info), 2);

    const frames: RawFrame[] = [];
    for await (const frame of input.readFrames(range)) {
      throwIfAborted(task.signal);
      frames.push(cropFrame(frame, toPixelRect(region, frame, 2)));
    }

    let frameCount = 0;
    const startedAtMs = Date.now();
    const trial = await writeVideo(task, input, {
      basePath: request.outputBasePath,
      range,
      frames,
      settings,
      inputSize,
      outputSize: scaleSize(inputSize, computeOutputSize(info, settings, task.capability).scale),
      includeAudio: false,
      keepMetadata: false,
      onFrameWritten: async () => void frameCount++,
    });
    const trialFrameMs = (Date.now() - startedAtMs) / frameCount;
    await trial.remove();
    const areaRatio = countPixels(getCodedSize(info)) / countPixels(inputSize);
    return (trialFrameMs * areaRatio * outputFps) / 1000;
  });
}
