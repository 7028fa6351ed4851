import { Button, Stack, TextInput } from '@mantine/core';
import { emailSchema, loginCodeSchema } from '@short-video/contract/auth';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '../api';
import { getErrorMessage } from '../ui/error-messages';
import { useSchemaForm } from '../ui/use-schema-form';
import { startSession } from './session';
import { SessionCard } from './SessionCard';

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const form = useSchemaForm({ email: emailSchema }, { email: '' });
  const codeRequest = useMutation({
    mutationFn: api.requestLoginCode,
    onSuccess: (_data, email) => onCodeSent(email),
    onError: (error) => form.setFieldError('email', getErrorMessage(error)),
    meta: { hasInlineError: true },
  });
  return (
    <SessionCard title="Sign in" message="Use the email address of your staff account.">
      <form noValidate onSubmit={form.onSubmit(({ email }) => codeRequest.mutate(email))}>
        <Stack>
          <TextInput label="Email" type="email" autoComplete="email" autoFocus {...form.getInputProps('email')} />
          <Button type="submit" loading={codeRequest.isPending}>
            Send code
          </Button>
        </Stack>
      </form>
    </SessionCard>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const form = useSchemaForm({ code: loginCodeSchema }, { code: '' });
  const signIn = useMutation({
    mutationFn: (code: string) => api.createSession({ email, code, deviceName: 'Web console' }),
    onSuccess: (result) => {
      if ('sessionToken' in result) startSession(result);
      else form.setFieldError('code', 'This address has no account. Sign up in the app first.');
    },
    onError: (error) => form.setFieldError('code', getErrorMessage(error)),
    meta: { hasInlineError: true },
  });
  return (
    <SessionCard title="Check your email" message={`We sent a code to ${email}.`}>
      <form onSubmit={form.onSubmit(({ code }) => signIn.mutate(code))}>
        <Stack>
          <TextInput
            label="6-digit code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            {...form.getInputProps('code')}
          />
          <Button type="submit" loading={signIn.isPending}>
            Sign in
          </Button>
          <Button variant="default" onClick={onBack}>
            Start again
          </Button>
        </Stack>
      </form>
    </SessionCard>
  );
}

export function SignInPage(): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  return email === null ? (
    <EmailStep onCodeSent={setEmail} />
  ) : (
    <CodeStep email={email} onBack={() => setEmail(null)} />
  );
}
