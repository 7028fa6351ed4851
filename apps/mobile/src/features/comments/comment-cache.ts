import type { Comment } from '@short-video/contract/comments';
import type { Page } from '@short-video/contract/pagination';
import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query';
import { removeCachedItems, updateCachedVideo } from '../../queries/cache-updates';

/** With a `parentId` it is the key of that comment's replies, and with null of the top-level comments. */
export function getCommentsQueryKey({ videoId, parentId }: Pick<Comment, 'videoId' | 'parentId'>): unknown[] {
  return ['comments', videoId, parentId];
}

function updatePages(
  queryClient: QueryClient,
  filters: QueryFilters,
  update: (comments: Comment[], pageIndex: number, pageCount: number) => Comment[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Comment>>>(
    filters,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index, data.pages.length) })),
      },
  );
}

export function updateCachedComment(queryClient: QueryClient, id: string, update: (comment: Comment) => Comment): void {
  updatePages(queryClient, { queryKey: ['comments'] }, (comments) =>
    comments.map((comment) => (comment.id === id ? update(comment) : comment)),
  );
}

function addToCounts(queryClient: QueryClient, { videoId, parentId }: Comment, delta: number): void {
  updateCachedVideo(queryClient, videoId, (video) => ({
    ...video,
    counts: { ...video.counts, comments: Math.max(0, video.counts.comments + delta) },
  }));
  if (parentId === null) return;
  updateCachedComment(queryClient, parentId, (parent) => ({
    ...parent,
    counts: { ...parent.counts, replies: parent.counts.replies + delta },
  }));
}

/** Puts a comment first in its list, and a reply last. */
export function addCachedComment(queryClient: QueryClient, comment: Comment): void {
  updatePages(queryClient, { queryKey: getCommentsQueryKey(comment) }, (comments, pageIndex, pageCount) => {
    const others = comments.filter(({ id }) => id !== comment.id);
    if (comment.parentId === null) return pageIndex === 0 ? [comment, ...others] : others;
    return pageIndex === pageCount - 1 ? [...others, comment] : others;
  });
  addToCounts(queryClient, comment, 1);
}

export function removeCachedComment(queryClient: QueryClient, comment: Comment): void {
  removeCachedItems(queryClient, (item) => item.id === comment.id);
  addToCounts(queryClient, comment, -1 - comment.counts.replies);
}
