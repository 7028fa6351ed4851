import { zodResolver } from '@hookform/resolvers/zod';
import type { ApiClient } from '@short-video/client/api-client';
import { emailSchema } from '@short-video/contract/auth';
import { hasErrorCode } from '@short-video/contract/errors';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDependencies } from '../../dependencies/app-dependencies';
import { ME_QUERY_KEY, useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { goBack } from '../../ui/go-back';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { showToast } from '../../ui/Toast';
import { CodeEntry } from '../auth/CodeEntry';

/** Sends a code to the new address, or to the current one when the server first needs that. */
async function sendNextCode(api: ApiClient, email: string): Promise<'current_address' | 'new_address'> {
  try {
    await api.requestEmailChange(email);
    return 'new_address';
  } catch (error) {
    if (!hasErrorCode(error, 'reauthentication_required')) throw error;
    await api.requestReauthenticationCode();
    return 'current_address';
  }
}

function Reauthentication({ onSuccess }: { onSuccess: () => void }): ReactNode {
  const { api } = useDependencies();
  const { email } = useMe();
  const verification = useMutation({
    mutationFn: api.reauthenticateSession,
    onSuccess,
    meta: { hasInlineError: true },
  });
  return (
    <FormScreen title="Change email">
      <Text color="textMuted">{`First, confirm it’s you. Enter the code we sent to ${email}.`}</Text>
      <CodeEntry
        verification={verification}
        onSubmit={verification.mutate}
        sendCode={api.requestReauthenticationCode}
      />
    </FormScreen>
  );
}

function EmailConfirmation({ email, onCancel }: { email: string; onCancel: () => void }): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const change = useMutation({
    mutationFn: (code: string) => api.changeEmail({ email, code }),
    onSuccess: (me) => {
      queryClient.setQueryData(ME_QUERY_KEY, me);
      showToast('Email changed');
      goBack();
    },
    meta: { hasInlineError: true },
  });
  return (
    <FormScreen title="Change email">
      <Text color="textMuted">{`Enter the code we sent to ${email}.`}</Text>
      <CodeEntry verification={change} onSubmit={change.mutate} sendCode={() => api.requestEmailChange(email)} />
      <Button label="Use another address" variant="plain" onPress={onCancel} />
    </FormScreen>
  );
}

export function EmailScreen(): ReactNode {
  const { api } = useDependencies();
  const currentEmail = useMe().email;
  const formSchema = z.object({
    email: emailSchema.refine((email) => email !== currentEmail, 'That’s already your address'),
  });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const codeRequest = useMutation({ mutationFn: (email: string) => sendNextCode(api, email) });
  const submitForm = handleSubmit(({ email }) => codeRequest.mutate(email));
  if (codeRequest.data === 'current_address') {
    return <Reauthentication onSuccess={() => codeRequest.mutate(codeRequest.variables)} />;
  }
  if (codeRequest.isSuccess) return <EmailConfirmation email={codeRequest.variables} onCancel={codeRequest.reset} />;

  return (
    <FormScreen
      title="Change email"
      footer={<Button label="Send code" isLoading={codeRequest.isPending} onPress={submitForm} />}
    >
      <Text color="textMuted">{`You sign in with ${currentEmail}. We’ll send a code to your new address to confirm it.`}</Text>
      <FormField
        control={control}
        name="email"
        label="New email"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
