import { ApiError } from '@short-video/contract/errors';

/** A missing prerequisite or an invalid setting. Its message is all that the operator needs. */
export class StartupError extends Error {}

/** Runs an entry point, and exits with the message of an expected error instead of a stack trace. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError || error instanceof ApiError ? error.message : error);
    process.exit(1);
  }
}
