import { type MediaState, roomClientEvents } from '@short-video/contract/rooms';
import type { UserSummary } from '@short-video/contract/users';
import type { RealtimeClient } from '../realtime-client';
import type { Peer } from './peer';
import { adaptLayer, SIMULCAST_ENCODINGS } from './simulcast';
import type { RtcStream } from './webrtc';

interface Signalling {
  realtime: RealtimeClient;
  roomId: string;
}

/** Returns the feedId. `getMediaState` is read when the offer is sent. */
export async function negotiatePublisher(
  peer: Peer,
  { realtime, roomId }: Signalling,
  stream: RtcStream,
  getMediaState: () => MediaState,
): Promise<string> {
  const listTracks = (kind: string) => stream.getTracks().filter((track) => track.kind === kind);
  for (const track of listTracks('audio')) peer.connection.addTransceiver(track, { direction: 'sendonly' });
  for (const track of listTracks('video')) {
    peer.connection.addTransceiver(track, { direction: 'sendonly', sendEncodings: SIMULCAST_ENCODINGS });
  }

  const offerSdp = await peer.createLocalSdp();
  const { feedId, answerSdp } = await realtime.sendEvent(roomClientEvents.publish, {
    roomId,
    offerSdp,
    mediaState: getMediaState(),
  });
  await peer.setRemoteSdp('answer', answerSdp);
  return feedId;
}

export async function negotiateSubscriber(
  peer: Peer,
  { realtime, roomId }: Signalling,
  feedId: string,
): Promise<{ stream: RtcStream; user: UserSummary }> {
  const receivedStream = new Promise<RtcStream>((resolve) => {
    peer.connection.addEventListener('track', ({ streams: [stream] }) => stream && resolve(stream));
  });

  const { offerSdp, user } = await realtime.sendEvent(roomClientEvents.subscribe, { roomId, feedId });
  await peer.setRemoteSdp('offer', offerSdp);
  await realtime.sendEvent(roomClientEvents.answer, { roomId, feedId, answerSdp: await peer.createLocalSdp() });

  const selectLayer = (layer: number) => realtime.sendEvent(roomClientEvents.selectLayer, { roomId, feedId, layer });
  peer.addCleanup(adaptLayer(peer.connection, selectLayer));
  return { stream: await receivedStream, user };
}
