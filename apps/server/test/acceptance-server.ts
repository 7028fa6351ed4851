/** The child process of the phone app's acceptance tests. It runs factories on request, over IPC. */
import { readdir } from 'node:fs/promises';
import { runMain } from '../src/infra/startup-error';
import { server, startCurrentServer } from './current-server';

const FACTORIES_URL = new URL('factories/', import.meta.url);

await runMain(async () => {
  const fileNames = await readdir(FACTORIES_URL);
  const modules = await Promise.all(fileNames.map((fileName) => import(new URL(fileName, FACTORIES_URL).href)));
  const factories = Object.assign({}, ...modules);
  await startCurrentServer();

  process.on('message', async ({ callId, name, factoryArguments }) => {
    try {
      process.send({ callId, result: await factories[name](...factoryArguments) });
    } catch (error) {
      process.send({ callId, error: error.stack });
    }
  });
  process.on('disconnect', () => server.stopServer().finally(() => process.exit()));
  process.send(server.url);
});
