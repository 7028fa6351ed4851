import { randomUUID } from 'node:crypto';
import { messagingEvents } from '@short-video/contract/messaging';
import { expect, it } from 'vitest';
import { joinRoomAs } from '../dev/room-participant';
import { uploadBytes } from '../dev/signed-in-user';
import { HOUR_MS } from '../src/infra/clock';
import { createClip } from './factories/clips';
import { createLiveStream } from './factories/live';
import { createConversation, sendText } from './factories/messaging';
import { prepareListing } from './factories/shop';
import { createUser } from './factories/users';
import { createPublishedVideo } from './factories/videos';
import { buyCoins, createUserWithCoins, sendGift } from './factories/wallet';
import { connectSocket, server, setUpTestServer } from './test-server';

const geo = { lat: 38.72, lng: -9.14 };

async function postWithLocation(user) {
  const uploadId = await uploadBytes(user.api, 'video', await createClip());
  await user.api.createVideo({
    id: randomUUID(),
    caption: '',
    editSpec: { segments: [{ uploadId, speedFactor: 1 }] },
    geo,
  });
}

async function receiveFirstMessage(user, { followsSender }) {
  const sender = await createUser();
  if (followsSender) await user.api.followUser(sender.id);
  const socket = await connectSocket(sender);
  await socket.sendEvent(messagingEvents.sendMessage, {
    id: randomUUID(),
    recipientId: user.id,
    type: 'text',
    body: 'Hi',
  });
}

async function receiveReply(user) {
  const addressee = await createUser();
  await sendText(user, addressee);
  await sendText(addressee, user);
}

/** The follower keeps an accepted conversation with `user`. */
async function createRemovedFollower(user) {
  const follower = await createUser();
  await follower.api.followUser(user.id);
  await user.api.approveFollowRequest(follower.id);
  await createConversation(follower, user);
  await user.api.removeFollower(follower.id);
  return follower;
}

async function becomeGuest(user, state: 'requested' | 'accepted') {
  const host = await createUser();
  const stream = await createLiveStream({ host });
  const { leaveRoom } = await joinRoomAs(user, stream.id);
  if (state === 'accepted') await host.api.setGuestState(stream.id, user.id, 'invited');
  await user.api.setGuestState(stream.id, user.id, state).finally(leaveRoom);
}

async function subscribeToCreator(user) {
  const creator = await createUser();
  await creator.api.updateCreatorSettings({ subscriptionPriceCoins: 10 });
  await user.api.subscribeToCreator(creator.id, 10);
}

/** `teen` and `adult` are error codes. An adult without coins passes the age check and then lacks the coins. */
const rules = [
  { action: 'going live', attempt: (user) => createLiveStream({ host: user }) },
  { action: 'asking to co-host', attempt: (user) => becomeGuest(user, 'requested') },
  { action: 'accepting an invitation to co-host', attempt: (user) => becomeGuest(user, 'accepted') },
  { action: 'posting with a location', attempt: postWithLocation },
  {
    action: 'adding a location',
    attempt: async (user) => user.api.updateVideo((await createPublishedVideo({ author: user })).id, { geo }),
  },
  {
    action: 'opening messages to everyone',
    attempt: (user) => user.api.updateMe({ privacy: { messagePermission: 'everyone' } }),
  },
  {
    action: 'a message from an unrelated user',
    attempt: (user) => receiveFirstMessage(user, { followsSender: false }),
    teen: 'messaging_refused',
  },
  {
    action: 'a message from a followed non-follower',
    attempt: (user) => receiveFirstMessage(user, { followsSender: true }),
    teen: 'messaging_refused',
  },
  { action: 'a reply from a non-follower', attempt: receiveReply, teen: 'messaging_refused' },
  {
    action: 'a message from a removed follower',
    attempt: async (user) => sendText(await createRemovedFollower(user), user),
    teen: 'messaging_refused',
  },
  {
    action: 'a call from a removed follower',
    attempt: async (user) =>
      (await createRemovedFollower(user)).api.startCall({ id: randomUUID(), calleeId: user.id, kind: 'voice' }),
    teen: 'messaging_refused',
  },
  { action: 'buying coins', attempt: (user) => buyCoins(user) },
  {
    action: 'receiving a gift',
    attempt: async (user) => sendGift(await createUserWithCoins(), user),
    teen: 'recipient_unavailable',
  },
  {
    action: 'sending a gift',
    attempt: async (user) => sendGift(user, await createUser()),
    adult: 'insufficient_coins',
  },
  { action: 'subscribing', attempt: subscribeToCreator, adult: 'insufficient_coins' },
  {
    action: 'offering a subscription',
    attempt: (user) => user.api.updateCreatorSettings({ subscriptionPriceCoins: 10 }),
  },
  { action: 'joining the creator fund', attempt: (user) => user.api.joinCreatorFund() },
  {
    action: 'requesting a payout',
    attempt: (user) => user.api.requestPayout({ id: randomUUID(), coins: 1000, payeeDetails: 'IBAN' }),
    adult: 'insufficient_earnings',
  },
  { action: 'listing a product', attempt: async (user) => user.api.createListing(await prepareListing(user)) },
  { action: 'becoming a business', attempt: (user) => user.api.updateMe({ isBusiness: true }) },
];

function getOutcome(attempt: Promise<unknown>) {
  return attempt.then(
    () => 'allowed',
    (error) => error.code ?? error,
  );
}

/** Every test account was born on 1 January. */
function createUserOneHourBefore18() {
  const now = server.clock.now();
  server.clock.advanceByMs(Date.UTC(now.getUTCFullYear() + 1, 11, 31, 23) - now.getTime());
  return createUser({ ageYears: 17 });
}

setUpTestServer();

it.each(rules)(
  'refuses $action until the 18th birthday',
  async ({ attempt, teen = 'age_restricted', adult = 'allowed' }) => {
    const user = await createUserOneHourBefore18();
    expect(await getOutcome(attempt(user))).toBe(teen);

    server.clock.advanceByMs(HOUR_MS);

    expect(await getOutcome(attempt(user))).toBe(adult);
  },
);

it('keeps a teen’s private defaults after the 18th birthday', async () => {
  const user = await createUserOneHourBefore18();

  server.clock.advanceByMs(HOUR_MS);

  expect(await user.api.getMe()).toMatchObject({
    ageBand: 'adult',
    privacy: {
      postDefault: 'followers',
      followingVisibility: 'followers',
      messagePermission: 'followers',
      followerApproval: true,
    },
  });
});
