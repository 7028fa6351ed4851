import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { FormScreen } from '../../ui/FormScreen';
import { AuthHeading } from './AuthHeading';
import { CodeEntry } from './CodeEntry';
import { useSignIn } from './use-sign-in';

export function CodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const { api } = useDependencies();
  const signIn = useSignIn();
  return (
    <FormScreen>
      <AuthHeading title="Check your email" message={`Enter the code we sent to ${email}, or open the link in it.`} />
      <CodeEntry
        verification={signIn}
        onSubmit={(code) => signIn.mutate({ email, code })}
        sendCode={() => api.requestLoginCode(email)}
      />
    </FormScreen>
  );
}
