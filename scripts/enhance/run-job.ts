import { toAppError, type ErrorCode } from '../../src/domain/errors';
import { planExport, type ExportPlan } from '../../src/domain/export-plan';
import type { JobSettings } from '../../src/domain/job';
import type { EngineAdapters } from '../../src/domain/ports/engine-adapters';
import type { ExportResult } from '../../src/domain/ports/video-engine';
import { getTrimDurationMs, MIN_TRIM_MS, type TrimRange } from '../../src/domain/trim';
import { createVideoEngine } from '../../src/services/engine/video-engine';
import { createY4mMedia, type OutputFiles } from './y4m-media';

export interface EnhanceJob {
  settings: Omit<JobSettings, keyof TrimRange>;
  trim?: TrimRange;
  /** Write the encoder's input as YUV4MPEG2 instead of encoding it. */
  writesRawFrames: boolean;
}

export interface JobSuccess extends ExportResult {
  plan: ExportPlan;
  frameCount: number;
  elapsedMs: number;
}

/** Plain data, so that it can leave the browser. */
export type JobOutcome = JobSuccess | { errorCode: ErrorCode; message: string };

export const SOURCE_URI = 'sources/input';

/** Exports the file at SOURCE_URI with the app's engine on the given platform. */
export async function runJob(
  adapters: EngineAdapters,
  files: OutputFiles,
  job: EnhanceJob,
): Promise<JobOutcome> {
  const media = job.writesRawFrames ? createY4mMedia(adapters.media, files) : adapters.media;
  const engine = createVideoEngine({ ...adapters, media });
  try {
    const [info, capability] = await Promise.all([engine.probe(SOURCE_URI), engine.capabilities()]);
    const settings = { ...job.settings, ...resolveTrim(job.trim, info.durationMs) };
    const request = { sourceUri: SOURCE_URI, settings, outputBasePath: 'outputs/output' };
    let frameCount = 0;
    const startedAtMs = performance.now();
    const result = await engine.start(request, ({ frame }) => (frameCount = frame));
    return {
      ...result,
      frameCount,
      elapsedMs: performance.now() - startedAtMs,
      plan: planExport(info, settings, capability),
    };
  } catch (error) {
    const { code, message } = toAppError(error);
    return { errorCode: code, message };
  }
}

function resolveTrim(requested: TrimRange | undefined, durationMs: number): TrimRange {
  if (!requested) return { trimStartMs: 0, trimEndMs: durationMs };
  const trim = { ...requested, trimEndMs: Math.min(requested.trimEndMs, durationMs) };
  const minLengthMs = Math.min(MIN_TRIM_MS, durationMs);
  if (getTrimDurationMs(trim) < minLengthMs) {
    const flag = `--trim ${requested.trimStartMs}-${requested.trimEndMs}`;
    throw new Error(`${flag} keeps less than the minimum of ${minLengthMs} ms of this ${durationMs} ms clip`);
  }
  return trim;
}
