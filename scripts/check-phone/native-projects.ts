import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { resolveProjectPath } from '../support/paths';
import { checkAndroidPermissions } from './android-permissions';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/icons', 'modules', 'plugins'];
const REQUIRED_LINKS = ['BurnishCodecsModule', 'react-native-webgpu'];
const IOS_USAGE_DESCRIPTIONS = ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** Runs prebuild on a copy of the project in `directory`, because prebuild rewrites package.json. */
export async function checkNativeProjects(directory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(resolveProjectPath(input), path.join(directory, input), { recursive: true });
  }
  await symlink(resolveProjectPath('node_modules'), path.join(directory, 'node_modules'));
  runExpoTool('cli', ['prebuild', directory, '--no-install']);

  const reports = { ios: resolveAutolinking('ios'), android: resolveAutolinking('android') };
  for (const [platform, report] of Object.entries(reports)) {
    for (const name of REQUIRED_LINKS)
      assert.ok(report.includes(name), `${name} is not autolinked on ${platform}`);
    console.log(`Autolinked on ${platform}: ${REQUIRED_LINKS.join(', ')}`);
  }

  const libraryDirectories = reports.android.match(/(?<="sourceDir":")[^"]+/g) ?? [];
  await checkAndroidPermissions(path.join(directory, 'android/app'), libraryDirectories);
  await checkIosPermissions(path.join(directory, 'ios/Burnish/Info.plist'));
}

/** The JSON reports of the Expo modules and of the React Native libraries that the build would link. */
function resolveAutolinking(platform: 'ios' | 'android'): string {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  return (
    runExpoTool('autolinking', ['resolve', '--platform', expoPlatform, '--json']) +
    runExpoTool('autolinking', ['react-native-config', '--platform', platform, '--json'])
  );
}

async function checkIosPermissions(infoPlistPath: string): Promise<void> {
  const descriptions = (await readFile(infoPlistPath, 'utf8')).match(/NS\w+UsageDescription/g) ?? [];
  assert.deepEqual([...descriptions].sort(), IOS_USAGE_DESCRIPTIONS);
  console.log(`iOS permissions: ${descriptions.join(', ')}`);
}

function runExpoTool(tool: 'cli' | 'autolinking', commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...commandArguments], {
    cwd: resolveProjectPath(),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
