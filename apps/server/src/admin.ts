import { createProductionAdapters } from './adapters';
import { parseConfig } from './config';
import { createContext } from './create-context';
import { runMain, StartupError } from './infra/startup-error';
import { serverModules } from './modules';

await runMain(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const commands = serverModules.flatMap((module) => module.commands ?? []);
  const command = commands.find(({ name }) => name === commandName);
  if (command?.argumentNames.length !== commandArguments.length) {
    const usages = commands.map(({ name, argumentNames }) => ['  npm run admin --', name, ...argumentNames].join(' '));
    throw new StartupError(['Usage:', ...usages].join('\n'));
  }

  const config = parseConfig({ ...process.env, LOG_LEVEL: 'warn' });
  const { context, closeContext } = await createContext(config, createProductionAdapters(config));
  console.log(await command.run(context, commandArguments));
  await closeContext();
});
