import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@short-video/client/api-client';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { sessionStore } from '../../session/session-store';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { goBack } from '../../ui/go-back';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { INTERESTS_QUERY_KEY, useFeedMutation } from './use-feed-mutation';

function createPopularHashtagsQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['popular-hashtags'], queryFn: () => api.suggestHashtags('') });
}

/** Opens the sheet once after a sign-up, if the community has hashtags to choose from. */
export function useInterestsPrompt(): void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!sessionStore.session?.isNewAccount) return;
    queryClient.fetchQuery(createPopularHashtagsQuery(api)).then(
      ({ items }) => items.length > 0 && router.push('/sheets/choose-interests'),
      () => undefined,
    );
  }, [api, queryClient]);
}

export function ChooseInterestsSheet(): ReactNode {
  const { api } = useDependencies();
  const query = useQuery(createPopularHashtagsQuery(api));
  const [chosenNames, setChosenNames] = useState<string[]>([]);
  const addition = useFeedMutation(INTERESTS_QUERY_KEY, api.addInterests);

  function toggleHashtag(name: string): void {
    setChosenNames(
      chosenNames.includes(name) ? chosenNames.filter((chosenName) => chosenName !== name) : [...chosenNames, name],
    );
  }

  return (
    <Sheet title="What are you into?">
      <ScrollView contentContainerStyle={styles.content}>
        <Text color="textMuted" isCentered>
          Pick a few to start your feed. It keeps learning as you watch.
        </Text>
        <View style={styles.chips}>
          <QueryView query={query}>
            {({ items }) =>
              items.map(({ name }) => (
                <Chip
                  key={name}
                  label={`#${name}`}
                  isSelected={chosenNames.includes(name)}
                  onPress={() => toggleHashtag(name)}
                />
              ))
            }
          </QueryView>
        </View>
      </ScrollView>
      <View style={styles.buttons}>
        <Button label="Skip" variant="secondary" onPress={goBack} style={styles.button} />
        <Button
          label="Done"
          isDisabled={chosenNames.length === 0}
          isLoading={addition.isPending}
          onPress={() => addition.mutate(chosenNames, { onSuccess: goBack })}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  button: { flex: 1 },
});
