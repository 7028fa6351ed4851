import type { Sound } from '@short-video/contract/sounds';
import { api } from '../../api';
import { type PagedQuery, usePagedQuery } from '../../ui/use-paged-query';

/** An empty `search` lists the trending Sounds. */
export function useSoundsQuery(search: string): PagedQuery<Sound> {
  return usePagedQuery(['sounds', search], (cursor) =>
    search ? api.searchSounds(search, { cursor }) : api.listTrendingSounds({ cursor }),
  );
}
