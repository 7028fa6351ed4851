import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { getErrorMessage } from '../../errors/error-messages';
import { EmptyState } from '../../ui/EmptyState';
import { Spinner } from '../../ui/Placeholders';
import { Screen } from '../../ui/Screen';
import { useSignIn } from './use-sign-in';

export function LoginLinkScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { mutate: signIn, error } = useSignIn();
  useEffect(() => signIn({ linkToken: token }), [signIn, token]);

  return (
    <Screen>
      {error ? (
        <EmptyState
          icon="mail-outline"
          title={getErrorMessage(error)}
          action={{ label: 'Get a new code', onPress: () => router.dismissTo('/welcome') }}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
