import { randomUUID } from 'node:crypto';
import { auditRoutes } from '@short-video/contract/audit';
import { blockedTermRoutes } from '@short-video/contract/blocked-terms';
import { moderationRoutes } from '@short-video/contract/moderation';
import { staffRoutes } from '@short-video/contract/staff';
import { staffUserRoutes } from '@short-video/contract/staff-users';
import { createPublishedVideo } from '../../factories/videos';
import type { AccessRow } from '../access-row';

const staffRows = Object.values({ ...staffRoutes, ...staffUserRoutes, ...blockedTermRoutes, ...auditRoutes }).map(
  (route) => ({
    route,
    createRequest: ({ owner }) => ({ params: { id: owner.id } }),
    unrelated: 403,
    blocked: 403,
  }),
);

export const rows: AccessRow[] = [
  {
    route: moderationRoutes.createReport,
    createRequest: async ({ owner }) => {
      const video = await createPublishedVideo({ author: owner });
      return { body: { id: randomUUID(), targetType: 'video', targetId: video.id, reason: 'spam' } };
    },
    unrelated: 200,
    blocked: 404,
  },
  { route: moderationRoutes.listNotices, unrelated: 200, blocked: 200 },
  {
    route: moderationRoutes.createAppeal,
    createRequest: () => ({ body: { id: randomUUID(), appealToken: 'unknown', text: 'Please' } }),
    anonymous: 404,
    unrelated: 404,
    blocked: 404,
  },
  ...staffRows,
];
