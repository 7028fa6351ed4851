import { randomUUID } from 'node:crypto';
import type { GiftId } from '@short-video/contract/gifts';
import { addMs, DAY_MS, formatUtcDate } from '../../src/infra/clock';
import { payForCoinPack } from '../fakes/fake-payment-gateway';
import { createRandom } from '../seeded-random';
import { uploadBytes } from '../signed-in-user';
import type { DemoHandle } from './accounts.seed';
import { createDemoImage } from './clips/demo-media';
import type { Scene } from './clips/scenes';
import type { DemoData } from './demo-data';

const HISTORY_DAY_COUNT = 55;

const GIFTS: [from: DemoHandle, to: DemoHandle, GiftId][] = [
  ['leo', 'maya', 'rocket'],
  ['noor', 'maya', 'rocket'],
  ['tomas', 'maya', 'rocket'],
  ['tomas', 'maya', 'diamond'],
  ['noor', 'maya', 'diamond'],
  ['leo', 'maya', 'crown'],
  ['maya', 'leo', 'coffee'],
  ['noor', 'leo', 'balloons'],
  ['tomas', 'maya', 'rose'],
];

const LISTINGS: [seller: DemoHandle, title: string, priceText: string, Scene['foreground'], Scene['palette']][] = [
  ['trailgoods', 'Pine forest print, A3', '$24', 'forest', 'moss'],
  ['trailgoods', 'Night skyline poster on heavyweight recycled paper, signed and numbered', '$38', 'city', 'night'],
  ['trailgoods', 'Lagoon beach towel', '$32', 'waves', 'lagoon'],
  ['noor', 'Sunrise balloon ride', 'From $180', 'balloons', 'amber'],
  ['ingrid', 'Winter postcards, set of 8', '$12', 'forest', 'dawn'],
  ['maya', 'First light wall calendar', '$19.50', 'mountains', 'sunset'],
];

async function seedEarnings({ server, users }: DemoData): Promise<void> {
  const { maya, leo, noor, tomas, ada } = users;
  await Promise.all([maya, leo, noor, tomas].map(({ api }) => payForCoinPack(api, 2500)));
  for (const [from, to, giftId] of GIFTS)
    await users[from].api.sendGift({ id: randomUUID(), giftId, toId: users[to].id });

  const priceCoins = 100;
  for (const { api } of [maya, leo, noor]) await api.updateCreatorSettings({ subscriptionPriceCoins: priceCoins });
  await tomas.api.subscribeToCreator(maya.id, priceCoins);
  await noor.api.subscribeToCreator(maya.id, priceCoins);
  await maya.api.subscribeToCreator(noor.id, priceCoins);

  await maya.api.requestPayout({ id: randomUUID(), coins: 1000, payeeDetails: `${maya.name}, ${maya.email}` });
  await ada.api.setFundPool(formatUtcDate(server.clock.now()).slice(0, 7), 50_000);
  await leo.api.joinCreatorFund();
}

async function seedListings({ users }: DemoData): Promise<void> {
  for (const [seed, [seller, title, priceText, foreground, palette]] of LISTINGS.entries()) {
    const { api } = users[seller];
    const imageUploadId = await uploadBytes(api, 'image', await createDemoImage({ foreground, palette, seed }));
    const id = randomUUID();
    await api.createListing({ id, title, priceText, imageUploadId, externalUrl: 'https://example.com' });
    await users.morgan.api.featureListing(id);
  }
}

/** The API records only today's activity, so the earlier days of Analytics are inserted directly. */
async function seedPastDailyStats({ server, users }: DemoData): Promise<void> {
  const random = createRandom(1);
  const rows = [users.maya, users.leo].flatMap((user) =>
    Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
      const views = Math.round((25 + 25 * random()) * 0.97 ** index);
      const date = formatUtcDate(addMs(server.clock.now(), -(index + 1) * DAY_MS));
      return { userId: user.id, date, views, likes: Math.round(views / 3), followersGained: Math.round(2 * random()) };
    }),
  );
  await server.context.db
    .insertInto('dailyStats')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function seedMoney(demoData: DemoData): Promise<void> {
  await Promise.all([seedEarnings(demoData), seedListings(demoData), seedPastDailyStats(demoData)]);
}
