import type { Video } from '@short-video/contract/videos';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { type PagerItem, PlayerPool } from './player-pool';

interface PlayerPoolParams {
  items: PagerItem[];
  activeIndex: number;
  isEnabled: boolean;
  onPlayToEnd?: (video: Video) => void;
}

/** Plays the row at `activeIndex` and records views. The players exist only while the screen is visible. */
export function usePlayerPool({ items, activeIndex, isEnabled, onPlayToEnd }: PlayerPoolParams): PlayerPool {
  const { api } = useDependencies();
  const [pool] = useState(() => new PlayerPool());
  const isVisible = useIsScreenVisible() && isEnabled;

  useEffect(() => {
    pool.setListener({
      // A view that cannot be sent is not worth a notice.
      onLeave: (video, watchedMs) => void api.recordView(video.id, watchedMs).catch(() => undefined),
      onPlayToEnd: (video) => onPlayToEnd?.(video),
    });
  }, [pool, api, onPlayToEnd]);

  useEffect(() => {
    const activeItem = items[activeIndex];
    const neighbors = [items[activeIndex + 1], items[activeIndex - 1]].filter((item) => item !== undefined);
    if (isVisible && activeItem) pool.setWindow(activeItem, neighbors);
    else pool.releasePlayers();
  }, [pool, items, activeIndex, isVisible]);

  useEffect(() => () => pool.releasePlayers(), [pool]);
  return pool;
}
