import { existsSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { create, globals } from 'webgpu';
import { findChromium } from '../scripts/support/chromium';

const SWIFTSHADER_MANIFEST = 'vk_swiftshader_icd.json';

/** Dawn frees its devices when the GPU object is garbage collected, so one instance stays referenced. */
let gpu: GPU | undefined;

/**
 * WebGPU in Node, on Dawn. On Linux the adapter is Chromium's SwiftShader, unless VK_ICD_FILENAMES names
 * another Vulkan driver. Also defines WebGPU's globals, such as GPUBufferUsage.
 */
export async function createNodeGpu(): Promise<GPU> {
  if (process.platform === 'linux') process.env.VK_ICD_FILENAMES ??= findSwiftShaderManifest();
  Object.assign(globalThis, globals);
  gpu ??= create([]);
  return gpu;
}

function findSwiftShaderManifest(): string {
  // Distributions put a launcher script on PATH and the browser's own files under lib/.
  const executableDirectory = dirname(realpathSync(findChromium()));
  const candidates = ['.', '../lib/chromium', '../lib/chromium-browser', '../lib64/chromium-browser'].map(
    (directory) => join(executableDirectory, directory, SWIFTSHADER_MANIFEST),
  );
  const manifest = candidates.find((path) => existsSync(path));
  if (!manifest) throw new Error(`None of ${candidates.join(', ')} exists, and VK_ICD_FILENAMES is not set`);
  return manifest;
}
