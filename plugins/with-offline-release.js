const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** A debug build needs these to reach Metro and to draw the developer overlay. */
const DEBUG_ONLY_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

/**
 * Removes the debug-only permissions from Android release builds. `android.blockedPermissions` applies to
 * every build type, whereas Gradle merges `src/release/AndroidManifest.xml` into releases only.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, ['android', writeReleaseManifest]);
};

async function writeReleaseManifest(config) {
  const manifestPath = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/release/AndroidManifest.xml',
  );
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
        $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
      })),
    },
  });
  return config;
}
