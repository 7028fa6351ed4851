import type { Credentials, SignInResult } from '@short-video/contract/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { modelName } from 'expo-device';
import { router } from 'expo-router';
import { useDependencies } from '../../dependencies/app-dependencies';
import { startSession } from '../../session/session-store';
import { openSuspendedScreen } from '../moderation/open-suspended-screen';

/** Redeems a code or a link. An existing account is signed in, and a new address continues to Age Check. */
export function useSignIn(): UseMutationResult<SignInResult, Error, Credentials> {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (credentials: Credentials) => api.createSession({ ...credentials, deviceName: modelName ?? undefined }),
    onSuccess: (result) => {
      if ('sessionToken' in result) startSession(result);
      else router.replace({ pathname: '/age-check', params: { signupToken: result.signupToken } });
    },
    onError: (error) => openSuspendedScreen(error),
    meta: { hasInlineError: true },
  });
}
