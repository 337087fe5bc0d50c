import path from 'node:path';

/** Resolves `segments` against the repository root. */
export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}
