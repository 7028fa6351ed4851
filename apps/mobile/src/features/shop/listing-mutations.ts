import { type Listing, newListingSchema } from '@short-video/contract/shop';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { useDependencies } from '../../dependencies/app-dependencies';
import { removeCachedItems } from '../../queries/cache-updates';
import { listingQueryKeys } from './listing-queries';

export const listingFormSchema = newListingSchema.omit({ imageUploadId: true }).extend({
  /** A newly picked photo has an `uploadId`. It is chosen once, so that a retry sends the same request. */
  photo: z.object({ uri: z.string(), uploadId: z.string().optional() }, 'Add a photo'),
});
type ListingFormValues = z.infer<typeof listingFormSchema>;

export function useSaveListing({ isNew }: { isNew: boolean }): UseMutationResult<Listing, Error, ListingFormValues> {
  const { api, fileSystem } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id, photo: { uri, uploadId }, ...textFields }: ListingFormValues) => {
      if (!uploadId) return api.updateListing(id, textFields);

      await api.uploadFile({ id: uploadId, mediaType: 'image', source: fileSystem.openUploadSource(uri) });
      const fields = { ...textFields, imageUploadId: uploadId };
      return isNew ? api.createListing({ id, ...fields }) : api.updateListing(id, fields);
    },
    meta: { hasInlineError: true },
    onSuccess: (listing) => {
      queryClient.setQueryData(listingQueryKeys.getDetail(listing.id), listing);
      void queryClient.invalidateQueries({ queryKey: listingQueryKeys.lists });
    },
  });
}

export function useDeleteListing(): UseMutationResult<void, Error, string> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.deleteListing,
    onSuccess: (_result, listingId) => removeCachedItems(queryClient, (item) => item.id === listingId),
  });
}
