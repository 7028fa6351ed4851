/** VideoRoom requests are built here only. Nothing but the SDP text and the layer number comes from a client. */
import { ApiError, type ErrorCode, hasErrorCode } from '@short-video/contract/errors';
import { getSdp, type JanusMessage } from './janus-messages';
import { type JanusSession, openJanusSession } from './janus-session';
import type { PublishParams, SfuClient, SfuRoom } from './sfu-client';

const ROOM_SETTINGS = {
  // The server limits the guests. This leaves room for replaced feeds whose handles are not closed yet.
  publishers: 20,
  // Phones encode H.264 in hardware.
  videocodec: 'h264,vp8',
  h264_profile: '42e01f',
  opus_fec: true,
  audiolevel_event: false,
};
/** The contract puts the video section of every feed after its audio section. */
const VIDEO_MID = '1';

function ignoreErrorCode(code: ErrorCode): (error: unknown) => void {
  return (error) => {
    if (!hasErrorCode(error, code)) throw error;
  };
}

export function createJanusSfuClient({ urls, secret }: { urls: string[]; secret: string }): SfuClient {
  const sessions = new Map<string, Promise<JanusSession>>();
  let firstUrlIndex = 0;

  function getSession(url: string): Promise<JanusSession> {
    const session = sessions.get(url) ?? openJanusSession(url, secret, () => sessions.delete(url));
    sessions.set(url, session);
    return session;
  }

  /** Janus accepts a request for any session on any socket, so an API server can close the handles of another. */
  async function sendToHandle(handle: string, janus: 'message' | 'detach', fields?: object): Promise<JanusMessage> {
    const [url, sessionId, handleId] = JSON.parse(handle) as [string, number, number];
    return (await getSession(url)).sendRequest({ janus, session_id: sessionId, handle_id: handleId, ...fields });
  }

  async function closeHandle(handle: string): Promise<void> {
    await sendToHandle(handle, 'detach').catch(ignoreErrorCode('not_found'));
  }

  /** Sends the first message of a new handle, and closes the handle if that fails. */
  async function openHandle(url: string, fields: object, listeners?: Pick<PublishParams, 'onActive' | 'onClose'>) {
    const session = await getSession(url);
    const handle = JSON.stringify([url, session.id, await session.attachHandle(listeners)]);
    try {
      return { handle, response: await sendToHandle(handle, 'message', fields) };
    } catch (error) {
      await closeHandle(handle);
      throw error;
    }
  }

  async function sendRoomRequest(room: SfuRoom, body: object): Promise<void> {
    const { handle } = await openHandle(room.sfuUrl, { body: { room: room.id, ...body } });
    await closeHandle(handle);
  }

  return {
    selectServer: async () => {
      firstUrlIndex = (firstUrlIndex + 1) % urls.length;
      for (const url of [...urls.slice(firstUrlIndex), ...urls.slice(0, firstUrlIndex)]) {
        if (await getSession(url).catch(ignoreErrorCode('media_server_unavailable'))) return url;
      }
      throw new ApiError('media_server_unavailable', `none of serverCount=${urls.length} Janus servers responds`);
    },
    publishFeed: async ({ room, feedId, offerSdp, ...listeners }) => {
      await sendRoomRequest(room, { request: 'create', ...ROOM_SETTINGS }).catch(ignoreErrorCode('id_conflict'));
      const body = { request: 'joinandconfigure', ptype: 'publisher', room: room.id, id: feedId };
      const jsep = { type: 'offer', sdp: offerSdp, rid_order: 'lmh' };
      const { handle, response } = await openHandle(room.sfuUrl, { body, jsep }, listeners);
      return { handle, answerSdp: getSdp(response) };
    },
    subscribeToFeed: async ({ room, feedId }) => {
      const body = { request: 'join', ptype: 'subscriber', room: room.id, streams: [{ feed: feedId }] };
      const { handle, response } = await openHandle(room.sfuUrl, { body });
      return { handle, offerSdp: getSdp(response) };
    },
    startSubscription: async (handle, answerSdp) => {
      await sendToHandle(handle, 'message', { body: { request: 'start' }, jsep: { type: 'answer', sdp: answerSdp } });
    },
    selectLayer: async (handle, layer) => {
      const body = { request: 'configure', streams: [{ mid: VIDEO_MID, substream: layer }] };
      await sendToHandle(handle, 'message', { body });
    },
    closeHandle,
    destroyRoom: (room) => sendRoomRequest(room, { request: 'destroy' }).catch(ignoreErrorCode('not_found')),
    close: async () => {
      await Promise.allSettled([...sessions.values()].map(async (session) => (await session).close()));
    },
  };
}
