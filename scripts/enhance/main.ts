// `npm run enhance`: runs the app's engine on a file.
import { existsSync, realpathSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { AppError, toAppError } from '../../src/domain/errors';
import { describeWarning, ERROR_MESSAGES } from '../../src/ui/text/messages';
import { parseCommandLine, type CommandOptions } from './options';
import type { JobOutcome, JobSuccess } from './run-job';

async function enhanceFile(args: string[]): Promise<void> {
  const options = parseCommandLine(args);
  validatePaths(options);
  // OUT appears only once it is complete.
  const partialPath = path.join(path.dirname(options.outputPath), `.burnish-${process.pid}.partial`);
  try {
    const outcome = await runOnPlatform({ ...options, outputPath: partialPath });
    if ('errorCode' in outcome) throw new AppError(outcome.errorCode, outcome.message);
    await rename(partialPath, options.outputPath);
    printSummary(options.outputPath, outcome);
  } finally {
    await rm(partialPath, { force: true });
  }
}

function validatePaths({ inputPath, outputPath }: CommandOptions): void {
  if (!statSync(inputPath, { throwIfNoEntry: false })?.isFile())
    throw new Error(`IN is not a file: ${inputPath}`);
  if (!existsSync(path.dirname(outputPath)))
    throw new Error(`The directory of OUT does not exist: ${outputPath}`);
  if (!existsSync(outputPath)) return;
  if (!statSync(outputPath).isFile()) throw new Error(`OUT is not a file: ${outputPath}`);
  if (realpathSync(outputPath) === realpathSync(inputPath))
    throw new Error(`OUT would overwrite IN: ${outputPath}`);
}

/** Each platform loads heavy modules that the other does not need. */
async function runOnPlatform(options: CommandOptions): Promise<JobOutcome> {
  if (options.platform === 'phone') return (await import('./run-as-phone')).runAsPhone(options);
  return (await import('./run-in-browser')).runInBrowser(options);
}

function printSummary(
  outputPath: string,
  { plan, outputUri, frameCount, bytes, elapsedMs }: JobSuccess,
): void {
  const { width, height, scale, limit } = plan.size;
  for (const warning of plan.warnings) console.warn(describeWarning(warning, plan.hdr).title);
  if (limit) console.warn(`Scale ${scale.toFixed(2)} is the largest within the ${limit} limit`);
  const container = path.extname(outputUri).slice(1);
  const seconds = (elapsedMs / 1000).toFixed(2);
  console.log(
    `${outputPath}: ${container}, ${width}x${height}, ${frameCount} frames, ${bytes} bytes, ${seconds} s`,
  );
}

function printError({ code, message }: AppError): void {
  const { title, detail } = ERROR_MESSAGES[code];
  console.error(code === 'internal' ? message : `${title} ${detail}\n${code}: ${message}`);
}

// Dawn keeps the event loop alive, so the exit is explicit.
enhanceFile(process.argv.slice(2)).then(
  () => process.exit(0),
  (error: unknown) => {
    printError(toAppError(error));
    process.exit(1);
  },
);
