import { copyFile, mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { createNodePhoneAdapters } from '../../dev/phone/node-phone';
import { runInTemporaryDirectory } from '../support/temporary-directory';
import type { CommandOptions } from './options';
import { runJob, SOURCE_URI, type JobOutcome } from './run-job';

export function runAsPhone({ inputPath, outputPath, job }: CommandOptions): Promise<JobOutcome> {
  return runInTemporaryDirectory(async (rootDirectory) => {
    const sourcePath = path.join(rootDirectory, SOURCE_URI);
    await mkdir(path.dirname(sourcePath));
    await symlink(inputPath, sourcePath);

    const adapters = await createNodePhoneAdapters(rootDirectory);
    const outcome = await runJob(adapters, adapters.files, job);
    if (!('errorCode' in outcome)) await copyFile(path.join(rootDirectory, outcome.outputUri), outputPath);
    return outcome;
  });
}
