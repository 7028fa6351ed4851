import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';

const EXPORT_QUERY_KEY = ['data-export'];
const POLL_INTERVAL_MS = 2000;

export function useDataExport() {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: EXPORT_QUERY_KEY,
    queryFn: api.getExport,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.dataExport?.status === 'processing' && POLL_INTERVAL_MS,
  });
  const request = useMutation({
    mutationFn: () => api.requestExport(randomUUID()),
    onSettled: () => queryClient.invalidateQueries({ queryKey: EXPORT_QUERY_KEY }),
  });
  const download = useMutation({
    // The URL is short-lived, so it is fetched again. The browser saves the file, also in the background.
    mutationFn: async () => {
      const response = await api.getExport();
      queryClient.setQueryData(EXPORT_QUERY_KEY, response);
      if (response.dataExport?.downloadUrl) await Linking.openURL(response.dataExport.downloadUrl);
    },
  });
  return { query, request, download };
}
