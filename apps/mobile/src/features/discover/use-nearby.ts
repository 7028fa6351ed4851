import type { NearbyVideo } from '@short-video/contract/discovery';
import type { Geo } from '@short-video/contract/videos';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getForegroundPermissionsAsync, hasServicesEnabledAsync } from 'expo-location';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { PagedSource } from '../../queries/use-paged-query';
import { showPermissionAlert } from '../../ui/confirm-action';
import { requestLocation } from '../post/request-location';
import { DISCOVER_QUERY_KEY } from './discover-queries';

const LOCATION_QUERY_KEY = [DISCOVER_QUERY_KEY, 'location'];

interface NearbyLocation {
  /** null while the location is unavailable or loading. */
  geo: Geo | null;
  isLoading: boolean;
  enableLocation: () => void;
}

/** Opens no system prompt. On Android, a position request with location services off would open one. */
async function readAllowedLocation(): Promise<Geo | null> {
  const { granted } = await getForegroundPermissionsAsync();
  return granted && (await hasServicesEnabledAsync()) ? requestLocation() : null;
}

export function useNearbyLocation(): NearbyLocation {
  const queryClient = useQueryClient();
  const locationQuery = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: readAllowedLocation,
    networkMode: 'always',
    // The user may be returning from the system settings.
    refetchOnWindowFocus: 'always',
  });
  const request = useMutation({
    mutationFn: requestLocation,
    onSuccess: (geo) => {
      queryClient.setQueryData(LOCATION_QUERY_KEY, geo);
      if (!geo)
        showPermissionAlert('Location is off', 'Allow location in your settings to see videos posted near you.');
    },
  });
  return {
    geo: locationQuery.data ?? null,
    isLoading: locationQuery.isPending || request.isPending,
    enableLocation: () => request.mutate(),
  };
}

export function useNearbySource(geo: Geo): PagedSource<NearbyVideo> {
  const { api } = useDependencies();
  // Rounded to about 1 km, so that the exact position stays on the phone and the query key is stable.
  const roundedGeo = { lat: Number(geo.lat.toFixed(2)), lng: Number(geo.lng.toFixed(2)) };
  return {
    queryKey: [DISCOVER_QUERY_KEY, 'nearby', roundedGeo],
    fetchPage: (page) => api.listNearbyVideos(roundedGeo, page),
  };
}
