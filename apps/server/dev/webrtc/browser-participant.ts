import { fileURLToPath } from 'node:url';
import type { RoomState } from '@short-video/client/rooms/room-events';
import { build } from 'esbuild';
import { launchChromium } from '../chromium';
import type { SignedInUser } from '../signed-in-user';

const PAGE_SCRIPT_PATH = fileURLToPath(new URL('participant-page.js', import.meta.url));

/** What a participant has received of one feed. */
export interface Reception {
  userId: string;
  /** From the call of `joinRoom` to the display of the first frame. */
  firstFrameMs: number | null;
  framesDecoded: number;
  frameWidth: number;
  videoCodec?: string;
  audioEnergy: number;
  candidateType?: string;
  dtlsState?: string;
}

export interface JoinOptions {
  isRelayOnly?: boolean;
  /** Ignores every event of the server, so only the server can stop its media. */
  isUncooperative?: boolean;
}

export interface BrowserParticipant {
  /** Without `camera`, it publishes audio only. */
  publishMedia: (camera?: { width: number; height: number; frameRate: number }) => Promise<void>;
  listReceptions: () => Promise<Reception[]>;
  listStates: () => Promise<RoomState[]>;
  /** The camera-to-screen delay of the next frame of the first feed. */
  readFrameDelayMs: () => Promise<number>;
  setSocketConnected: (isConnected: boolean) => Promise<void>;
  /** Makes the statistics of every peer connection report that half of the packets are lost. */
  simulatePacketLoss: () => Promise<void>;
  closePage: () => Promise<void>;
}

export interface ParticipantBrowser {
  joinRoom: (
    user: Pick<SignedInUser, 'serverUrl' | 'sessionToken'>,
    roomId: string,
    options?: JoinOptions,
  ) => Promise<BrowserParticipant>;
  closeBrowser: () => Promise<void>;
}

export async function launchParticipantBrowser(): Promise<ParticipantBrowser> {
  const { outputFiles } = await build({ entryPoints: [PAGE_SCRIPT_PATH], bundle: true, write: false });
  const browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
  ]);

  return {
    joinRoom: async ({ serverUrl, sessionToken }, roomId, options) => {
      const page = await browser.newPage({ permissions: ['microphone'], bypassCSP: true });
      // Any page of the server's own origin can call the API without CORS.
      await page.goto(`${serverUrl}/health`);
      await page.addScriptTag({ content: outputFiles[0]?.text });
      const callPage = <Result>(name: string, argument?: unknown): Promise<Result> =>
        page.evaluate(`participant.${name}(${JSON.stringify(argument)})`);

      await callPage('joinRoom', { serverUrl, sessionToken, roomId, ...options });
      return {
        publishMedia: (camera) => callPage('publishMedia', camera),
        listReceptions: () => callPage('listReceptions'),
        listStates: () => callPage('listStates'),
        readFrameDelayMs: () => callPage('readFrameDelayMs'),
        setSocketConnected: (isConnected) => callPage('setSocketConnected', isConnected),
        simulatePacketLoss: () => callPage('simulatePacketLoss'),
        closePage: () => page.close(),
      };
    },
    closeBrowser: () => browser.close(),
  };
}
