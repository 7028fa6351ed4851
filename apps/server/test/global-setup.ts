import { createMigratedDatabase, dropDatabase } from '../dev/databases';
import { checkFfmpeg } from '../src/infra/ffmpeg/ffmpeg';

/** Migrates one template database. Each test file clones it. */
export async function setup() {
  await checkFfmpeg();
  const templateName = await createMigratedDatabase('template');
  process.env.TEMPLATE_DATABASE_NAME = templateName;
  return () => dropDatabase(templateName);
}
