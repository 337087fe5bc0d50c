import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ACCURACIES } from '../../src/domain/job';
import { MAX_SCALE, MIN_SCALE } from '../../src/domain/output-size';
import type { EnhanceJob } from './run-job';

export interface CommandOptions {
  inputPath: string;
  outputPath: string;
  platform: 'browser' | 'phone';
  backend?: 'cpu' | 'gpu';
  job: EnhanceJob;
}

const USAGE = `Usage: npm run enhance -- IN OUT [--scale N] [--fps 60|120] [--accuracy normal|medium|high] [--denoise]
  [--trim STARTMS-ENDMS] [--strip-metadata] [--backend cpu|gpu] [--platform browser|phone]`;

const flagsSchema = z
  .object({
    scale: z.coerce.number().min(MIN_SCALE).max(MAX_SCALE).default(2),
    fps: z.coerce
      .number()
      .pipe(z.literal([60, 120]))
      .optional(),
    accuracy: z.enum(ACCURACIES).default('normal'),
    denoise: z.boolean().default(false),
    trim: z
      .string()
      .regex(/^\d+-\d+$/, 'Expected STARTMS-ENDMS')
      .transform(parseTrim)
      .optional(),
    'strip-metadata': z.boolean().default(false),
    backend: z.enum(['cpu', 'gpu']).optional(),
    platform: z.enum(['browser', 'phone']).default('browser'),
  })
  .refine(({ platform, backend }) => platform !== 'phone' || backend !== 'cpu', {
    path: ['backend'],
    error: 'The phone platform has no CPU back end',
  });

export function parseCommandLine(args: string[]): CommandOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      scale: { type: 'string' },
      fps: { type: 'string' },
      accuracy: { type: 'string' },
      denoise: { type: 'boolean' },
      trim: { type: 'string' },
      'strip-metadata': { type: 'boolean' },
      backend: { type: 'string' },
      platform: { type: 'string' },
    },
  });
  // npm runs scripts in the package root; INIT_CWD is where the user typed the command.
  const [inputPath, outputPath] = positionals.map((file) => path.resolve(process.env.INIT_CWD ?? '', file));
  if (!inputPath || !outputPath || positionals.length > 2) throw new Error(USAGE);

  const { data: flags, error } = flagsSchema.safeParse(values);
  if (error)
    throw new Error(error.issues.map((issue) => `--${issue.path.join()}: ${issue.message}`).join('\n'));

  const { scale, accuracy, denoise, trim, platform, backend } = flags;
  const targetFps = flags.fps ?? 'original';
  const job: EnhanceJob = {
    settings: { scale, targetFps, accuracy, denoise, keepMetadata: !flags['strip-metadata'] },
    trim,
    writesRawFrames: outputPath.toLowerCase().endsWith('.y4m'),
  };
  return { inputPath, outputPath, platform, backend, job };
}

function parseTrim(text: string) {
  const [start, end] = text.split('-');
  return { trimStartMs: Number(start), trimEndMs: Number(end) };
}
