import { type Browser, chromium } from 'playwright-core';
import which from 'which';
import { StartupError } from '../src/infra/startup-error';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(chromiumArguments: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new StartupError('Chromium was not found. Add it to PATH, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-quic', ...chromiumArguments] });
}
