import type { Comment } from '@short-video/contract/comments';
import type { Video } from '@short-video/contract/videos';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { formatQuantity } from '../../ui/format';
import { PagedList } from '../../ui/PagedList';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useVideoQuery } from '../videos/video-queries';
import { getCommentsQueryKey } from './comment-cache';
import { CommentComposer } from './CommentComposer';
import { CommentThread } from './CommentThread';
import { commentErrorMessages } from './error-messages';

function Comments({ video }: { video: Video }): ReactNode {
  const { api } = useDependencies();
  const [replyTarget, setReplyTarget] = useState<Comment | null>(null);
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const [latestPostedId, setLatestPostedId] = useState<string>();
  const query = usePagedQuery({
    queryKey: getCommentsQueryKey({ videoId: video.id, parentId: null }),
    fetchPage: (pageQuery) => api.listComments(video.id, pageQuery),
  });

  function setExpanded(commentId: string, isExpanded: boolean): void {
    setIsExpandedById((current) => ({ ...current, [commentId]: isExpanded }));
  }

  function revealComment({ id, parentId }: Comment): void {
    setReplyTarget(null);
    if (parentId) setExpanded(parentId, true);
    else setLatestPostedId(id);
  }

  return (
    <>
      <PagedList
        // A new key returns the list to its top, where the posted comment is.
        key={latestPostedId}
        label="Comments"
        query={query}
        estimatedItemSize={96}
        getKey={(comment) => comment.id}
        renderItem={(comment) => (
          <CommentThread
            comment={comment}
            video={video}
            onReply={setReplyTarget}
            isExpanded={isExpandedById[comment.id] ?? false}
            onSetExpanded={(isExpanded) => setExpanded(comment.id, isExpanded)}
          />
        )}
        emptyState={{
          icon: 'chatbubble-ellipses-outline',
          title: 'No comments yet',
          message: video.commentsOn ? 'Be the first to say something.' : undefined,
        }}
      />
      {video.commentsOn ? (
        <CommentComposer
          videoId={video.id}
          replyTarget={replyTarget}
          onCancelReply={() => setReplyTarget(null)}
          onPosted={revealComment}
        />
      ) : (
        <Text color="textMuted" isCentered style={styles.notice}>
          {commentErrorMessages.comments_off}
        </Text>
      )}
    </>
  );
}

export function CommentsSheet(): ReactNode {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const videoQuery = useVideoQuery(videoId);
  const commentCount = videoQuery.data?.counts.comments;
  return (
    <Sheet isTall title={commentCount ? formatQuantity(commentCount, 'comment') : 'Comments'}>
      <QueryView query={videoQuery}>{(video) => <Comments video={video} />}</QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.lg } });
