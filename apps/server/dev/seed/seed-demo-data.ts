import { refreshRankKeys } from '../../src/modules/ranking/ranking.service';
import type { ServerWithFakes } from '../fake-server';
import { seedAccounts } from './accounts.seed';
import { seedCommunity } from './community.seed';
import type { DemoData } from './demo-data';
import { seedDiscovery } from './discovery.seed';
import { seedEngagement } from './engagement.seed';
import { seedLive } from './live.seed';
import { seedMessaging } from './messaging.seed';
import { seedModeration } from './moderation.seed';
import { seedMoney } from './money.seed';
import { seedRemixes } from './remixes.seed';
import { seedStories } from './stories.seed';
import { seedVideos } from './videos.seed';

/** Fills an empty database through the API. */
export async function seedDemoData(server: ServerWithFakes): Promise<DemoData> {
  const users = await seedAccounts(server);
  const demoData = { server, users, videos: await seedVideos(users) };
  await seedEngagement(demoData);
  await seedCommunity(demoData);
  await seedDiscovery(demoData);
  await seedRemixes(demoData);
  await seedStories(demoData);
  await seedMessaging(demoData);
  await seedLive(demoData);
  await seedMoney(demoData);
  await seedModeration(demoData);
  await refreshRankKeys(server.context);
  return demoData;
}
