import { once } from 'node:events';
import WebSocket from 'ws';
import type { RunningJanus } from '../../dev/webrtc/media-servers';

/** Reads the rooms and handles of a Janus server through its Admin API. */
export async function getJanusState({ adminUrl }: RunningJanus) {
  const socket = new WebSocket(adminUrl, 'janus-admin-protocol');
  await once(socket, 'open');
  async function sendRequest(request: object) {
    socket.send(JSON.stringify({ ...request, transaction: 'state' }));
    return JSON.parse(String(await once(socket, 'message').then(([data]) => data)));
  }

  const handleIds = [];
  for (const sessionId of (await sendRequest({ janus: 'list_sessions' })).sessions) {
    handleIds.push(...(await sendRequest({ janus: 'list_handles', session_id: sessionId })).handles);
  }
  const { response } = await sendRequest({
    janus: 'message_plugin',
    plugin: 'janus.plugin.videoroom',
    request: { request: 'list' },
  });
  socket.close();
  return { roomIds: response.list.map(({ room }) => room), handleIds };
}
