import { AppError } from '../../domain/errors';
import { planExport } from '../../domain/export-plan';
import type { FrameTiming } from '../../domain/frame';
import { clamp, rotateSize } from '../../domain/geometry';
import type { ExportProgress, ExportRequest } from '../../domain/ports/video-engine';
import { toTimeRange } from '../../domain/trim';
import { getCodedSize } from '../../domain/video';
import { readInput, type EngineTask } from '../pipeline/engine-task';
import { writeVideo, type WrittenVideo } from '../pipeline/write-video';
import { createThermalThrottle } from './thermal-throttle';

export function exportVideo(
  task: EngineTask,
  { sourceUri, settings, outputBasePath }: ExportRequest,
  onProgress: (progress: ExportProgress) => void,
): Promise<WrittenVideo> {
  return readInput(task.media, sourceUri, async (input) => {
    const { info } = input;
    const plan = planExport(info, settings, task.capability);
    if (plan.blocker) {
      const source = `${info.width}x${info.height}, ${info.bitDepth}-bit, ${info.fps.toFixed(2)} fps`;
      throw new AppError(
        plan.blocker,
        `Cannot export a ${source} source with targetFps=${settings.targetFps}`,
      );
    }

    const range = await input.alignRange(toTimeRange(settings));
    const applyThrottle = createThermalThrottle();
    let frameCount = 0;

    async function reportFrame({ timestampUs, durationUs }: FrameTiming): Promise<void> {
      frameCount++;
      const progress = clamp(
        (timestampUs + durationUs - range.startUs) / (range.endUs - range.startUs),
        0,
        1,
      );
      const thermal = task.getThermalState();
      onProgress({ progress, frame: frameCount, total: Math.max(frameCount, plan.frameCount), thermal });
      await applyThrottle(thermal);
    }

    return writeVideo(task, input, {
      basePath: outputBasePath,
      range,
      frames: input.readFrames(range),
      settings,
      inputSize: getCodedSize(info),
      outputSize: rotateSize(plan.size, info.rotationDeg),
      includeAudio: true,
      keepMetadata: settings.keepMetadata,
      onFrameWritten: reportFrame,
    });
  });
}
