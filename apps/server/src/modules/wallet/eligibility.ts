import { ApiError } from '@short-video/contract/errors';
import type { Wallet } from '@short-video/contract/wallet';
import type { Context } from '../../context';
import { assertAdult, getAgeBand } from '../access/age';

interface Account {
  birthDate: string;
  countryCode: string;
}

/** Returns null for a user who may buy, spend and earn coins. */
export function getRestriction(context: Context, user: Account): Wallet['restriction'] {
  if (getAgeBand(context, user) === 'teen') return 'age';
  return context.config.MONETIZATION_COUNTRIES.includes(user.countryCode) ? null : 'country';
}

/** For the caller's own account only: the error reveals the age band and the country. */
export function assertEligible(context: Context, user: Account, action: string): void {
  assertAdult(context, user, action);
  if (getRestriction(context, user)) {
    throw new ApiError('country_unsupported', `${action} is not available for countryCode=${user.countryCode}`);
  }
}
