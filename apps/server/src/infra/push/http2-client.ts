import { type ClientHttp2Session, type ClientHttp2Stream, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { PROVIDER_TIMEOUT_MS } from './provider-requests';

interface Http2Client {
  sendRequest: (headers: OutgoingHttpHeaders, body: string) => Promise<{ status: number; text: string }>;
  close: () => void;
}

function waitForStatus(stream: ClientHttp2Stream): Promise<number> {
  return new Promise((resolve, reject) => {
    stream.on('response', (headers) => resolve(Number(headers[':status'])));
    stream.on('error', reject);
    stream.on('close', () => reject(new Error(`stream closed with rstCode=${stream.rstCode} before its response`)));
  });
}

/** APNs requires HTTP/2, which `fetch` lacks. The client keeps one connection, and replaces it after a failure. */
export function createHttp2Client(url: string): Http2Client {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!currentSession || currentSession.closed || currentSession.destroyed) {
      // The error of a session also reaches its streams. Without a listener it would end the process.
      currentSession = connect(url).on('error', () => undefined);
    }
    return currentSession;
  }

  return {
    sendRequest: async (headers, body) => {
      const session = getSession();
      try {
        const stream = session.request(headers, { signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) }).end(body);
        return { status: await waitForStatus(stream), text: await readText(stream) };
      } catch (error) {
        session.destroy();
        throw error;
      }
    },
    close: () => currentSession?.close(),
  };
}
