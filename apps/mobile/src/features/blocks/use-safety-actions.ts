import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import { useMe } from '../../session/MeProvider';
import type { MenuAction } from '../../ui/ActionMenu';
import { useBlockUser } from './use-block-user';

/** The menu entries Report and Block for content of `owner`. One's own content has none. */
export function useSafetyActions(
  owner: UserSummary,
  target: { targetType: 'user' | 'video' | 'comment'; targetId: string },
): MenuAction[] {
  const blockUser = useBlockUser();
  if (useMe().id === owner.id) return [];
  return [
    {
      label: 'Report',
      icon: 'flag-outline',
      onPress: () => router.push({ pathname: '/sheets/report', params: { ...target, userId: owner.id } }),
    },
    { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: () => blockUser(owner) },
  ];
}
