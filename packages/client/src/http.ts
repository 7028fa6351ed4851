import { ApiError } from '@short-video/contract/errors';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** No response arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500 || error.code === 'rate_limited';
  return error instanceof NetworkError;
}

export async function fetchText(
  fetch: Fetch,
  url: string,
  { timeoutMs, ...init }: Omit<RequestInit, 'signal'> & { timeoutMs: number },
): Promise<{ response: Response; text: string }> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { response, text: await response.text() };
  } catch (cause) {
    const reason = controller.signal.aborted ? `timeoutMs=${timeoutMs} elapsed` : 'the connection failed';
    throw new NetworkError(`method=${init.method} received no response: ${reason}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
