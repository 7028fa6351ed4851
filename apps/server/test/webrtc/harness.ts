import { afterAll, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';
import { startServerWithFakes } from '../../dev/fake-server';
import { createApi, type SignedInUser } from '../../dev/signed-in-user';
import { findFreePort } from '../../dev/free-port';
import {
  type BrowserParticipant,
  type JoinOptions,
  launchParticipantBrowser,
} from '../../dev/webrtc/browser-participant';
import { type RunningJanus, startCoturn, startJanus } from '../../dev/webrtc/media-servers';
import { finishCall } from '../../src/modules/calls/calls.service';
import { endStream } from '../../src/modules/live/live-streams.service';
import { server, startCurrentServer } from '../current-server';
import { getJanusState } from './janus-state';

/** Small, so that a two-core machine encodes five of them and decodes twenty-five. */
const SMALL_CAMERA = { width: 144, height: 256, frameRate: 5 };

export const janusServers: RunningJanus[] = [];
let browser;
let secondServer;

/** Ends the calls and streams of the test, and checks that Janus has nothing left of them. */
async function expectJanusCleanup() {
  for (const { id, kind } of await server.context.db.selectFrom('rooms').selectAll().execute()) {
    await (kind === 'call' ? finishCall : endStream)(server.context, id);
  }
  for (const janus of janusServers)
    await expect.poll(() => getJanusState(janus)).toEqual({ roomIds: [], handleIds: [] });
}

/** Runs two API servers on one database, two Janus servers, coturn and Chromium for the calling test file. */
export function setUpMediaServers() {
  let coturn;
  beforeAll(async () => {
    janusServers.push(await startJanus(), await startJanus());
    coturn = await startCoturn();
    const JANUS_URL = janusServers.map((janus) => janus.environment.JANUS_URL).join();
    await startCurrentServer({ environment: { ...janusServers[0].environment, JANUS_URL, ...coturn.environment } });
    const PORT = await findFreePort();
    secondServer = await startServerWithFakes({
      ...server.context.config,
      PORT,
      PUBLIC_URL: `http://127.0.0.1:${PORT}`,
      PROCESS_ROLES: ['api'],
    });
    browser = await launchParticipantBrowser();
  });
  beforeEach(() => expectJanusCleanup);
  afterAll(async () => {
    await browser?.closeBrowser();
    await secondServer?.stopServer();
    await server?.stopServer();
    await Promise.all([coturn?.stopCoturn(), ...janusServers.map((janus) => janus.stopJanus())]);
  });
}

/** The same account, signed in at the other API server. That server runs no jobs. */
export function moveToSecondServer(user: SignedInUser): SignedInUser {
  return { ...user, serverUrl: secondServer.url, api: createApi(secondServer.url, user.sessionToken) };
}

export async function joinInBrowser(
  user: SignedInUser,
  roomId: string,
  options?: JoinOptions,
): Promise<BrowserParticipant> {
  const participant = await browser.joinRoom(user, roomId, options);
  onTestFinished(participant.closePage);
  return participant;
}

export async function publishInBrowser(user: SignedInUser, roomId: string, options?: JoinOptions) {
  const participant = await joinInBrowser(user, roomId, options);
  await publishVideo(participant);
  return participant;
}

export function publishVideo(participant: BrowserParticipant) {
  return participant.publishMedia(SMALL_CAMERA);
}

/** Waits until the participant decodes video and hears audio from exactly `users`. */
export async function expectMediaFrom(participant: BrowserParticipant, users: { id: string }[]) {
  async function listReceivedUserIds() {
    const receptions = await participant.listReceptions();
    return receptions
      .map(({ userId, framesDecoded, audioEnergy }) => framesDecoded > 1 && audioEnergy > 0 && userId)
      .sort();
  }
  await expect.poll(listReceivedUserIds).toEqual(users.map((user) => user.id).sort());
}
