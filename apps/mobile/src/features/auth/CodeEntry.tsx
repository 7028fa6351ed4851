import { loginCodeSchema } from '@short-video/contract/auth';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../errors/error-messages';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { typography } from '../../ui/theme';
import { ResendButton } from './ResendButton';

interface CodeEntryProps {
  verification: { isPending: boolean; error: Error | null; reset: () => void };
  /** Called as soon as six digits are typed or pasted. */
  onSubmit: (code: string) => void;
  sendCode: () => Promise<unknown>;
}

export function CodeEntry({ verification, onSubmit, sendCode }: CodeEntryProps): ReactNode {
  const [text, setText] = useState('');

  function submitText(newText: string): void {
    setText(newText);
    const code = loginCodeSchema.safeParse(newText).data;
    if (code && !verification.isPending) onSubmit(code);
  }

  async function resendCode(): Promise<void> {
    await sendCode();
    setText('');
    verification.reset();
  }

  return (
    <>
      <TextField
        label="6-digit code"
        value={text}
        onChangeText={submitText}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
      <Button
        label="Continue"
        isLoading={verification.isPending}
        isDisabled={!loginCodeSchema.safeParse(text).success}
        onPress={() => submitText(text)}
      />
      <ResendButton sendCode={resendCode} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.display.fontSize, letterSpacing: 8, textAlign: 'center' },
});
