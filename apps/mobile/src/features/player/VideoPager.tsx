import { LegendList } from '@legendapp/list/react-native';
import type { Video } from '@short-video/contract/videos';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';
import type { PagerItem } from './player-pool';
import { usePlayerPool } from './use-player-pool';
import { VideoRow } from './VideoRow';

const PREFETCH_ROW_COUNT = 4;

interface VideoPagerProps {
  videos: Video[];
  initialIndex?: number;
  /** False while the pager is mounted and not shown. */
  isEnabled?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  onEndApproached?: () => void;
  onActiveIndexChange?: (index: number) => void;
  onPlayToEnd?: (video: Video) => void;
}

function toPagerItems(videos: Video[]): PagerItem[] {
  const occurrenceCounts = new Map<string, number>();
  return videos.map((video) => {
    const occurrenceCount = (occurrenceCounts.get(video.id) ?? 0) + 1;
    occurrenceCounts.set(video.id, occurrenceCount);
    return { key: `${video.id}:${occurrenceCount}`, video };
  });
}

/** Full-size videos, one per vertical swipe. */
export function VideoPager({
  videos,
  initialIndex = 0,
  isEnabled = true,
  refreshControl,
  onEndApproached,
  onActiveIndexChange,
  onPlayToEnd,
}: VideoPagerProps): ReactNode {
  // Measured, because the tab bar makes the list shorter than the window.
  const [rowHeight, setRowHeight] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const items = useMemo(() => toPagerItems(videos), [videos]);
  const activeIndex = Math.max(0, Math.min(scrolledIndex, items.length - 1));
  const pool = usePlayerPool({ items, activeIndex, isEnabled, onPlayToEnd });

  const reportPosition = useEffectEvent((index: number, rowCount: number) => {
    onActiveIndexChange?.(index);
    if (rowCount - index <= PREFETCH_ROW_COUNT) onEndApproached?.();
  });
  useEffect(() => reportPosition(activeIndex, items.length), [activeIndex, items]);

  return (
    <View
      testID="measured-pager"
      style={styles.pager}
      onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
    >
      {rowHeight > 0 && (
        <LegendList
          aria-label="Video feed"
          data={items}
          keyExtractor={(item) => item.key}
          renderItem={({ item }) => <VideoRow rowKey={item.key} video={item.video} pool={pool} height={rowHeight} />}
          extraData={rowHeight}
          recycleItems={false}
          getFixedItemSize={() => rowHeight}
          drawDistance={rowHeight}
          initialScrollIndex={initialIndex || undefined}
          pagingEnabled
          decelerationRate="fast"
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.y / rowHeight))}
          refreshControl={refreshControl}
          style={styles.pager}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
