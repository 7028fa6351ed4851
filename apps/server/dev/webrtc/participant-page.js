/* global document, window, RTCPeerConnection -- This file runs in Chromium. */
/** The phone's API client, RealtimeClient and RoomClient on Chromium's WebRTC. `browser-participant.ts` drives it. */
import { createApiClient } from '@short-video/client/api-client';
import { createRealtimeClient } from '@short-video/client/realtime-client';
import { createRoomClient } from '@short-video/client/rooms/room-client';
import { createClockCamera, readFrameDelayMs } from './clock-camera';

const connectionsByStream = new WeakMap();
const remoteStreams = new Map();
const states = [];
let realtime;
let session;
let joinedAtMs;
let isLossSimulated = false;

function addRemoteStream({ id, user, stream }) {
  const video = Object.assign(document.createElement('video'), { srcObject: stream, autoplay: true, width: 90 });
  const remoteStream = { userId: user.id, video, connection: connectionsByStream.get(stream), firstFrameMs: null };
  video.requestVideoFrameCallback(() => (remoteStream.firstFrameMs = performance.now() - joinedAtMs));
  document.body.append(video);
  remoteStreams.set(id, remoteStream);
}

function handleRoomEvent(event) {
  if (event.type === 'state-changed') states.push(event.state);
  if (event.type === 'stream-added') addRemoteStream(event.remoteStream);
  if (event.type === 'stream-removed') {
    remoteStreams.get(event.feedId).video.remove();
    remoteStreams.delete(event.feedId);
  }
}

function createPeerConnection(configuration) {
  const connection = new RTCPeerConnection(configuration);
  connection.addEventListener('track', ({ streams }) => connectionsByStream.set(streams[0], connection));
  const getStats = connection.getStats.bind(connection);
  connection.getStats = async () =>
    [...(await getStats()).values()].map((stats) =>
      isLossSimulated ? { ...stats, packetsLost: stats.packetsReceived } : stats,
    );
  return connection;
}

async function getReception({ userId, connection, firstFrameMs }) {
  const allStats = await connection.getStats();
  const findInbound = (kind) => allStats.find((stats) => stats.type === 'inbound-rtp' && stats.kind === kind) ?? {};
  const findById = (id) => allStats.find((stats) => stats.id === id);
  const candidatePair = findById(allStats.find((stats) => stats.type === 'transport')?.selectedCandidatePairId);
  const { framesDecoded = 0, frameWidth = 0, codecId } = findInbound('video');
  return {
    userId,
    firstFrameMs,
    framesDecoded,
    frameWidth,
    videoCodec: findById(codecId)?.mimeType,
    audioEnergy: findInbound('audio').totalAudioEnergy ?? 0,
    candidateType: findById(candidatePair?.localCandidateId)?.candidateType,
    dtlsState: allStats.find((stats) => stats.type === 'transport')?.dtlsState,
  };
}

window.participant = {
  joinRoom: async ({ serverUrl, sessionToken, roomId, isRelayOnly, isUncooperative }) => {
    const options = { getServerUrl: () => serverUrl, getSessionToken: () => sessionToken };
    realtime = createRealtimeClient(options);
    realtime.connect();
    await new Promise(realtime.addConnectionListener);

    const iceTransportPolicy = isRelayOnly ? 'relay' : 'all';
    const roomClient = createRoomClient({
      api: createApiClient({ ...options, fetch: window.fetch.bind(window) }),
      realtime: isUncooperative ? { ...realtime, addEventListener: () => () => undefined } : realtime,
      createPeerConnection: (configuration) => createPeerConnection({ ...configuration, iceTransportPolicy }),
    });
    joinedAtMs = performance.now();
    session = roomClient.joinRoom(roomId, handleRoomEvent);
  },
  publishMedia: async (camera) => {
    // Audio processing would remove the beeps of Chromium's fake microphone as noise or echo.
    const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
    const stream = await navigator.mediaDevices.getUserMedia({ audio });
    if (camera) stream.addTrack(createClockCamera(camera));
    session.setLocalStream(stream);
  },
  listReceptions: () => Promise.all([...remoteStreams.values()].map(getReception)),
  listStates: () => states,
  readFrameDelayMs: () => readFrameDelayMs([...remoteStreams.values()][0].video),
  setSocketConnected: (isConnected) => (isConnected ? realtime.connect() : realtime.disconnect()),
  simulatePacketLoss: () => (isLossSimulated = true),
};
