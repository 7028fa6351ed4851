import { refreshRankKeys } from '../../src/modules/ranking/ranking.service';
import type { ServerWithFakes } from '../fake-server';
import { seedAccounts } from './accounts.seed';
import type { DemoData } from './demo-data';
import { seedEngagement } from './engagement.seed';
import { seedVideos } from './videos.seed';

/** Fills an empty database through the API. Returns null when the database already has users. */
export async function seedDemoData(
  server: ServerWithFakes,
  printLine: (line: string) => void,
): Promise<DemoData | null> {
  if (await server.context.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return null;

  printLine('Creating demo accounts and videos. This happens once and takes about a minute.');
  const users = await seedAccounts(server);
  const demoData = { server, users, videos: await seedVideos(users) };
  await seedEngagement(demoData);
  await refreshRankKeys(server.context);
  return demoData;
}
