import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirm-action';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { RemovableRow } from './RemovableRow';
import { INTERESTS_QUERY_KEY, useFeedMutation } from './use-feed-mutation';

export function InterestsScreen(): ReactNode {
  const { api } = useDependencies();
  const query = useQuery({ queryKey: INTERESTS_QUERY_KEY, queryFn: api.listInterests, staleTime: 0 });
  const removal = useFeedMutation(INTERESTS_QUERY_KEY, api.removeInterest);
  const reset = useFeedMutation(INTERESTS_QUERY_KEY, api.resetInterests);
  const confirmReset = (): void =>
    confirmAction({
      title: 'Reset your interests?',
      message: 'For You will start learning again from scratch.',
      confirmLabel: 'Reset',
      onConfirm: reset.mutate,
    });

  return (
    <FormScreen
      title="Your interests"
      headerRight={
        <IconButton icon="add" label="Add interests" onPress={() => router.push('/sheets/choose-interests')} />
      }
      footer={
        <Button
          label="Reset interests"
          variant="danger"
          isDisabled={!query.data?.items.length}
          isLoading={reset.isPending}
          onPress={confirmReset}
        />
      }
    >
      <Text color="textMuted">For You learns these from what you watch, like, comment on and share.</Text>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="sparkles-outline"
              title="Nothing yet"
              message="Watch a few videos, or add some interests."
            />
          ) : (
            items.map(({ topic, label, affinity }) => (
              <RemovableRow key={topic} label={label} onRemove={() => removal.mutate(topic)}>
                {affinity > 0 ? (
                  <ProgressBar label={`Interest in ${label}`} progress={affinity} />
                ) : (
                  <Text variant="caption" color="textMuted">
                    Shown less often
                  </Text>
                )}
              </RemovableRow>
            ))
          )
        }
      </QueryView>
    </FormScreen>
  );
}
