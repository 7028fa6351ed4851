import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { runMain } from '../src/infra/startup-error';
import { createMigratedDatabase, dropDatabase, getDatabaseUrl } from './databases';

const OUTPUT_PATH = fileURLToPath(new URL('../src/infra/database/schema.generated.ts', import.meta.url));

await runMain(async () => {
  const databaseName = await createMigratedDatabase('types');
  const options = [
    '--dialect=postgres',
    '--camel-case',
    '--include-pattern=public.*',
    '--date-parser=string',
    '--numeric-parser=number',
    '--type-mapping={"int8":"number"}',
  ];
  await execa('kysely-codegen', [...options, `--url=${getDatabaseUrl(databaseName)}`, `--out-file=${OUTPUT_PATH}`], {
    preferLocal: true,
    stdio: 'inherit',
  }).finally(() => dropDatabase(databaseName));
});
