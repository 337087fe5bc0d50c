// Exports every file in a directory with `npm run enhance`, and compares each output with its source.
// Needs ffmpeg, ffprobe and exiftool.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { REFUSAL_CODES } from '../../src/domain/errors';
import { runInTemporaryDirectory } from '../support/temporary-directory';
import { listDifferences } from './differences';
import { inspectFile, measurePsnr, type FileReport } from './inspect-file';

interface Verdict {
  passed: boolean;
  text: string;
}

const USAGE = 'Usage: npm run check:formats -- DIRECTORY [--platform browser|phone] [--match REGEX]';
/** A clip with more pixels than this in all is trimmed, to save time. */
const MAX_UNTRIMMED_PIXEL_COUNT = 100 * 1920 * 1080;
const TRIM_END_MS = 1500;
const MIN_PSNR_DB = 35;

async function checkDirectory(args: string[]): Promise<boolean> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      platform: { type: 'string', multiple: true, default: ['browser', 'phone'] },
      match: { type: 'string', default: '' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const directory = path.resolve(process.env.INIT_CWD ?? '', positionals[0]!);
  const names = readdirSync(directory).filter((name) => new RegExp(values.match).test(name));

  let allPassed = true;
  for (const name of names) {
    for (const platform of values.platform) {
      const { passed, text } = await runInTemporaryDirectory(async (outputDirectory) =>
        checkFile(path.join(directory, name), path.join(outputDirectory, 'output'), platform),
      );
      console.log([passed ? 'ok' : 'FAILED', platform, name, text].join('\t'));
      allPassed &&= passed;
    }
  }
  return allPassed;
}

function checkFile(sourcePath: string, outputPath: string, platform: string): Verdict {
  const source = inspectFile(sourcePath);
  const isTrimmed = source !== null && isLarge(source);
  const flags = [
    '--scale',
    '1',
    '--platform',
    platform,
    ...(isTrimmed ? ['--trim', `0-${TRIM_END_MS}`] : []),
  ];
  const { status, stderr } = spawnSync(
    'npm',
    ['run', '-s', 'enhance', '--', sourcePath, outputPath, ...flags],
    {
      encoding: 'utf8',
    },
  );
  const lastMessage = stderr.trim().split('\n').at(-1)!;
  if (status !== 0) {
    return { passed: REFUSAL_CODES.some((code) => lastMessage.startsWith(`${code}:`)), text: lastMessage };
  }

  const output = inspectFile(outputPath);
  if (!source || !output)
    return { passed: false, text: 'ffprobe finds no video in the source or the output' };
  const psnr = measurePsnr(source, output);
  const differences = listDifferences(source, output, isTrimmed ? TRIM_END_MS / 1000 : Infinity);
  const summary = `${output.video.codec_name} in ${output.tags.FileType}, ${output.frameTimes.length} frames, ${psnr.toFixed(1)} dB`;
  return {
    passed: differences.length === 0 && psnr >= MIN_PSNR_DB,
    text: [summary, ...(stderr.match(/.+/g) ?? []), ...differences].join('; '),
  };
}

function isLarge({ video, frameTimes }: FileReport): boolean {
  return video.width * video.height * frameTimes.length > MAX_UNTRIMMED_PIXEL_COUNT;
}

checkDirectory(process.argv.slice(2)).then(
  (allPassed) => process.exit(allPassed ? 0 : 1),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
