import type { Comment } from '@short-video/contract/comments';
import type { Video } from '@short-video/contract/videos';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { formatAge, formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { colors, MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { LinkedText } from '../mentions/LinkedText';
import { SubscriberBadge } from '../subscriptions/SubscriberBadge';
import { useCommentMenu, useSetCommentLike } from './comment-mutations';

/** Aligns a reply with the text of its parent. */
export const REPLY_INDENT = spacing.lg + MIN_TARGET_SIZE;

export interface CommentProps {
  comment: Comment;
  video: Video;
  onReply: (comment: Comment) => void;
}

function LikeButton({ comment: { id, isLiked, counts } }: { comment: Comment }): ReactNode {
  const setLiked = useSetCommentLike(id);
  const countText = formatCount(counts.likes);
  return (
    <Touchable
      aria-label="Like comment"
      aria-valuetext={countText}
      aria-selected={isLiked}
      onPress={() => setLiked(!isLiked)}
      style={styles.footerButton}
    >
      <Icon name={isLiked ? 'heart' : 'heart-outline'} size={18} color={isLiked ? 'danger' : 'textMuted'} />
      {counts.likes > 0 && (
        <Text variant="caption" color="textMuted">
          {countText}
        </Text>
      )}
    </Touchable>
  );
}

export function CommentRow({ comment, video, onReply }: CommentProps): ReactNode {
  const { author } = comment;
  const isReply = comment.parentId !== null;
  const showMenu = useCommentMenu(comment, video);
  const labels = [author.id === video.authorId && 'Creator', comment.isPinned && 'Pinned'].filter(Boolean);
  return (
    <Pressable
      accessible={false}
      onLongPress={showMenu}
      style={({ pressed }) => [styles.row, isReply && styles.reply, pressed && styles.pressedRow]}
    >
      <Touchable aria-label={`Open ${author.name}’s profile`} onPress={() => router.replace(`/users/${author.id}`)}>
        <Avatar user={author} size={isReply ? 32 : 36} />
      </Touchable>
      <View style={styles.body}>
        <View style={styles.header}>
          <UserName user={author} variant="caption" color="textMuted" />
          {comment.isSubscriber && <SubscriberBadge />}
          {labels.length > 0 && (
            <Text variant="micro" color="accent">
              {labels.join(' · ')}
            </Text>
          )}
        </View>
        <LinkedText text={comment.text} onOpenLink={router.replace} />
        <View style={styles.footer}>
          <Text variant="caption" color="textMuted">
            {formatAge(comment.createdAt)}
          </Text>
          {video.commentsOn && (
            <Touchable
              aria-label={`Reply to ${author.name}`}
              onPress={() => onReply(comment)}
              style={styles.footerButton}
            >
              <Text variant="caption" color="textMuted" style={styles.replyLabel}>
                Reply
              </Text>
            </Touchable>
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label="Comment options"
            size={16}
            color="textMuted"
            onPress={showMenu}
            style={styles.menuButton}
          />
          <LikeButton comment={comment} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  reply: { paddingLeft: REPLY_INDENT },
  pressedRow: { backgroundColor: colors.surfaceRaised },
  body: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.sm },
  footerButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  replyLabel: { fontWeight: '600' },
  menuButton: { marginLeft: 'auto', marginRight: -spacing.md },
});
