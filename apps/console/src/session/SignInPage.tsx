import { Button, Stack, TextInput } from '@mantine/core';
import { emailSchema, loginCodeSchema, type SignInResult } from '@short-video/contract/auth';
import { hasErrorCode } from '@short-video/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { api } from '../api';
import { getErrorMessage } from '../ui/error-messages';
import { useSchemaForm } from '../ui/use-schema-form';
import { startSession } from './session';
import { SessionCard } from './SessionCard';

function findLinkToken(text: string): string | undefined {
  return /\/login\/([\w-]+)/.exec(text)?.[1];
}

/** The link of the mail still works when a third party has used up the attempts for the code. */
const codeOrLinkSchema = z
  .string()
  .refine((text) => findLinkToken(text) ?? loginCodeSchema.safeParse(text).success, 'Enter the 6-digit code');

function createConsoleSession(email: string, codeOrLink: string): Promise<SignInResult> {
  const linkToken = findLinkToken(codeOrLink);
  const credentials = linkToken ? { linkToken } : { email, code: codeOrLink };
  return api.createSession({ ...credentials, deviceName: 'Web console', isShortLived: true });
}

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const form = useSchemaForm({ email: emailSchema }, { email: '' });
  const codeRequest = useMutation({
    mutationFn: api.requestLoginCode,
    onSuccess: (_data, email) => onCodeSent(email),
    onError: (error, email) => {
      // The server refuses a new code only while the previous mail is still valid.
      if (hasErrorCode(error, 'login_limited')) onCodeSent(email);
      else form.setFieldError('email', getErrorMessage(error));
    },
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
  const form = useSchemaForm({ code: codeOrLinkSchema }, { code: '' });
  const signIn = useMutation({
    mutationFn: (codeOrLink: string) => createConsoleSession(email, codeOrLink),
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
