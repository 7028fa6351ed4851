import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@short-video/contract/auth';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDependencies } from '../../dependencies/app-dependencies';
import { getErrorMessage } from '../../errors/error-messages';
import { sessionStore } from '../../session/session-store';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormScreen } from '../../ui/FormScreen';
import { FormField } from '../../ui/TextField';
import { AuthHeading } from './AuthHeading';
import { serverUrlSchema } from './server-url';
import { WelcomeArtwork } from './WelcomeArtwork';

const formSchema = z.object({ email: emailSchema, serverUrl: serverUrlSchema });

export function WelcomeScreen(): ReactNode {
  const { api, defaultServerUrl } = useDependencies();
  const [isServerShown, setIsServerShown] = useState(!defaultServerUrl || sessionStore.serverUrl !== defaultServerUrl);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', serverUrl: sessionStore.serverUrl },
  });
  const codeRequest = useMutation({
    mutationFn: ({ email, serverUrl }: z.output<typeof formSchema>) => {
      sessionStore.serverUrl = serverUrl;
      return api.requestLoginCode(email);
    },
    onSuccess: (_result, { email }) => router.push({ pathname: '/code', params: { email } }),
    meta: { hasInlineError: true },
  });
  const submitForm = handleSubmit((values) => codeRequest.mutate(values));

  return (
    <FormScreen
      headerLeft={false}
      footer={<Button label="Send code" isLoading={codeRequest.isPending} onPress={submitForm} />}
    >
      <WelcomeArtwork />
      <AuthHeading title="Watch. Make. Share." message="Sign in or join with your email. No password needed." />
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      {isServerShown && (
        <FormField
          control={control}
          name="serverUrl"
          label="Server address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <ErrorText message={codeRequest.error && getErrorMessage(codeRequest.error)} />
      {!isServerShown && <Button label="Use another server" variant="plain" onPress={() => setIsServerShown(true)} />}
    </FormScreen>
  );
}
