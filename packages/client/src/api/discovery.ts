import { type ConceptFields, discoveryRoutes, type NewConcept } from '@short-video/contract/discovery';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { Geo } from '@short-video/contract/videos';
import type { SendRequest } from '../send-request';

export function createDiscoveryApi(sendRequest: SendRequest) {
  return {
    searchUsers: (q: string, page: PageQueryInput = {}) =>
      sendRequest(discoveryRoutes.searchUsers, { query: { q, ...page } }),
    searchHashtags: (q: string, page: PageQueryInput = {}) =>
      sendRequest(discoveryRoutes.searchHashtags, { query: { q, ...page } }),
    searchSounds: (q: string, page: PageQueryInput = {}) =>
      sendRequest(discoveryRoutes.searchSounds, { query: { q, ...page } }),
    searchVideos: (q: string, page: PageQueryInput = {}) =>
      sendRequest(discoveryRoutes.searchVideos, { query: { q, ...page } }),
    listTrendingHashtags: (query: PageQueryInput = {}) => sendRequest(discoveryRoutes.listTrendingHashtags, { query }),
    listTrendingSounds: (query: PageQueryInput = {}) => sendRequest(discoveryRoutes.listTrendingSounds, { query }),
    listPopularCreators: (query: PageQueryInput = {}) => sendRequest(discoveryRoutes.listPopularCreators, { query }),
    getHashtag: (name: string) => sendRequest(discoveryRoutes.getHashtag, { params: { name } }),
    listNearbyVideos: (geo: Geo, page: PageQueryInput = {}) =>
      sendRequest(discoveryRoutes.listNearbyVideos, { query: { ...geo, ...page } }),
    listConcepts: (query: PageQueryInput = {}) => sendRequest(discoveryRoutes.listConcepts, { query }),
    createConcept: (body: NewConcept) => sendRequest(discoveryRoutes.createConcept, { body }),
    replaceConcept: (id: string, body: ConceptFields) =>
      sendRequest(discoveryRoutes.replaceConcept, { params: { id }, body }),
    deleteConcept: (id: string) => sendRequest(discoveryRoutes.deleteConcept, { params: { id } }),
  };
}
