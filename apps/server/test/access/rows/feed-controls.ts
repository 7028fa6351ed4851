import { feedControlRoutes as routes } from '@short-video/contract/feed-controls';
import { createPublishedVideo } from '../../factories/videos';
import type { AccessRow } from '../access-row';

async function watchOwnerVideo({ owner, caller }) {
  const video = await createPublishedVideo({ author: owner });
  await caller.api.recordView(video.id, 3000);
  return { params: { id: video.id } };
}

const requestTerm = () => ({ params: { term: 'cats', topic: '#cats' } });

export const rows: AccessRow[] = [
  { route: routes.dismissVideo, createRequest: watchOwnerVideo, unrelated: 204, blocked: 404 },
  { route: routes.explainRanking, createRequest: watchOwnerVideo, unrelated: 200, blocked: 404 },
  { route: routes.listInterests, unrelated: 200, blocked: 200 },
  { route: routes.addInterests, createRequest: () => ({ body: { hashtags: ['cats'] } }), unrelated: 204, blocked: 204 },
  { route: routes.removeInterest, createRequest: requestTerm, unrelated: 204, blocked: 204 },
  { route: routes.resetInterests, unrelated: 204, blocked: 204 },
  { route: routes.listMutedTerms, unrelated: 200, blocked: 200 },
  { route: routes.muteTerm, createRequest: requestTerm, unrelated: 204, blocked: 204 },
  { route: routes.unmuteTerm, createRequest: requestTerm, unrelated: 204, blocked: 204 },
  { route: routes.listWatchHistory, createRequest: watchOwnerVideo, unrelated: 200, blocked: 200 },
  { route: routes.clearWatchHistory, unrelated: 204, blocked: 204 },
  { route: routes.getScreenTime, unrelated: 200, blocked: 200 },
  {
    route: routes.updateScreenTime,
    createRequest: () => ({ body: { reminderMinutes: 30 } }),
    unrelated: 204,
    blocked: 204,
  },
];
