import { limitSize, rotateSize } from '../../domain/geometry';
import type { TargetFps } from '../../domain/job';
import type { ExportRequest, MotionPreview } from '../../domain/ports/video-engine';
import { createCenteredRange } from '../../domain/trim';
import { readInput, type EngineTask } from '../pipeline/engine-task';
import { writeVideo } from '../pipeline/write-video';

const DURATION_MS = 2000;
/** The clips show motion, not detail. At this size they render in seconds and two players keep in step. */
const MAX_EDGE = 960;

export function renderMotionPreview(
  task: EngineTask,
  { sourceUri, settings, outputBasePath }: ExportRequest,
  frameMs: number,
): Promise<MotionPreview> {
  return readInput(task.media, sourceUri, async (input) => {
    const range = await input.alignRange(createCenteredRange(settings, frameMs, DURATION_MS));
    const size = rotateSize(limitSize(input.info, MAX_EDGE), input.info.rotationDeg);

    const writeClip = (name: string, targetFps: TargetFps) =>
      writeVideo(task, input, {
        basePath: `${outputBasePath}.${name}`,
        range,
        frames: input.readFrames(range),
        settings: { targetFps, accuracy: settings.accuracy, denoise: false },
        inputSize: size,
        outputSize: size,
        includeAudio: false,
        keepMetadata: false,
      });

    const original = await writeClip('original', 'original');
    try {
      const smooth = await writeClip('smooth', settings.targetFps);
      return {
        originalUri: original.outputUri,
        smoothUri: smooth.outputUri,
        durationMs: (range.endUs - range.startUs) / 1000,
      };
    } catch (error) {
      await original.remove();
      throw error;
    }
  });
}
