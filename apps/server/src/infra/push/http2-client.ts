import { once } from 'node:events';
import { type ClientHttp2Session, connect, type IncomingHttpStatusHeader, type OutgoingHttpHeaders } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { PROVIDER_TIMEOUT_MS } from './provider-requests';

interface Http2Client {
  sendRequest: (headers: OutgoingHttpHeaders, body: string) => Promise<{ status: number; text: string }>;
  close: () => void;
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
      const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
      try {
        const stream = session.request(headers, { signal }).end(body);
        const [responseHeaders] = (await once(stream, 'response', { signal })) as [IncomingHttpStatusHeader];
        return { status: Number(responseHeaders[':status']), text: await readText(stream) };
      } catch (error) {
        session.destroy();
        throw error;
      }
    },
    close: () => currentSession?.close(),
  };
}
