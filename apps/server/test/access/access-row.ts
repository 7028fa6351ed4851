import type { Route } from '@short-video/contract/route';
import type { SignedInUser } from '../../dev/signed-in-user';

export interface AccessRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** The expected statuses of one route. Anonymous and suspended callers get 401 unless `anonymous` is set. */
export interface AccessRow {
  route: Route;
  /** Creates content that belongs to `owner`, and returns the request that `caller` then sends. */
  createRequest?: (users: { owner: SignedInUser; caller: SignedInUser }) => AccessRequest | Promise<AccessRequest>;
  /** For a caller without a relation to `owner`. */
  unrelated: number;
  /** For a caller whom `owner` blocks after `createRequest`. A successful response must not contain the owner's id. */
  blocked: number;
  anonymous?: number;
}
