import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { resolveProjectPath } from './paths';

const WASM_FILE = 'ort-wasm-simd-threaded.wasm';
const APP_ENTRY_POINTS = { 'engine-worker': 'engine-worker.ts' };

/**
 * Writes the browser engine to `<siteDirectory>/engine`: its scripts, the WASM runtime and the models.
 * It is built apart from the app because Metro cannot bundle onnxruntime-web.
 */
export async function buildEngine(
  siteDirectory: string,
  entryPoints: Record<string, string> = APP_ENTRY_POINTS,
): Promise<void> {
  const outdir = path.join(siteDirectory, 'engine');
  await Promise.all([
    build({
      absWorkingDir: resolveProjectPath(),
      entryPoints: { ...entryPoints, 'cpu-worker': 'src/infrastructure/cpu/cpu-worker.ts' },
      outdir,
      bundle: true,
      format: 'esm',
      target: 'es2022',
      minifyWhitespace: true,
    }),
    cp(require.resolve(`onnxruntime-web/${WASM_FILE}`), path.join(outdir, WASM_FILE)),
    cp(resolveProjectPath('assets/models'), path.join(outdir, 'models'), { recursive: true }),
  ]);
}
