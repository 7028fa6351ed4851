import { hasErrorCode } from '@short-video/contract/errors';
import { MAX_REQUESTS_PER_MINUTE_PER_ADDRESS, MAX_REQUESTS_PER_MINUTE_PER_USER } from '@short-video/contract/limits';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../context';
import type { Caller } from '../caller';
import type { Authenticate } from './route-handler';

interface QuotaParams {
  /** Requests with the same scope share a counter. */
  scope: string;
  clientAddress: string;
  /** Per minute. */
  maxCount?: number;
}

/** An IPv6 client can use any address of its /64 network, so the network has one counter. */
function getAddressKey(clientAddress: string): string {
  if (!ipaddr.IPv6.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.IPv6.parse(clientAddress);
  return address.isIPv4MappedAddress() ? address.toIPv4Address().toString() : address.parts.slice(0, 4).join(':');
}

export function consumeAddressQuota(
  { rateLimiter }: Context,
  { scope, clientAddress, maxCount = MAX_REQUESTS_PER_MINUTE_PER_ADDRESS }: QuotaParams,
): Promise<void> {
  return rateLimiter.consumeQuota(`${scope}:${getAddressKey(clientAddress)}`, { maxCount, windowSec: 60 });
}

/** Counts a valid token against its user and any other against its address, so that neither can exhaust the other. */
export async function authenticateWithinQuota(
  context: Context,
  authenticate: Authenticate,
  {
    sessionToken,
    scope,
    clientAddress,
    maxCount = MAX_REQUESTS_PER_MINUTE_PER_USER,
  }: QuotaParams & { sessionToken: unknown },
): Promise<Caller> {
  const caller = await authenticate(context, sessionToken).catch(async (error: unknown) => {
    if (hasErrorCode(error, 'unauthenticated'))
      await consumeAddressQuota(context, { scope: 'invalid-token', clientAddress });
    throw error;
  });
  await context.rateLimiter.consumeQuota(`${scope}:${caller.viewerId}`, { maxCount, windowSec: 60 });
  return caller;
}
