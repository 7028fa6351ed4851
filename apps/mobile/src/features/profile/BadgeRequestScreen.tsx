import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_BADGE_REASON_LENGTH, newBadgeRequestSchema } from '@short-video/contract/badges';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { useDiscardGuard } from '../../ui/use-discard-guard';

const TITLE = 'Verified badge';
const QUERY_KEY = ['badge-request'];

function BadgeRequestForm({ wasRejected }: { wasRejected: boolean }): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const [id] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newBadgeRequestSchema),
    defaultValues: { id, reason: '' },
  });
  useDiscardGuard(formState.isDirty);
  const creation = useMutation({
    mutationFn: api.createBadgeRequest,
    onSuccess: (request) => queryClient.setQueryData(QUERY_KEY, { request }),
  });
  const submitForm = handleSubmit((values) => creation.mutate(values));

  return (
    <FormScreen
      title={TITLE}
      footer={<Button label="Send request" isLoading={creation.isPending} onPress={submitForm} />}
    >
      {wasRejected && <Text variant="label">Your last request wasn’t approved. You can send a new one.</Text>}
      <Text color="textMuted">
        The badge tells people that an account really belongs to the person or brand it names. Say who you are, and add
        links that show it.
      </Text>
      <FormField
        control={control}
        name="reason"
        label="Why should we verify you?"
        multiline
        maxGraphemeCount={MAX_BADGE_REASON_LENGTH}
      />
    </FormScreen>
  );
}

export function BadgeRequestScreen(): ReactNode {
  const { api } = useDependencies();
  const { verified } = useMe();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: api.getLatestBadgeRequest });
  const status = query.data?.request?.status;
  if (query.data && !verified && status !== 'pending') return <BadgeRequestForm wasRejected={status === 'rejected'} />;

  return (
    <Screen title={TITLE}>
      <QueryView query={query}>
        {() =>
          verified ? (
            <EmptyState icon="checkmark-circle" title="You’re verified" message="The badge shows beside your name." />
          ) : (
            <EmptyState
              icon="time-outline"
              title="Your request is in review"
              message="The badge appears beside your name if a moderator approves it."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
