import type { Video } from '@short-video/contract/videos';
import type { ReactNode } from 'react';
import { type PagedSource, usePagedQuery } from '../../queries/use-paged-query';
import { PagedList, type PagedListProps } from '../../ui/PagedList';
import { openVideoList } from './open-video-list';
import { VideoTile } from './VideoTile';

interface VideoGridProps<Item extends Video> extends Pick<PagedListProps<Item>, 'header' | 'emptyState' | 'onRefresh'> {
  source: PagedSource<Item>;
  getCaption?: (video: Item) => string;
}

/** A three-column grid. A tile opens a swipeable feed of the same list at its index. */
export function VideoGrid<Item extends Video>({ source, getCaption, ...listProps }: VideoGridProps<Item>): ReactNode {
  const query = usePagedQuery(source);
  return (
    <PagedList
      {...listProps}
      label="Videos"
      query={query}
      columnCount={3}
      estimatedItemSize={174}
      getKey={(video) => video.id}
      renderItem={(video, index) => (
        <VideoTile video={video} caption={getCaption?.(video)} onPress={() => openVideoList(source, index)} />
      )}
    />
  );
}
