import { findMentionPrefix } from '@short-video/contract/mentions';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { Avatar } from '../../ui/Avatar';
import { Carousel } from '../../ui/Carousel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface MentionSuggestionsProps {
  text: string;
  caretIndex: number;
  onChangeText: (text: string) => void;
}

/** A row of users that complete the mention before the caret. Renders nothing when there is none. */
export function MentionSuggestions({ text, caretIndex, onChangeText }: MentionSuggestionsProps): ReactNode {
  const { api } = useDependencies();
  const prefix = findMentionPrefix(text.slice(0, caretIndex));
  const debouncedPrefix = useDebouncedValue(prefix);
  const { data: suggestions } = useQuery({
    queryKey: ['mention-suggestions', debouncedPrefix],
    queryFn: debouncedPrefix === undefined ? skipToken : () => api.suggestMentions(debouncedPrefix),
    placeholderData: keepPreviousData,
  });
  if (prefix === undefined || !suggestions?.items.length) return null;

  const insertHandle = (handle: string): void =>
    onChangeText(`${text.slice(0, caretIndex - prefix.length)}${handle} ${text.slice(caretIndex).trimStart()}`);

  return (
    <Carousel contentContainerStyle={styles.content}>
      {suggestions.items.map((user) => (
        <Touchable
          key={user.id}
          aria-label={`Mention @${user.handle}`}
          onPress={() => insertHandle(user.handle)}
          style={styles.suggestion}
        >
          <Avatar user={user} size={28} />
          <Text variant="label">{`@${user.handle}`}</Text>
        </Touchable>
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
