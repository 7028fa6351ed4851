/** Exports both Hermes bundles, generates both native projects, and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import configPlugins from 'expo/config-plugins';
import plist from 'plist';
import packageJson from '../package.json';
import expected from './expected-permissions.json';

function runExpo(command: string): void {
  execFileSync('expo', command.split(' '), {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
  });
}

function checkBundle(platform: string): void {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  assert(sourceMapName, `no Hermes bundle for platform=${platform}`);

  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8')) as { sources: string[] };
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  assert(
    ownSources.some((source) => source.endsWith('FeedScreen.tsx')),
    `the bundle for platform=${platform} has no routes`,
  );
  assert.deepEqual(
    ownSources.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source)),
    [],
  );
  assert.deepEqual(
    sources.filter((source) => /engine\.io-client\/.*\.node\.js$/.test(source)),
    [],
    `the bundle for platform=${platform} has the Node transports of Socket.IO`,
  );
}

function checkInfoPlist(): void {
  const infoPlist = plist.parse(readFileSync('ios/ShortVideoSocial/Info.plist', 'utf8')) as Record<string, string>;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), expected.iosUsageDescriptions);
  assert.deepEqual(infoPlist.UIBackgroundModes, expected.iosBackgroundModes);
  assert.deepEqual(
    usageKeys.filter((key) => /PRODUCT_NAME|Expo/.test(infoPlist[key] ?? '')),
    [],
    'a usage description has the default text of its plugin',
  );
}

/** Gradle merges the manifest of each library into the app's, without the permissions that the app removes. */
async function checkAndroidManifest(): Promise<void> {
  const libraryPaths = Object.keys(packageJson.dependencies)
    .map((name) => `../../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = await Promise.all(
    ['android/app/src/main/AndroidManifest.xml', ...libraryPaths].map((path) =>
      configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(path),
    ),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const permissions = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  assert.deepEqual(
    [...permissions].map((name) => name.replace('android.permission.', '')).sort(),
    Object.keys(expected.androidPermissions).sort(),
  );
}

runExpo('export --platform ios --platform android --source-maps');
checkBundle('ios');
checkBundle('android');

runExpo('prebuild --clean --no-install');
checkInfoPlist();
await checkAndroidManifest();
console.log('Both bundles and both native projects passed their checks.');
