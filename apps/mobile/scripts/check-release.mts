/** Exports both Hermes bundles, generates both native projects, and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import configPlugins from 'expo/config-plugins';
import plist from 'plist';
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

async function checkAndroidManifest(): Promise<void> {
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml',
  );
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), Object.keys(expected.androidPermissions).sort());
}

runExpo('export --platform ios --platform android --source-maps');
checkBundle('ios');
checkBundle('android');

runExpo('prebuild --clean --no-install');
checkInfoPlist();
await checkAndroidManifest();
console.log('Both bundles and both native projects passed their checks.');
