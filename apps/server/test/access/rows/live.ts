import { randomUUID } from 'node:crypto';
import { battleRoutes } from '@short-video/contract/battles';
import { callRoutes } from '@short-video/contract/calls';
import { liveRoutes } from '@short-video/contract/live';
import { liveViewerRoutes } from '@short-video/contract/live-viewers';
import { roomRoutes } from '@short-video/contract/rooms';
import { createRingingCall } from '../../factories/calls';
import { createLiveStream } from '../../factories/live';
import { createConversation } from '../../factories/messaging';
import { enterRoom } from '../../room-driver';
import type { AccessRow } from '../access-row';

const requestOwnerStream =
  (body?: object) =>
  async ({ owner, caller }) => ({
    params: { id: (await createLiveStream({ host: owner })).id, userId: caller.id },
    body,
  });

const requestAsViewer = (body?: object) => async (users) => {
  const request = await requestOwnerStream(body)(users);
  await enterRoom(request.params.id, users.caller);
  return request;
};

async function requestCallToOwner({ owner, caller }) {
  await createConversation(caller, owner);
  return { body: { id: randomUUID(), calleeId: owner.id, kind: 'voice' } };
}

async function requestCallFromOwner({ owner, caller }) {
  return { params: { id: (await createRingingCall({ caller: owner, callee: caller })).call.id } };
}

async function requestBattleWithOwner({ owner, caller }) {
  await createLiveStream({ host: caller });
  return { body: { id: randomUUID(), opponentStreamId: (await createLiveStream({ host: owner })).id } };
}

async function requestInvitationFromOwner({ owner, caller }) {
  const { body } = await requestBattleWithOwner({ owner: caller, caller: owner });
  return { params: { id: (await owner.api.inviteToBattle(body)).id } };
}

const hostRoutes = [
  liveRoutes.endLiveStream,
  liveRoutes.getStreamSummary,
  liveViewerRoutes.listLiveViewers,
  liveViewerRoutes.listLiveGuests,
  liveViewerRoutes.muteLiveViewer,
  liveViewerRoutes.unmuteLiveViewer,
  liveViewerRoutes.banLiveViewer,
];

export const rows: AccessRow[] = [
  { route: roomRoutes.createRoomCredentials, unrelated: 200, blocked: 200 },

  { route: callRoutes.startCall, createRequest: requestCallToOwner, unrelated: 200, blocked: 404 },
  { route: callRoutes.getCall, createRequest: requestCallFromOwner, unrelated: 200, blocked: 404 },
  { route: callRoutes.answerCall, createRequest: requestCallFromOwner, unrelated: 200, blocked: 404 },
  { route: callRoutes.endCall, createRequest: requestCallFromOwner, unrelated: 200, blocked: 404 },
  { route: callRoutes.getIncomingCall, createRequest: requestCallFromOwner, unrelated: 200, blocked: 404 },

  {
    route: liveRoutes.startLiveStream,
    createRequest: () => ({ body: { id: randomUUID(), title: 'Hello', audience: 'everyone' } }),
    unrelated: 200,
    blocked: 200,
  },
  { route: liveRoutes.listLiveStreams, createRequest: requestOwnerStream(), unrelated: 200, blocked: 200 },
  { route: liveRoutes.getLiveStream, createRequest: requestOwnerStream(), unrelated: 200, blocked: 404 },
  { route: liveRoutes.listLiveComments, createRequest: requestOwnerStream(), unrelated: 200, blocked: 404 },
  { route: liveRoutes.listStaffLiveStreams, unrelated: 403, blocked: 403 },
  {
    route: liveRoutes.endLiveStreamAsStaff,
    createRequest: requestOwnerStream({ reason: 'Spam' }),
    unrelated: 403,
    blocked: 403,
  },
  {
    route: liveViewerRoutes.setGuestState,
    createRequest: requestAsViewer({ state: 'requested' }),
    unrelated: 204,
    blocked: 404,
  },
  { route: liveViewerRoutes.removeGuest, createRequest: requestAsViewer(), unrelated: 204, blocked: 404 },
  ...hostRoutes.map((route) => ({ route, createRequest: requestAsViewer(), unrelated: 404, blocked: 404 })),

  { route: battleRoutes.inviteToBattle, createRequest: requestBattleWithOwner, unrelated: 200, blocked: 404 },
  { route: battleRoutes.acceptBattle, createRequest: requestInvitationFromOwner, unrelated: 200, blocked: 404 },
  { route: battleRoutes.endBattle, createRequest: requestInvitationFromOwner, unrelated: 200, blocked: 404 },
];
