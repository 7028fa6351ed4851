import { findHashtags } from '@short-video/contract/hashtags';
import { captionSchema, MAX_CAPTION_LENGTH } from '@short-video/contract/videos';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { Carousel } from '../../ui/Carousel';
import { Chip } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { MentionSuggestions } from '../mentions/MentionSuggestions';

/** The hashtag that is being typed at the end of `text`. A lone number sign has an empty name. */
function findOpenHashtag(text: string): { name: string; startIndex: number } | undefined {
  if (text.endsWith('#')) return { name: '', startIndex: text.length - 1 };
  return findHashtags(text).find(({ endIndex }) => endIndex === text.length);
}

export function CaptionField({
  caption,
  onChange,
}: {
  caption: string;
  onChange: (caption: string) => void;
}): ReactNode {
  const { api } = useDependencies();
  // Undefined means the end of the caption.
  const [cursorIndex, setCursorIndex] = useState<number>();
  const textBeforeCursor = caption.slice(0, cursorIndex);
  const openHashtag = findOpenHashtag(textBeforeCursor);
  const prefix = useDebouncedValue(openHashtag?.name);
  const { data: suggestions } = useQuery({
    queryKey: ['hashtag-suggestions', prefix],
    queryFn: prefix === undefined ? skipToken : () => api.suggestHashtags(prefix),
    placeholderData: keepPreviousData,
  });

  function replaceTextBeforeCursor(text: string): void {
    onChange(text + caption.slice(textBeforeCursor.length));
    setCursorIndex(text.length);
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Caption"
        placeholder="Say something about your video"
        multiline
        value={caption}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        maxGraphemeCount={MAX_CAPTION_LENGTH}
        error={captionSchema.safeParse(caption).error?.issues[0]?.message}
      />
      <MentionSuggestions text={caption} caretIndex={textBeforeCursor.length} onChangeText={onChange} />
      <Carousel contentContainerStyle={styles.chips}>
        {openHashtag ? (
          suggestions?.items.map(({ name }) => (
            <Chip
              key={name}
              label={`#${name}`}
              onPress={() => replaceTextBeforeCursor(`${caption.slice(0, openHashtag.startIndex)}#${name} `)}
            />
          ))
        ) : (
          <Chip
            label="# Hashtags"
            onPress={() => replaceTextBeforeCursor(`${textBeforeCursor.trimEnd()} #`.trimStart())}
          />
        )}
      </Carousel>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  chips: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0 },
});
