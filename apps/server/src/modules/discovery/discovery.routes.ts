import { discoveryRoutes } from '@short-video/contract/discovery';
import { handleRoute } from '../../infra/http/route-handler';
import { createConcept, deleteConcept, listConcepts, replaceConcept } from './concepts.service';
import { listNearbyVideos } from './nearby.service';
import { getHashtag } from './ranked-lists.service';
import { searchHashtags, searchSounds, searchUsers, searchVideos } from './search.service';
import { listPopularCreators, listTrendingHashtags, listTrendingSounds } from './trends.service';

export const discoveryHandlers = [
  handleRoute(discoveryRoutes.searchUsers, searchUsers),
  handleRoute(discoveryRoutes.searchHashtags, searchHashtags),
  handleRoute(discoveryRoutes.searchSounds, searchSounds),
  handleRoute(discoveryRoutes.searchVideos, searchVideos),
  handleRoute(discoveryRoutes.listTrendingHashtags, listTrendingHashtags),
  handleRoute(discoveryRoutes.listTrendingSounds, listTrendingSounds),
  handleRoute(discoveryRoutes.listPopularCreators, listPopularCreators),
  handleRoute(discoveryRoutes.getHashtag, (context, { viewerId, params }) =>
    getHashtag(context, { viewerId, name: params.name }),
  ),
  handleRoute(discoveryRoutes.listNearbyVideos, listNearbyVideos),
  handleRoute(discoveryRoutes.listConcepts, listConcepts),
  handleRoute(discoveryRoutes.createConcept, createConcept),
  handleRoute(discoveryRoutes.replaceConcept, (context, { viewerId, params, body }) =>
    replaceConcept(context, { viewerId, conceptId: params.id, body }),
  ),
  handleRoute(discoveryRoutes.deleteConcept, (context, { viewerId, params }) =>
    deleteConcept(context, { viewerId, conceptId: params.id }),
  ),
];
