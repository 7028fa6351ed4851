import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@short-video/contract/auth';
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
  const codeRequest = useMutation({ mutationFn: api.requestEmailChange });
  const submitForm = handleSubmit(({ email }) => codeRequest.mutate(email));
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
