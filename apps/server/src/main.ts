import closeWithGrace from 'close-with-grace';
import { createProductionAdapters } from './adapters';
import { parseConfig } from './config';
import { runMain } from './infra/startup-error';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runMain(async () => {
  const config = parseConfig(process.env);
  const { context, stopServer } = await startServer(config, createProductionAdapters(config));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) context.logger.fatal({ err }, 'uncaught error');
    await stopServer();
  });
});
