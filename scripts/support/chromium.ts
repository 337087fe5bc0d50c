import which from 'which';
import type { ComputeBackendKind } from '../../src/domain/ports/compute';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Keeps Chromium off the network. */
export const CHROMIUM_FLAGS = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** The executable named by CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find((found) => found !== null);
  if (!path)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return path;
}

/** Headless Chromium offers a WebGPU adapter, in software if need be, only with this flag. */
export function getBackendFlags(backend: ComputeBackendKind | undefined): string[] {
  return backend === 'gpu' ? ['--enable-unsafe-webgpu'] : [];
}
