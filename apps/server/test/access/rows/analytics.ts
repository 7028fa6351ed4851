import { analyticsRoutes } from '@short-video/contract/analytics';
import type { AccessRow } from '../access-row';

export const rows: AccessRow[] = [{ route: analyticsRoutes.getAnalytics, unrelated: 200, blocked: 200 }];
