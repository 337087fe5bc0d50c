import type { Job } from './job';
import { getExtension } from './storage-paths';
import type { StoredPath } from './video';

/** At four UTF-8 bytes a character, this keeps the whole name under the usual 255-byte limit. */
const MAX_STEM_CHARACTERS = 50;
const RESERVED_CHARACTERS = /[\\/:*?"<>|\s]+/g;

/** The name under which an output is saved or shared: "Beach day 2560x1440 60fps.mp4". */
export function createOutputFileName(sourceName: string, job: Job, outputUri: StoredPath): string {
  const safeName = sourceName.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const stem = [...safeName].slice(0, MAX_STEM_CHARACTERS).join('').trim() || 'Video';
  const rate = job.targetFps === 'original' ? '' : ` ${job.targetFps}fps`;
  return `${stem} ${job.outWidth}x${job.outHeight}${rate}${getExtension(outputUri)}`;
}
