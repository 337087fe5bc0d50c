import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { expect, it } from 'vitest';
import { resolveProjectPath } from '../../scripts/support/paths';
import { createDefaultSettings, DEFAULT_PREFERENCES } from '../../src/domain/job';
import {
  createTestDirectory,
  ENHANCED_HLG_STREAMS,
  generateClip,
  generateHlgClip,
  probeStreams,
} from './support/clips';

const HERMES_DIRECTORIES: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};
const hermesDirectory = HERMES_DIRECTORIES[`${process.platform}-${process.arch}`];

const SETTINGS = {
  ...createDefaultSettings(0, DEFAULT_PREFERENCES),
  scale: 1.5,
  targetFps: 60,
  denoise: true,
};

it.skipIf(!hermesDirectory)('previews and exports MOV, Matroska and MPEG-TS under Hermes', () => {
  const directory = createTestDirectory();
  const sources = ['clip.mov', 'clip.mkv', 'clip.ts'].map((name) =>
    generateHlgClip(path.join(directory, name)),
  );
  const keyFrame = generateClip(
    path.join(directory, 'key-frame.hevc'),
    '96x72',
    1,
    '-c:v libx265 -pix_fmt yuv420p10le',
  );
  const modelDirectory = resolveProjectPath('assets/models');
  const models = readdirSync(modelDirectory).map((name) => path.join(modelDirectory, name));
  const files = Object.fromEntries(
    [...sources, keyFrame, ...models].map((file) => [path.basename(file), readFileSync(file, 'latin1')]),
  );
  const sourceNames = sources.map((source) => path.basename(source));

  const { error, outputs } = runInHermes(directory, { files, sourceNames, settings: SETTINGS });

  expect(error).toBeUndefined();
  const [movStreams, ...otherStreams] = sourceNames.map((name) => {
    const outputPath = path.join(directory, `${name}.output`);
    writeFileSync(outputPath, Uint8Array.from(outputs[name]!));
    return probeStreams(outputPath);
  });
  expect(movStreams).toMatchObject(ENHANCED_HLG_STREAMS);
  for (const streams of otherStreams)
    expect(streams).toMatchObject([{ nb_read_frames: '12' }, { codec_name: 'aac' }]);
});

function runInHermes(
  directory: string,
  input: object,
): { error?: string; outputs: Record<string, number[]> } {
  const scriptPath = path.join(directory, 'engine.js');
  writeFileSync(
    scriptPath,
    `var INPUT = ${JSON.stringify(input)};\n${compileForHermes('test/phone/hermes/run-engine.ts')}`,
  );
  const hermes = resolveProjectPath('node_modules/hermes-engine-cli', hermesDirectory!, 'hermes');
  const stdout = execFileSync(hermes, ['-w', '-O0', scriptPath], { encoding: 'utf8', maxBuffer: 2 ** 26 });
  return JSON.parse(stdout);
}

/** Uses the app's Babel preset, in its profile for the Hermes generation that has a command line on npm. */
function compileForHermes(entryPoint: string): string {
  const streamsPolyfill = readFileSync(resolveProjectPath('node_modules/expo/virtual/streams.js'), 'utf8');
  const { outputFiles } = buildSync({
    entryPoints: [resolveProjectPath(entryPoint)],
    bundle: true,
    write: false,
    // Metro puts this polyfill before every phone bundle.
    banner: { js: `(function (global) { ${streamsPolyfill} })(globalThis);` },
  });
  const presetOptions = {
    unstable_transformProfile: 'hermes-v0',
    enableBabelRuntime: false,
    worklets: false,
    reanimated: false,
  };
  const caller = { name: 'metro', platform: 'android', engine: 'hermes', isDev: false };
  const options = {
    filename: 'engine.js',
    configFile: false,
    presets: [['babel-preset-expo', presetOptions]],
    caller,
  } as const;
  return transformSync(outputFiles[0]!.text, options)!.code!;
}
