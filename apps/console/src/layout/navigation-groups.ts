import {
  type Icon,
  IconBroadcast,
  IconBulb,
  IconCash,
  IconChartBar,
  IconCoins,
  IconFlag,
  IconHistory,
  IconMessageOff,
  IconMusic,
  IconRosetteDiscountCheck,
  IconScale,
  IconShoppingBag,
  IconUsers,
  IconUserShield,
} from '@tabler/icons-react';
import type { ComponentType } from 'react';
import { AppealsPage } from '../pages/appeals/AppealsPage';
import { AuditPage } from '../pages/audit/AuditPage';
import { BadgesPage } from '../pages/badges/BadgesPage';
import { BlockedTermsPage } from '../pages/blocked-terms/BlockedTermsPage';
import { ConceptsPage } from '../pages/concepts/ConceptsPage';
import { CreatorFundPage } from '../pages/creator-fund/CreatorFundPage';
import { ListingsPage } from '../pages/listings/ListingsPage';
import { LiveStreamsPage } from '../pages/live/LiveStreamsPage';
import { OverviewPage } from '../pages/overview/OverviewPage';
import { PayoutsPage } from '../pages/payouts/PayoutsPage';
import { QueuePage } from '../pages/queue/QueuePage';
import { SoundsPage } from '../pages/sounds/SoundsPage';
import { RolesPage } from '../pages/users/RolesPage';
import { UsersPage } from '../pages/users/UsersPage';

interface NavigationGroup {
  title: string;
  isAdminOnly?: boolean;
  pages: { path: string; label: string; Icon: Icon; Page: ComponentType }[];
}

export const navigationGroups: NavigationGroup[] = [
  {
    title: 'Safety',
    pages: [
      { path: '/', label: 'Overview', Icon: IconChartBar, Page: OverviewPage },
      { path: '/queue', label: 'Queue', Icon: IconFlag, Page: QueuePage },
      { path: '/appeals', label: 'Appeals', Icon: IconScale, Page: AppealsPage },
      { path: '/users', label: 'Users', Icon: IconUsers, Page: UsersPage },
      { path: '/live-streams', label: 'Live streams', Icon: IconBroadcast, Page: LiveStreamsPage },
      { path: '/blocked-terms', label: 'Blocked terms', Icon: IconMessageOff, Page: BlockedTermsPage },
      { path: '/audit-log', label: 'Audit log', Icon: IconHistory, Page: AuditPage },
    ],
  },
  {
    title: 'Community',
    pages: [
      { path: '/badges', label: 'Badges', Icon: IconRosetteDiscountCheck, Page: BadgesPage },
      { path: '/sounds', label: 'Sounds', Icon: IconMusic, Page: SoundsPage },
      { path: '/concepts', label: 'Concepts', Icon: IconBulb, Page: ConceptsPage },
      { path: '/listings', label: 'Listings', Icon: IconShoppingBag, Page: ListingsPage },
    ],
  },
  {
    title: 'Administration',
    isAdminOnly: true,
    pages: [
      { path: '/roles', label: 'Roles', Icon: IconUserShield, Page: RolesPage },
      { path: '/payouts', label: 'Payouts', Icon: IconCash, Page: PayoutsPage },
      { path: '/creator-fund', label: 'Creator fund', Icon: IconCoins, Page: CreatorFundPage },
    ],
  },
];
