import { zodResolver } from '@hookform/resolvers/zod';
import { type Listing, MAX_LISTING_TITLE_LENGTH } from '@short-video/contract/shop';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { QueryStatusScreen } from '../../ui/QueryStatusScreen';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { reportFormError } from '../profile/report-form-error';
import { listingFormSchema, useSaveListing } from './listing-mutations';
import { useListingQuery } from './listing-queries';
import { ListingPhotoField } from './ListingPhotoField';

function ListingForm({ title, listing }: { title: string; listing?: Listing }): ReactNode {
  const [newId] = useState(randomUUID);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues: {
      id: listing?.id ?? newId,
      title: listing?.title ?? '',
      priceText: listing?.priceText ?? '',
      externalUrl: listing?.externalUrl ?? '',
      photo: listing && { uri: listing.imageUrl },
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const save = useSaveListing({ isNew: !listing });
  const submitForm = handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: leaveScreen,
      onError: (error) => reportFormError(error, ['title', 'priceText', 'externalUrl'], setError),
    }),
  );

  const label = listing ? 'Save changes' : 'Publish listing';
  return (
    <FormScreen title={title} footer={<Button label={label} isLoading={save.isPending} onPress={submitForm} />}>
      <Controller
        control={control}
        name="photo"
        render={({ field, fieldState }) => (
          <ListingPhotoField
            uri={field.value?.uri}
            error={fieldState.error?.message}
            onChange={(uri) => field.onChange({ uri, uploadId: randomUUID() })}
          />
        )}
      />
      <FormField control={control} name="title" label="Title" maxGraphemeCount={MAX_LISTING_TITLE_LENGTH} />
      <FormField control={control} name="priceText" label="Price" placeholder="$25" />
      <FormField
        control={control}
        name="externalUrl"
        label="Link"
        placeholder="example.com/product"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {listing?.isFeatured && (
        <Text variant="caption" color="textMuted">
          This listing is featured in the Shop. Changing its photo, title or link ends that.
        </Text>
      )}
    </FormScreen>
  );
}

export function NewListingScreen(): ReactNode {
  return <ListingForm title="New listing" />;
}

export function EditListingScreen(): ReactNode {
  const query = useListingQuery(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <ListingForm title="Edit listing" listing={query.data} />;
  return <QueryStatusScreen title="Edit listing" query={query} />;
}
