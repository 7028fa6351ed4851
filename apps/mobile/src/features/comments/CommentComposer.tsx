import { type Comment, commentTextSchema } from '@short-video/contract/comments';
import { randomUUID } from 'expo-crypto';
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { getErrorMessage } from '../../errors/error-messages';
import { useMe } from '../../session/MeProvider';
import { Avatar } from '../../ui/Avatar';
import { ComposerField, SendButton } from '../../ui/Composer';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { MentionSuggestions } from '../mentions/MentionSuggestions';
import { useCreateComment } from './comment-mutations';

interface CommentComposerProps {
  videoId: string;
  replyTarget: Comment | null;
  onCancelReply: () => void;
  onPosted: (comment: Comment) => void;
}

export function CommentComposer({ videoId, replyTarget, onCancelReply, onPosted }: CommentComposerProps): ReactNode {
  const me = useMe();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState('');
  const [caretIndex, setCaretIndex] = useState<number>();
  const creation = useCreateComment(videoId);
  const validation = commentTextSchema.safeParse(text);
  const hasText = text.trim() !== '';
  const errorMessage =
    hasText && validation.error
      ? validation.error.issues[0]?.message
      : creation.error && getErrorMessage(creation.error);
  useDiscardGuard(hasText);
  useEffect(() => {
    if (replyTarget) inputRef.current?.focus();
  }, [replyTarget]);

  function postComment(): void {
    const parentId = replyTarget?.id;
    // A retry keeps its id, because the server may have stored the comment and only its response was lost.
    const isRetry = creation.isError && creation.variables.text === text && creation.variables.parentId === parentId;
    creation.mutate(
      { id: isRetry ? creation.variables.id : randomUUID(), text, parentId },
      {
        onSuccess: (comment) => {
          setText((currentText) => (currentText === text ? '' : currentText));
          Keyboard.dismiss();
          onPosted(comment);
        },
      },
    );
  }

  return (
    <View style={styles.composer}>
      <MentionSuggestions
        text={text}
        caretIndex={caretIndex ?? text.length}
        onChangeText={(completedText) => {
          setText(completedText);
          setCaretIndex(undefined);
        }}
      />
      {replyTarget && (
        <View style={styles.row}>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.replyLabel}
          >{`Replying to ${replyTarget.author.name}`}</Text>
          <IconButton icon="close" label="Cancel reply" size={18} color="textMuted" onPress={onCancelReply} />
        </View>
      )}
      {!!errorMessage && (
        <View style={[styles.row, styles.paddedRow]}>
          <ErrorText message={errorMessage} />
        </View>
      )}
      <View style={[styles.row, !replyTarget && styles.paddedRow]}>
        <Avatar user={me} size={36} />
        <ComposerField
          ref={inputRef}
          aria-label="Add a comment"
          placeholder="Add a comment…"
          multiline
          value={text}
          onChangeText={setText}
          onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end)}
        />
        <SendButton label="Post comment" isDisabled={!validation.success || creation.isPending} onPress={postComment} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  paddedRow: { paddingTop: spacing.sm },
  replyLabel: { flex: 1 },
});
