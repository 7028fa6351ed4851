import type { ScreenTime } from '@short-video/contract/feed-controls';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';

export const SCREEN_TIME_QUERY_KEY = ['screen-time'];

export function useScreenTimeQuery(): UseQueryResult<ScreenTime> {
  const { api } = useDependencies();
  return useQuery({ queryKey: SCREEN_TIME_QUERY_KEY, queryFn: api.getScreenTime });
}
