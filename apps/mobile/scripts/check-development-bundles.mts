/** Requests the bundles of `npm run dev` as Expo Go does. They resolve modules that a release bundle leaves out. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import getPort from 'get-port';

async function checkBundle(metroUrl: string, platform: string): Promise<void> {
  const response = await fetch(`${metroUrl}/apps/mobile/dev/index.bundle?platform=${platform}&dev=true&lazy=true`);
  const bundle = await response.text();
  assert(response.ok, `the bundle for platform=${platform} failed: ${bundle.slice(0, 2000)}`);
  assert(bundle.includes('FeedScreen.tsx'), `the bundle for platform=${platform} has no routes`);
}

const port = await getPort();
const metro = spawn('expo', ['start', '--localhost', '--port', String(port)], {
  cwd: 'dev',
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
});
try {
  for await (const line of createInterface(metro.stdout)) if (line.includes('Waiting on')) break;
  metro.stdout.resume();
  // The second request for a platform is a reload.
  for (const platform of ['ios', 'android', 'android']) await checkBundle(`http://localhost:${port}`, platform);
  console.log('Both development bundles passed their checks.');
} finally {
  metro.kill();
}
