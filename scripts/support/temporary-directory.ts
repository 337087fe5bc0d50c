import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `operation` with a new directory, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'burnish-'));
  return operation(directory).finally(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
}
