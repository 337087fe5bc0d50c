import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { resolveProjectPath } from './paths';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs an Expo CLI command, off the network, on one of the two entry points. Exits if the command fails. */
export function runExpo(command: string, entry: 'release' | 'dev', flags: string[]): void {
  // Expo serves static files only from inside a project, and dev/ is a project of its own.
  if (entry === 'dev')
    cpSync(resolveProjectPath('public'), resolveProjectPath('dev/public'), { recursive: true });
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), command, ...flags], {
    cwd: resolveProjectPath(entry === 'dev' ? 'dev' : '.'),
    stdio: 'inherit',
    // The TypeScript setup would generate a second tsconfig.json in dev/.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_NO_TYPESCRIPT_SETUP: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}
