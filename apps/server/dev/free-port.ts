import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/**
 * The ranges start above 10080, the highest port that `fetch` and Chromium refuse to connect to. They end below the
 * media ports of Janus and coturn and the ephemeral range, so that nothing takes a port before its server listens on it.
 */
const FIRST_PORT = 11_000;
const RANGE_COUNT = 18;
const RANGE_SIZE = 500;
const CANDIDATE_COUNT = 20;

/** Each Vitest worker has its own range: get-port cannot see that another process is about to listen on a port. */
export function findFreePort(): Promise<number> {
  const rangeIndex = Number(process.env.VITEST_POOL_ID ?? 0) % RANGE_COUNT;
  const startPort = FIRST_PORT + rangeIndex * RANGE_SIZE;
  const candidatePorts = Array.from({ length: CANDIDATE_COUNT }, () => startPort + randomInt(RANGE_SIZE));
  return getPort({ host: '127.0.0.1', port: candidatePorts, reserve: true });
}
