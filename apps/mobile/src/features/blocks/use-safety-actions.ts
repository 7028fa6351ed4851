import type { ReportTarget } from '@short-video/contract/moderation';
import type { UserSummary } from '@short-video/contract/users';
import { useMe } from '../../session/MeProvider';
import type { MenuAction } from '../../ui/ActionMenu';
import { openReportSheet } from '../moderation/open-report-sheet';
import { useBlockUser } from './use-block-user';

/** The menu entries Report and Block for content of `owner`. One's own content has none. */
export function useSafetyActions(owner: UserSummary, target: ReportTarget, onBlocked?: () => void): MenuAction[] {
  const blockUser = useBlockUser();
  if (useMe().id === owner.id) return [];
  return [
    { label: 'Report', icon: 'flag-outline', onPress: () => openReportSheet(target, owner.id) },
    { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: () => blockUser(owner, onBlocked) },
  ];
}
