import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { buildEngine } from '../support/build-engine';
import { runExpo } from '../support/expo-cli';
import { resolveProjectPath } from '../support/paths';

const PHONE_PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\//;
const BROWSER_ONLY_SOURCE = /onnxruntime|src\/infrastructure\/(browser|cpu)\//;
const WEB_ENGINE_ENTRY_POINTS = ['engine-worker.ts', 'src/infrastructure/cpu/cpu-worker.ts'];

/** Exports the release entry for every platform to `directory`, and checks the sources of each bundle. */
export async function checkBundles(directory: string): Promise<void> {
  // The Hermes compiler ships for x86-64 only on Linux.
  const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformFlags = [...PHONE_PLATFORMS, 'web'].flatMap((platform) => ['--platform', platform]);
  runExpo('export', 'release', [
    ...platformFlags,
    '--source-maps',
    '--output-dir',
    directory,
    ...bytecodeFlags,
  ]);

  for (const platform of PHONE_PLATFORMS) {
    const sources = await listMetroSources(directory, platform);
    checkSources(platform, sources, 'phone-platform.ts', [DEVELOPMENT_SOURCE, BROWSER_ONLY_SOURCE]);
    await checkBundledModels(directory, platform);
  }
  checkSources('web', await listMetroSources(directory, 'web'), 'browser-platform.ts', [DEVELOPMENT_SOURCE]);
  checkSources('web engine', await listWebEngineSources(directory), 'video-engine.ts', [DEVELOPMENT_SOURCE]);
}

/** `expectedSource` shows that `sources` is the real list, so that finding nothing forbidden means something. */
function checkSources(
  bundleName: string,
  sources: string[],
  expectedSource: string,
  forbidden: RegExp[],
): void {
  const projectSources = sources.filter((source) => /^\/?src\//.test(source));
  assert.ok(
    projectSources.some((source) => source.endsWith(expectedSource)),
    `The ${bundleName} bundle lacks ${expectedSource}`,
  );
  const violations = sources.filter((source) => forbidden.some((pattern) => pattern.test(source)));
  assert.deepEqual(violations, [], `The ${bundleName} bundle holds ${violations.join(', ')}`);
  console.log(`${bundleName}: none of ${sources.length} sources matches ${forbidden.join(' or ')}`);
}

async function checkBundledModels(directory: string, platform: string): Promise<void> {
  const metadata = JSON.parse(await readFile(path.join(directory, 'metadata.json'), 'utf8'));
  const assets: { ext: string }[] = metadata.fileMetadata[platform].assets;
  const models = (await readdir(resolveProjectPath('assets/models'))).filter((name) =>
    name.endsWith('.onnx'),
  );
  const bundledCount = assets.filter(({ ext }) => ext === 'onnx').length;
  assert.equal(bundledCount, models.length, `${platform} bundles ${bundledCount} of ${models.length} models`);
}

async function listMetroSources(directory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(directory, '_expo/static/js', platform);
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')));
  return maps.flatMap((map) => JSON.parse(map).sources);
}

/** The web engine is bundled by esbuild, apart from the app. */
async function listWebEngineSources(directory: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: resolveProjectPath(),
    entryPoints: WEB_ENGINE_ENTRY_POINTS,
    entryNames: '[name]',
    outdir: directory,
    bundle: true,
    format: 'esm',
    metafile: true,
    write: false,
  });
  await buildEngine(directory);
  const shippedScripts = (await readdir(path.join(directory, 'engine'))).filter((name) =>
    name.endsWith('.js'),
  );
  const checkedScripts = Object.keys(metafile.outputs).map((output) => path.basename(output));
  assert.deepEqual(
    shippedScripts.sort(),
    checkedScripts.sort(),
    'WEB_ENGINE_ENTRY_POINTS differs from the scripts that buildEngine writes',
  );
  return Object.keys(metafile.inputs);
}
