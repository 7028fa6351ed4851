import { NEARBY_RADIUS_KM, type NearbyQuery, type NearbyVideo } from '@short-video/contract/discovery';
import type { Page } from '@short-video/contract/pagination';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import { toVideo } from '../videos/videos.mappers';
import { fetchNearbyVideos } from './nearby.repository';
import type { ListParams } from './ranked-lists.repository';

const RANGE_BOUNDARIES_KM = [5, 10, 25];

function toDistanceRange(distanceKm: number): NearbyVideo['distanceRange'] {
  return {
    minKm: RANGE_BOUNDARIES_KM.findLast((boundaryKm) => boundaryKm <= distanceKm) ?? 0,
    maxKm: RANGE_BOUNDARIES_KM.find((boundaryKm) => boundaryKm > distanceKm) ?? NEARBY_RADIUS_KM,
  };
}

export async function listNearbyVideos(context: Context, params: ListParams<NearbyQuery>): Promise<Page<NearbyVideo>> {
  return mapPage(await fetchNearbyVideos(context, params), (row) => ({
    ...toVideo(context, params.viewerId, row),
    distanceRange: toDistanceRange(row.distanceKm),
  }));
}
