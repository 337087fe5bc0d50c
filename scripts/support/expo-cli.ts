import { spawnSync } from 'node:child_process';
import { resolveProjectPath } from './paths';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const PROJECTS = {
  release: { directory: '.', publicDirectory: 'public' },
  dev: { directory: 'dev', publicDirectory: '../public' },
};

/** Runs an Expo CLI command, off the network, on one of the two entry points. Exits if the command fails. */
export function runExpo(command: string, entry: keyof typeof PROJECTS, flags: string[]): void {
  const { directory, publicDirectory } = PROJECTS[entry];
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), command, ...flags], {
    cwd: resolveProjectPath(directory),
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_FOLDER: publicDirectory },
  });
  if (status !== 0) process.exit(status ?? 1);
}
