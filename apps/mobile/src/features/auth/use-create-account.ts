import { signupSchema } from '@short-video/contract/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import type { z } from 'zod';
import { useDependencies } from '../../dependencies/app-dependencies';
import { startSession } from '../../session/session-store';
import { useUpdateMe } from '../profile/use-update-me';

/** The code that Unicode CLDR assigns to an unknown region. */
const UNKNOWN_COUNTRY_CODE = 'ZZ';

export const profileSetupSchema = signupSchema.pick({ name: true, handle: true, termsAccepted: true });

type NewAccount = z.output<typeof profileSetupSchema> & { signupToken: string; photoUri: string | null };

/** A phone's region can be absent, or a numeric area such as 419 for Latin America. */
function getCountryCode(): string {
  return signupSchema.shape.countryCode.catch(UNKNOWN_COUNTRY_CODE).parse(getLocales()[0].regionCode);
}

export function useCreateAccount(onError: (error: Error) => void): UseMutationResult<void, Error, NewAccount> {
  const { api } = useDependencies();
  const profileUpdate = useUpdateMe();
  return useMutation({
    mutationFn: async ({ photoUri, ...fields }: NewAccount) => {
      const session = await api.createUser({
        ...fields,
        countryCode: getCountryCode(),
        deviceName: modelName ?? undefined,
      });
      startSession({ ...session, isNewAccount: true });
      // An upload needs a session, so the photo follows the account.
      if (photoUri) profileUpdate.mutate({ photoUri });
    },
    onError,
    meta: { hasInlineError: true },
  });
}
