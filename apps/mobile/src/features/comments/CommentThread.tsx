import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { loadNextPage, usePagedQuery } from '../../queries/use-paged-query';
import { formatQuantity } from '../../ui/format';
import { Icon, type IconName } from '../../ui/Icon';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getCommentsQueryKey } from './comment-cache';
import { type CommentProps, CommentRow, REPLY_INDENT } from './CommentRow';

function ThreadButton({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.dash} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Icon name={icon} size={14} color="textMuted" />
    </Touchable>
  );
}

function Replies({ comment, ...rowProps }: CommentProps): ReactNode {
  const { api } = useDependencies();
  const query = usePagedQuery({
    queryKey: getCommentsQueryKey({ videoId: comment.videoId, parentId: comment.id }),
    fetchPage: (pageQuery) => api.listReplies(comment.id, pageQuery),
  });
  return (
    <QueryView query={query}>
      {(replies) => (
        <>
          {/* A reply that was just posted is appended to the cache, and arrives again with the last page. */}
          {replies
            .filter((reply, index) => index === replies.findLastIndex(({ id }) => id === reply.id))
            .map((reply) => (
              <CommentRow key={reply.id} comment={reply} {...rowProps} />
            ))}
          {query.hasNextPage && (
            <ThreadButton label="View more" icon="chevron-down" onPress={() => loadNextPage(query)} />
          )}
        </>
      )}
    </QueryView>
  );
}

export function CommentThread({
  isExpanded,
  onSetExpanded,
  ...commentProps
}: CommentProps & { isExpanded: boolean; onSetExpanded: (isExpanded: boolean) => void }): ReactNode {
  const replyCount = commentProps.comment.counts.replies;
  return (
    <View>
      <CommentRow {...commentProps} />
      {isExpanded && <Replies {...commentProps} />}
      {replyCount > 0 && (
        <ThreadButton
          label={isExpanded ? 'Hide replies' : `View ${formatQuantity(replyCount, 'reply', 'replies')}`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => onSetExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginLeft: REPLY_INDENT,
  },
  dash: { width: 24, height: 1, backgroundColor: colors.border },
});
