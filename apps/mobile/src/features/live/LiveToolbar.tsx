import type { LiveStreamDetail } from '@short-video/contract/live';
import { liveClientEvents, liveCommentTextSchema } from '@short-video/contract/live-activity';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { colors, MIN_TARGET_SIZE, radii, spacing, typography } from '../../ui/theme';
import { showToast } from '../../ui/Toast';
import { RoundButton } from '../rooms/RoundButton';
import { HostButtons } from './HostButtons';
import { ViewerButtons } from './ViewerButtons';

/** The comment field, with Send while it has text and the buttons of the user's role otherwise. */
export function LiveToolbar({ stream, onLike }: { stream: LiveStreamDetail; onLike: () => void }): ReactNode {
  const { realtime } = useDependencies();
  const isHost = stream.hostId === useMe().id;
  const [draft, setDraft] = useState('');
  const { mutate: postComment } = useMutation({
    mutationFn: (text: string) =>
      realtime.sendEvent(liveClientEvents.comment, { id: randomUUID(), streamId: stream.id, text }),
    onError: (_error, text) => setDraft((newerDraft) => `${text} ${newerDraft}`.trim()),
  });

  function submitDraft(): void {
    const { data: text, error } = liveCommentTextSchema.safeParse(draft);
    if (error) return showToast(error.issues.map((issue) => issue.message).join(' '));
    setDraft('');
    postComment(text);
  }

  const roleButtons = isHost ? <HostButtons stream={stream} /> : <ViewerButtons stream={stream} onLike={onLike} />;
  return (
    <View style={styles.toolbar}>
      <TextInput
        aria-label="Comment"
        placeholder={stream.isMuted ? 'You’re muted' : 'Comment…'}
        editable={!stream.isMuted}
        value={stream.isMuted ? '' : draft}
        onChangeText={setDraft}
        onSubmitEditing={submitDraft}
        submitBehavior="submit"
        returnKeyType="send"
        enablesReturnKeyAutomatically
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.3}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {draft === '' || stream.isMuted ? (
        roleButtons
      ) : (
        <RoundButton icon="arrow-up" label="Send comment" fillColor="accent" onPress={submitDraft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
