import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa, type Options, type ResultPromise } from 'execa';

const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;
const MAX_OUTPUT_LENGTH = 20_000;

/** A child process on loopback that can be stopped and started again. */
export interface LocalService {
  start: () => Promise<void>;
  /** Signals the process and its children. Returns the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | undefined>;
  isRunning: () => boolean;
  /** The end of stdout and stderr. */
  getOutput: () => string;
}

interface ServiceOptions extends Pick<Options, 'env' | 'cwd' | 'uid' | 'gid'> {
  /** Rejects until the service accepts requests. */
  checkReady: () => Promise<unknown>;
}

export async function checkPort(port: number): Promise<void> {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect').finally(() => socket.destroy());
}

export async function startLocalService(
  command: string,
  commandArguments: string[],
  { checkReady, ...options }: ServiceOptions,
): Promise<LocalService> {
  let subprocess: ResultPromise | undefined;
  let isRunning = false;
  let output = '';

  async function startProcess(): Promise<void> {
    const currentProcess = execa(command, commandArguments, {
      ...options,
      all: true,
      buffer: false,
      detached: true,
      reject: false,
    });
    subprocess = currentProcess;
    isRunning = true;
    currentProcess.all.on('data', (chunk) => (output = (output + String(chunk)).slice(-MAX_OUTPUT_LENGTH)));
    void currentProcess.then(({ shortMessage = '' }) => {
      isRunning = false;
      output += shortMessage;
    });

    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (isRunning && Date.now() < deadlineMs) {
      try {
        await checkReady();
        return;
      } catch {
        await sleep(POLL_INTERVAL_MS);
      }
    }
    await stopProcess('SIGKILL');
    throw new Error(`command=${command} did not start. Is it installed and on PATH?\n${output}`);
  }

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | undefined> {
    if (isRunning && subprocess?.pid) process.kill(-subprocess.pid, signal);
    return (await subprocess)?.exitCode;
  }

  await startProcess();
  return { start: startProcess, stop: stopProcess, isRunning: () => isRunning, getOutput: () => output };
}
