import { NEARBY_RADIUS_KM, type NearbyQuery } from '@short-video/contract/discovery';
import type { Page } from '@short-video/contract/pagination';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage, limitToPage } from '../../infra/database/pagination';
import { isVisibleVideo } from '../access/access.predicates';
import { selectVideos, type VideoRow } from '../access/access.selections';
import { NEWEST_VIDEOS_FIRST } from '../videos/video-lists.repository';
import type { ListParams } from './ranked-lists.repository';

/** Merges one page from each grid cell that the circle touches, newest first. */
export function fetchNearbyVideos(
  context: QueryContext,
  { viewerId, query }: ListParams<NearbyQuery>,
): Promise<Page<VideoRow & { distanceKm: number }>> {
  const { lat, lng } = query;
  const radiusKm = sql.lit(NEARBY_RADIUS_KM);
  const distanceKm = sql<number>`get_distance_km(videos.latitude, videos.longitude, ${lat}, ${lng})`;

  const cellVideos = context.db
    .selectFrom('videos')
    .select(['id', 'publishedAt', distanceKm.as('distanceKm')])
    .where(sql<boolean>`latitude is not null and get_geo_cell(latitude, longitude) = cell`)
    .where(distanceKm, '<=', radiusKm)
    .where(isVisibleVideo(context, viewerId));
  const mergedVideos = context.db
    .selectFrom(sql`unnest((select list_geo_cells(${lat}, ${lng}, ${radiusKm})))`.as('cell'))
    .crossJoinLateral(limitToPage(cellVideos, query, NEWEST_VIDEOS_FIRST).as('videos'))
    .selectAll('videos');
  const videos = selectVideos(context, viewerId)
    .innerJoin(limitToPage(mergedVideos, query, NEWEST_VIDEOS_FIRST).as('nearby'), 'nearby.id', 'videos.id')
    .select('nearby.distanceKm');
  return fetchPage(videos, query, { sortColumn: 'nearby.publishedAt', sortType: 'time', idColumn: 'nearby.id' });
}
