import type { FrameTiming } from '../../src/domain/frame';
import type { VideoCodecs } from '../../src/domain/ports/codecs';
import type { OutputOptions, VideoInput, VideoOutput } from '../../src/domain/ports/media';
import { getCodedSize, type TimeRange } from '../../src/domain/video';
import { createMedia } from '../../src/infrastructure/media/media';
import { createStubCodecs } from './media-codecs';
import { createMemoryFileStore } from './memory-file-store';

export const WHOLE_CLIP: TimeRange = { startUs: 0, endUs: Infinity };

export function openBytes(bytes: Uint8Array, codecs: VideoCodecs = createStubCodecs()): Promise<VideoInput> {
  return createMedia(createMemoryFileStore({ source: bytes }), codecs).openInput('source');
}

export async function listFrameTimes(input: VideoInput, range = WHOLE_CLIP): Promise<FrameTiming[]> {
  const timings: FrameTiming[] = [];
  for await (const { timestampUs, durationUs } of input.readFrames(range))
    timings.push({ timestampUs, durationUs });
  return timings;
}

/** Writes the frames of `input` to a new output at "output.*", and leaves it to be finished or aborted. */
export async function writeFrames(
  input: VideoInput,
  options: Partial<OutputOptions> = {},
): Promise<VideoOutput> {
  const range = await input.alignRange(options.range ?? WHOLE_CLIP);
  const output = await input.createOutput({
    basePath: 'output',
    size: getCodedSize(input.info),
    fps: input.info.fps,
    bitrate: 1_000_000,
    includeAudio: true,
    keepMetadata: true,
    ...options,
    range,
  });
  for await (const frame of input.readFrames(range)) await output.writeFrame(frame);
  return output;
}

/** An export without pixel processing. */
export async function copyVideo(
  bytes: Uint8Array,
  options: Partial<OutputOptions> = {},
  codecs: VideoCodecs = createStubCodecs(),
): Promise<{ path: string; bytes: Uint8Array }> {
  const files = createMemoryFileStore({ source: bytes });
  const output = await writeFrames(await createMedia(files, codecs).openInput('source'), options);
  await output.finish();
  return { path: output.path, bytes: files.contents.get(output.path)! };
}
