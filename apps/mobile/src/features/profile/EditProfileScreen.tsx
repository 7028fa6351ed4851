import { zodResolver } from '@hookform/resolvers/zod';
import { linkSchema } from '@short-video/contract/links';
import { MAX_BIO_LENGTH, MAX_LINK_COUNT, userUpdateSchema } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { FormField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { PhotoPicker } from './PhotoPicker';
import { reportFormError } from './report-form-error';
import { useUpdateMe } from './use-update-me';

const optionalLinkSchema = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(linkSchema.optional());

const formSchema = userUpdateSchema
  .pick({ name: true, handle: true, bio: true, isBusiness: true })
  .required()
  .extend({
    links: z.array(optionalLinkSchema).transform((links) => links.filter((link) => link !== undefined)),
    photoUri: z.string().nullable(),
  });

export function EditProfileScreen(): ReactNode {
  const me = useMe();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: me.name,
      handle: me.handle,
      bio: me.bio,
      isBusiness: me.isBusiness,
      links: Array.from({ length: MAX_LINK_COUNT }, (_item, index) => me.links[index] ?? ''),
      photoUri: me.photoUrl,
    },
  });
  const photo = useController({ control, name: 'photoUri' }).field;
  const business = useController({ control, name: 'isBusiness' }).field;
  const links = useWatch({ control, name: 'links' });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const update = useUpdateMe({ hasInlineError: true });

  // One empty field follows the last link.
  const visibleLinks = links.slice(0, links.findLastIndex((link) => link !== '') + 2);
  const canBeBusiness = me.isBusiness || (me.role === 'user' && me.ageBand === 'adult');
  const submitForm = handleSubmit(({ photoUri, ...fields }) =>
    update.mutate(photoUri === formState.defaultValues?.photoUri ? fields : { ...fields, photoUri }, {
      onSuccess: leaveScreen,
      onError: (error) => reportFormError(error, ['name', 'handle', 'bio'], setError),
    }),
  );

  return (
    <FormScreen
      isEdgeToEdge
      title="Edit profile"
      footer={<Button label="Save" isDisabled={!formState.isDirty} isLoading={update.isPending} onPress={submitForm} />}
    >
      <View style={styles.fields}>
        <View>
          <PhotoPicker photoUri={photo.value} onChange={photo.onChange} />
          {photo.value !== null && <Button label="Remove photo" variant="plain" onPress={() => photo.onChange(null)} />}
        </View>
        <FormField control={control} name="name" label="Name" autoComplete="name" />
        <FormField control={control} name="handle" label="Username" autoCapitalize="none" autoCorrect={false} />
        <FormField control={control} name="bio" label="Bio" multiline maxGraphemeCount={MAX_BIO_LENGTH} />
        {visibleLinks.map((_link, index) => (
          <FormField
            key={index}
            control={control}
            name={`links.${index}`}
            label={`Link ${index + 1}`}
            placeholder="example.com/me"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        ))}
      </View>
      {canBeBusiness && (
        <SwitchRow
          icon="storefront-outline"
          label="Business account"
          description="For shops and brands. It shows on your profile."
          isOn={business.value}
          onChange={business.onChange}
        />
      )}
      <ListRow
        icon="checkmark-circle-outline"
        label="Verified badge"
        value={me.verified ? 'Verified' : undefined}
        onPress={() => router.push('/badge-request')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg, padding: spacing.lg } });
