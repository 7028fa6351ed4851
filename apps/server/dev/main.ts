import closeWithGrace from 'close-with-grace';
import { runMain } from '../src/infra/startup-error';
import { createDatabaseIfAbsent } from './databases';
import { loadDevelopmentConfig } from './development-config';
import { startServerWithFakes } from './fake-server';
import { describeDemoAccounts } from './seed/accounts.seed';
import { seedDemoData } from './seed/seed-demo-data';

await runMain(async () => {
  const config = loadDevelopmentConfig();
  await createDatabaseIfAbsent(new URL(config.DATABASE_URL).pathname.slice(1));

  let isSeeding = true;
  const server = await startServerWithFakes(config, {
    printLine: (line) => {
      if (!isSeeding) console.log(line);
    },
  });
  closeWithGrace({ delay: 2000, logger: false }, server.stopServer);
  const existingUser = await server.context.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (!existingUser) {
    console.log('Creating demo accounts and videos. This happens once and takes about a minute.');
    await seedDemoData(server);
  }
  isSeeding = false;

  console.log(`
Server:  ${server.url}
Console: ${server.url}/console

Sign in with any email address, or with a demo account. The login code is printed here.
${describeDemoAccounts()}
`);
});
