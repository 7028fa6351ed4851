import { zodResolver } from '@hookform/resolvers/zod';
import { mutedTermSchema } from '@short-video/contract/feed-controls';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { RemovableRow } from './RemovableRow';
import { useFeedMutation } from './use-feed-mutation';

const QUERY_KEY = ['muted-terms'];
const formSchema = z.object({ term: mutedTermSchema });

export function MutedTermsScreen(): ReactNode {
  const { api } = useDependencies();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: api.listMutedTerms });
  const muting = useFeedMutation(QUERY_KEY, api.muteTerm);
  const unmuting = useFeedMutation(QUERY_KEY, api.unmuteTerm);
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(formSchema), defaultValues: { term: '' } });
  const submitForm = handleSubmit(({ term }) => muting.mutate(term, { onSuccess: () => reset() }));

  return (
    <FormScreen title="Muted words">
      <Text color="textMuted">
        Videos with these words or hashtags in the caption stay out of For You and Following.
      </Text>
      <FormField
        control={control}
        name="term"
        label="Word or hashtag"
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Mute" isLoading={muting.isPending} onPress={submitForm} />
      <View>
        <QueryView query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState icon="volume-mute-outline" title="Nothing is muted" />
            ) : (
              items.map((term) => <RemovableRow key={term} label={term} onRemove={() => unmuting.mutate(term)} />)
            )
          }
        </QueryView>
      </View>
    </FormScreen>
  );
}
