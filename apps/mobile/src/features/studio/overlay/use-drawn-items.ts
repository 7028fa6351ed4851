import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { OverlayItem } from '../edit-state';
import { overlayAssetsQuery } from './overlay-assets';
import { createItemPicture, type ItemPicture } from './overlay-pictures';

export interface DrawnItem extends ItemPicture {
  item: OverlayItem;
}

/** Empty until the fonts and stickers are loaded. */
export function useDrawnItems(items: OverlayItem[]): DrawnItem[] {
  const { data: assets } = useQuery({ ...overlayAssetsQuery, enabled: items.length > 0 });
  return useMemo(
    () => (assets ? items.map((item) => ({ item, ...createItemPicture(item, assets) })) : []),
    [items, assets],
  );
}
