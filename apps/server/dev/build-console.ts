import path from 'node:path';
import { execa } from 'execa';
import { CONSOLE_DIRECTORY } from '../src/paths';

/** Makes the production build that the server serves at /console. */
export async function buildConsole(): Promise<void> {
  // Vitest sets NODE_ENV=test, which would select the development build of React.
  await execa('npm', ['run', 'build'], { cwd: path.dirname(CONSOLE_DIRECTORY), env: { NODE_ENV: 'production' } });
}
