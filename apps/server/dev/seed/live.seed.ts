import { randomUUID } from 'node:crypto';
import { liveClientEvents, MAX_LIKES_PER_EVENT } from '@short-video/contract/live-activity';
import { addMs, DAY_MS } from '../../src/infra/clock';
import { updateParticipant } from '../../src/modules/rooms/participants.repository';
import { joinRoomAs, type RoomParticipant } from '../room-participant';
import type { DemoHandle } from './accounts.seed';
import type { DemoData } from './demo-data';

const DEMO_STREAM_LIFETIME_MS = 30 * DAY_MS;

interface DemoStream {
  host: DemoHandle;
  title: string;
  viewers: { handle: DemoHandle; comment: string; isGuest?: boolean }[];
}

const DEMO_STREAMS: DemoStream[] = [
  {
    host: 'alexandria.montgomery_24',
    title: 'Reading every one of my captions aloud, with friends and without a break',
    viewers: [
      { handle: 'yuki', comment: 'こんばんは！', isGuest: true },
      { handle: 'dev_patel', comment: 'I brought a soundtrack for chapter two', isGuest: true },
    ],
  },
  {
    host: 'ingrid',
    title: 'First snow at the cabin',
    viewers: [{ handle: 'tomas', comment: 'How cold is it there?' }],
  },
  {
    host: 'noor',
    title: 'Sunrise from 2,000 feet',
    viewers: [
      { handle: 'tomas', comment: 'That light is unreal 😍' },
      { handle: 'yuki', comment: 'Good morning from Tokyo' },
      { handle: 'dev_patel', comment: 'How do you steer that thing when the wind keeps changing direction?' },
    ],
  },
];

async function seedStream({ server, users }: DemoData, { host, title, viewers }: DemoStream): Promise<void> {
  const { id: streamId } = await users[host].api.startLiveStream({ id: randomUUID(), title, audience: 'everyone' });

  /** The participant is detached from their socket, so that they stay in the room after it closes. */
  async function stayInRoom(handle: DemoHandle, { realtime }: RoomParticipant): Promise<void> {
    const expiresAt = addMs(server.clock.now(), DEMO_STREAM_LIFETIME_MS);
    await updateParticipant(
      server.context,
      { roomId: streamId, userId: users[handle].id },
      { socketId: 'demo', expiresAt },
    );
    realtime.disconnect();
  }

  const hostParticipant = await joinRoomAs(users[host], streamId);
  await hostParticipant.publishFeed();
  await stayInRoom(host, hostParticipant);

  for (const { handle, comment, isGuest } of viewers) {
    const participant = await joinRoomAs(users[handle], streamId);
    await Promise.all([
      participant.realtime.sendEvent(liveClientEvents.comment, { id: randomUUID(), streamId, text: comment }),
      participant.realtime.sendEvent(liveClientEvents.like, { streamId, count: MAX_LIKES_PER_EVENT }),
    ]);
    if (isGuest) {
      await users[host].api.setGuestState(streamId, users[handle].id, 'invited');
      await users[handle].api.setGuestState(streamId, users[handle].id, 'accepted');
      await participant.publishFeed();
    }
    await stayInRoom(handle, participant);
  }
}

/** Only the fake SFU can keep a stream live without a phone behind it. */
export async function seedLive(demoData: DemoData): Promise<void> {
  if (demoData.server.context.config.JANUS_URL) return;
  for (const stream of DEMO_STREAMS) await seedStream(demoData, stream);
}
