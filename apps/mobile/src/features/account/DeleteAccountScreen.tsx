import { DELETION_GRACE_DAY_COUNT, isDeletionConfirmed } from '@short-video/contract/account';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { getErrorMessage } from '../../errors/error-messages';
import { useMe } from '../../session/MeProvider';
import { endSession } from '../../session/session-store';
import { Button } from '../../ui/Button';
import { FactRow } from '../../ui/FactRow';
import { FormScreen } from '../../ui/FormScreen';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/Toast';

const FACTS = [
  {
    icon: 'eye-off-outline',
    title: 'You disappear right away',
    description: 'Your profile and posts are hidden, and you’re signed out on every device.',
  },
  {
    icon: 'time-outline',
    title: `You have ${DELETION_GRACE_DAY_COUNT} days to change your mind`,
    description: 'Just sign in again, and everything comes back.',
  },
  {
    icon: 'trash-outline',
    title: 'Then it’s gone for good',
    description: 'Your videos, messages and followers are erased, along with any coins and unpaid earnings.',
  },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { api } = useDependencies();
  const { handle } = useMe();
  const [confirmationHandle, setConfirmationHandle] = useState('');
  const deletion = useMutation({
    mutationFn: () => api.requestDeletion(confirmationHandle),
    meta: { hasInlineError: true },
    onSuccess: () => {
      endSession();
      showToast(`Your account will be deleted in ${DELETION_GRACE_DAY_COUNT} days. Sign in to keep it.`);
    },
  });

  return (
    <FormScreen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={!isDeletionConfirmed(confirmationHandle, handle)}
          isLoading={deletion.isPending}
          onPress={deletion.mutate}
        />
      }
    >
      {FACTS.map((fact) => (
        <FactRow key={fact.title} {...fact} />
      ))}
      <TextField
        label={`Type ${handle} to confirm`}
        value={confirmationHandle}
        onChangeText={setConfirmationHandle}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button label="Download your data first" variant="plain" onPress={() => router.push('/settings/export')} />
    </FormScreen>
  );
}
