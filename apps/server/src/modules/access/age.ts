import { ADULT_AGE_YEARS } from '@short-video/contract/auth';
import { ApiError } from '@short-video/contract/errors';
import type { User } from '@short-video/contract/users';
import { type Clock, formatUtcDate } from '../../infra/clock';

/** `birthDate` is YYYY-MM-DD. A birthday starts at midnight UTC, and 29 February falls on 1 March in a common year. */
export function getAgeYears(birthDate: string, now: Date): number {
  const yearDifference = now.getUTCFullYear() - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = formatUtcDate(now).slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

export function getAgeBand({ clock }: { clock: Clock }, user: { birthDate: string }): User['ageBand'] {
  return getAgeYears(user.birthDate, clock.now()) >= ADULT_AGE_YEARS ? 'adult' : 'teen';
}

/** For the caller's own account only: the error reveals the age band. */
export function assertAdult(context: { clock: Clock }, user: { birthDate: string }, action: string): void {
  if (getAgeBand(context, user) === 'teen') throw new ApiError('age_restricted', `${action} requires ageBand=adult`);
}
