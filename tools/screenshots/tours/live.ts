import { randomUUID } from 'node:crypto';
import { liveClientEvents } from '@short-video/contract/live-activity';
import { payForCoinPack } from '../../../apps/server/dev/fakes/fake-payment-gateway';
import { joinRoomAs } from '../../../apps/server/dev/room-participant';
import type { Tour, TourContext } from '../tour';

async function watchStreams({ page, users, openPath, pressControl, captureScreen }: TourContext): Promise<void> {
  await openPath('/live');
  await page.getByText('First snow at the cabin').waitFor();
  await captureScreen('live-list');

  await pressControl(/Noor Haddad is live/);
  await page.getByLabel('Video of Noor Haddad').waitFor();
  await pressControl('Cheer');
  await pressControl('Like');
  await captureScreen('live-room');
  await pressControl('Leave');

  await pressControl(/Alexandria .* is live/);
  await page.getByLabel('Video of Dev Patel').waitFor();
  const streamId = page.url().split('/').at(-1) ?? '';
  await users['alexandria.montgomery_24'].api.setGuestState(streamId, users.maya.id, 'invited');
  await captureScreen('live-guest-invitation');
  await pressControl('Join');
  await page.getByLabel('Video of Maya Okafor').waitFor();
  await captureScreen('live-guests');
  await pressControl('Leave');
}

async function hostStream({ page, users, pressControl, captureScreen }: TourContext): Promise<void> {
  const { maya, noor, tomas } = users;
  await pressControl('Start your own LIVE');
  await page.getByLabel('Title').fill('Golden hour on the ridge');
  await captureScreen('live-setup');
  await pressControl('Go LIVE');
  await page.getByRole('button', { name: 'End LIVE' }).waitFor();
  const streamId = page.url().split('/').at(-1) ?? '';

  const viewer = await joinRoomAs(tomas, streamId);
  await viewer.realtime.sendEvent(liveClientEvents.comment, { id: randomUUID(), streamId, text: 'Can I join?' });
  await tomas.api.setGuestState(streamId, tomas.id, 'requested');
  await captureScreen('live-host');
  await pressControl('Guests and viewers, 1 request');
  await captureScreen('live-viewers');
  await pressControl('Close');

  const battle = await noor.api.inviteToBattle({ id: randomUUID(), opponentStreamId: streamId });
  await pressControl('Battle');
  await page.getByLabel('Video of Noor Haddad').waitFor();
  await payForCoinPack(tomas.api, 100);
  await tomas.api.sendGift({ id: randomUUID(), giftId: 'coffee', toId: maya.id, streamId });
  await captureScreen('live-battle');
  await noor.api.endBattle(battle.id);
  await captureScreen('live-battle-result');

  await viewer.leaveRoom();
  await maya.api.endLiveStream(streamId);
  await page.getByText('Coins earned').waitFor();
  await captureScreen('live-summary');
}

export const tour: Tour = {
  handle: 'maya',
  run: async (context) => {
    await watchStreams(context);
    await hostStream(context);
  },
};
