import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServerConfig } from '../../session/use-server-config';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormScreen } from '../../ui/FormScreen';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PhotoPicker } from '../profile/PhotoPicker';
import { reportFormError } from '../profile/report-form-error';
import { AuthHeading } from './AuthHeading';
import { profileSetupSchema, useCreateAccount } from './use-create-account';

export function ProfileSetupScreen(): ReactNode {
  const { signupToken } = useLocalSearchParams<{ signupToken: string }>();
  const termsUrl = useServerConfig()?.termsUrl;
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSetupSchema),
    defaultValues: { name: '', handle: '', termsAccepted: false },
  });
  const terms = useController({ control, name: 'termsAccepted' });
  const accountCreation = useCreateAccount((error) => reportFormError(error, ['name', 'handle'], setError));
  const submitForm = handleSubmit((values) => accountCreation.mutate({ ...values, signupToken, photoUri }));

  return (
    <FormScreen footer={<Button label="Create account" isLoading={accountCreation.isPending} onPress={submitForm} />}>
      <AuthHeading title="Set up your profile" message="You can change all of this later." />
      <PhotoPicker photoUri={photoUri} onChange={setPhotoUri} />
      <FormField control={control} name="name" label="Name" autoComplete="name" />
      <FormField
        control={control}
        name="handle"
        label="Username"
        hint="3 to 24 letters, numbers, underscores or dots. People find you by it."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View>
        <Touchable
          role="checkbox"
          aria-label="I agree to the terms"
          aria-checked={terms.field.value}
          onPress={() => terms.field.onChange(!terms.field.value)}
          style={styles.checkbox}
        >
          <Icon
            name={terms.field.value ? 'checkbox' : 'square-outline'}
            color={terms.field.value ? 'accent' : 'textMuted'}
          />
          <Text>I agree to the terms</Text>
        </Touchable>
        <ErrorText message={terms.fieldState.error?.message} />
        {termsUrl !== undefined && (
          <Button label="Read the terms" variant="plain" onPress={() => openBrowserAsync(termsUrl)} />
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm } });
