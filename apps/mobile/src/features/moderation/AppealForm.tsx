import { appealTextSchema, MAX_APPEAL_LENGTH } from '@short-video/contract/moderation';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { getErrorMessage } from '../../errors/error-messages';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { moderationQueryKeys } from './moderation-queries';

interface AppealFormProps {
  appealToken: string;
  /** Defaults to leaving the route. */
  onSent?: () => void;
}

export function AppealForm({ appealToken, onSent }: AppealFormProps): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const [id] = useState(randomUUID);
  const [text, setText] = useState('');
  const leaveRoute = useDiscardGuard(text.trim() !== '');
  const appeal = useMutation({
    mutationFn: () => api.createAppeal({ id, appealToken, text }),
    onSuccess: onSent ?? leaveRoute,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: moderationQueryKeys.notices }),
    meta: { hasInlineError: true },
  });
  return (
    <>
      <TextField
        label="Why is this a mistake?"
        placeholder="You can appeal once, so tell us everything."
        multiline
        value={text}
        onChangeText={setText}
        maxGraphemeCount={MAX_APPEAL_LENGTH}
        error={appeal.error ? getErrorMessage(appeal.error) : undefined}
      />
      <Button
        label="Send appeal"
        isDisabled={!appealTextSchema.safeParse(text).success}
        isLoading={appeal.isPending}
        onPress={appeal.mutate}
      />
    </>
  );
}
