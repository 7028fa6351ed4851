import { refreshRankKeys } from '../../src/modules/ranking/ranking.service';
import type { ServerWithFakes } from '../fake-server';
import { seedAccounts } from './accounts.seed';
import type { DemoData } from './demo-data';
import { seedEngagement } from './engagement.seed';
import { seedVideos } from './videos.seed';

/** Fills an empty database through the API. */
export async function seedDemoData(server: ServerWithFakes): Promise<DemoData> {
  const users = await seedAccounts(server);
  const demoData = { server, users, videos: await seedVideos(users) };
  await seedEngagement(demoData);
  await refreshRankKeys(server.context);
  return demoData;
}
