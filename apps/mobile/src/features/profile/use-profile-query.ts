import type { Profile } from '@short-video/contract/users';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';

export const getProfileQueryKey = (userId: string): string[] => ['profile', userId];

export function useProfileQuery(userId: string): UseQueryResult<Profile> {
  const { api } = useDependencies();
  return useQuery({ queryKey: getProfileQueryKey(userId), queryFn: () => api.getProfile(userId) });
}
