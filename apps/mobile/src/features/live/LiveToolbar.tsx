import type { LiveStreamDetail } from '@short-video/contract/live';
import { liveClientEvents, liveCommentTextSchema } from '@short-video/contract/live-activity';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { ComposerField, SendButton } from '../../ui/Composer';
import { MAX_FONT_SCALE, spacing } from '../../ui/theme';
import { showToast } from '../../ui/Toast';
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
      <ComposerField
        aria-label="Comment"
        placeholder={stream.isMuted ? 'Muted' : 'Comment'}
        editable={!stream.isMuted}
        value={stream.isMuted ? '' : draft}
        onChangeText={setDraft}
        onSubmitEditing={submitDraft}
        submitBehavior="submit"
        returnKeyType="send"
        enablesReturnKeyAutomatically
        maxFontSizeMultiplier={MAX_FONT_SCALE.overVideo}
      />
      {draft === '' || stream.isMuted ? roleButtons : <SendButton label="Send comment" onPress={submitDraft} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs },
});
