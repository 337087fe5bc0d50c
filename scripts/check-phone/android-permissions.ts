import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

/** The storage permissions apply up to Android 12, where expo-media-library asks for one before it saves. */
const RELEASE_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];

/** These need a removal rule, which also covers the Maven dependencies whose manifests only Gradle sees. */
const FORBIDDEN_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'RECORD_AUDIO',
  'CAMERA',
  'SYSTEM_ALERT_WINDOW',
];

export async function checkAndroidPermissions(
  appDirectory: string,
  libraryDirectories: string[],
): Promise<void> {
  assert.ok(libraryDirectories.length > 0, 'libraryDirectories is empty');
  const mainManifests = [...libraryDirectories, appDirectory].map((directory) =>
    getManifestPath(directory, 'main'),
  );
  const release = await mergePermissions([...mainManifests, getManifestPath(appDirectory, 'release')]);
  const debug = await mergePermissions([...mainManifests, getManifestPath(appDirectory, 'debug')]);

  const requested = [...release.keys()].filter((name) => release.get(name) === 'requested').sort();
  assert.deepEqual(requested, RELEASE_PERMISSIONS);
  for (const name of FORBIDDEN_PERMISSIONS) {
    assert.equal(release.get(name), 'removed', `No rule removes ${name} from a release`);
  }
  assert.equal(debug.get('INTERNET'), 'requested', 'A debug build needs INTERNET to reach Metro');
  console.log(`Android release permissions: ${requested.join(', ')}`);
}

/** Merges like Gradle: `manifestPaths` are in ascending priority, and the last mention of a permission wins. */
async function mergePermissions(manifestPaths: string[]): Promise<Map<string, 'requested' | 'removed'>> {
  const permissions = new Map<string, 'requested' | 'removed'>();
  for (const manifestPath of manifestPaths.filter(existsSync)) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      permissions.set(name, attributes['tools:node'] === 'remove' ? 'removed' : 'requested');
    }
  }
  return permissions;
}

function getManifestPath(projectDirectory: string, sourceSet: string): string {
  return path.join(projectDirectory, 'src', sourceSet, 'AndroidManifest.xml');
}
