import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type ApiClient, createApiClient } from '@short-video/client/api-client';
import { createRealtimeClient, type RealtimeClient } from '@short-video/client/realtime-client';
import type { MediaType } from '@short-video/contract/uploads';
import type { Role, User } from '@short-video/contract/users';
import type { NewVideo, Video } from '@short-video/contract/videos';
import type { Context } from '../src/context';
import { checkAge, completeSignup, startSignup } from '../src/modules/auth/signups.service';
import { updateUser } from '../src/modules/users/users.repository';

const POLL_INTERVAL_MS = 25;
const RENDER_TIMEOUT_MS = 300_000;

/** A user with the same API client that the phone uses. Seed data, tests and benchmarks act through it. */
export interface SignedInUser extends User {
  serverUrl: string;
  sessionToken: string;
  api: ApiClient;
}

export interface AccountParams {
  handle: string;
  name?: string;
  ageYears?: number;
  countryCode?: string;
  role?: Role;
}

export function createApi(serverUrl: string, sessionToken: string | null): ApiClient {
  return createApiClient({ fetch, getServerUrl: () => serverUrl, getSessionToken: () => sessionToken });
}

/** Creates the account HANDLE@example.com without the login mail. */
export async function signUpUser(
  context: Context,
  { handle, name = handle, ageYears = 25, countryCode = 'US', role = 'user' }: AccountParams,
): Promise<SignedInUser> {
  const signupToken = await startSignup(context, `${handle}@example.com`);
  await checkAge(context, { signupToken, birthDate: `${context.clock.now().getUTCFullYear() - ageYears}-01-01` });
  const { user, sessionToken } = await completeSignup(context, {
    signupToken,
    handle,
    name,
    countryCode,
    termsAccepted: true,
  });
  if (role !== 'user') await updateUser(context, user.id, { role });

  const serverUrl = context.config.PUBLIC_URL;
  return { ...user, role, serverUrl, sessionToken, api: createApi(serverUrl, sessionToken) };
}

/** Resolves when the socket is connected. The caller disconnects it. */
export function openRealtimeClient({
  serverUrl,
  sessionToken,
}: Pick<SignedInUser, 'serverUrl' | 'sessionToken'>): Promise<RealtimeClient> {
  return new Promise((resolve, reject) => {
    const client = createRealtimeClient({
      getServerUrl: () => serverUrl,
      getSessionToken: () => sessionToken,
      onUnauthenticated: () => reject(new Error('the server rejected sessionToken')),
    });
    client.addConnectionListener(() => resolve(client));
    client.connect();
  });
}

/** Returns the uploadId. */
export async function uploadBytes(api: ApiClient, mediaType: MediaType, bytes: Uint8Array): Promise<string> {
  const id = randomUUID();
  const readChunk = (offset: number, byteCount: number) =>
    Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + byteCount)));
  await api.uploadFile({ id, mediaType, source: { byteCount: bytes.length, readChunk } });
  return id;
}

/** Returns the video once its status is `published` or `failed`. */
export async function waitForRender(api: ApiClient, videoId: string): Promise<Video> {
  const startedAtMs = Date.now();
  for (let elapsedMs = 0; elapsedMs < RENDER_TIMEOUT_MS; elapsedMs = Date.now() - startedAtMs) {
    const video = await api.getVideo(videoId);
    if (video.status !== 'processing') return video;
    // The interval grows, so that a long render stays within the rate limit.
    await sleep(POLL_INTERVAL_MS + elapsedMs / 100);
  }
  throw new Error(`videoId=${videoId} is still processing after timeoutMs=${RENDER_TIMEOUT_MS}`);
}

/** Uploads `bytes`, posts them unedited, and waits for the render. */
export async function postClip(api: ApiClient, bytes: Uint8Array, fields: Partial<NewVideo> = {}): Promise<Video> {
  const uploadId = await uploadBytes(api, 'video', bytes);
  const video = await api.createVideo({
    id: randomUUID(),
    caption: '',
    editSpec: { segments: [{ uploadId, speedFactor: 1 }] },
    ...fields,
  });
  return waitForRender(api, video.id);
}
