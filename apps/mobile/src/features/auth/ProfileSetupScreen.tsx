import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { FormField } from '../../ui/TextField';
import { PhotoPicker } from '../profile/PhotoPicker';
import { reportFormError } from '../profile/report-form-error';
import { AuthHeading } from './AuthHeading';
import { TermsCheckbox } from './TermsCheckbox';
import { profileSetupSchema, useCreateAccount } from './use-create-account';

export function ProfileSetupScreen(): ReactNode {
  const { signupToken } = useLocalSearchParams<{ signupToken: string }>();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSetupSchema),
    defaultValues: { name: '', handle: '', termsAccepted: false },
  });
  const terms = useController({ control, name: 'termsAccepted' });
  const accountCreation = useCreateAccount((error) => reportFormError(error, ['name', 'handle'], setError));
  const submitForm = handleSubmit((values) => accountCreation.mutate({ ...values, signupToken, photoUri }));

  // In the footer, the checkbox and its error stay in view on a small screen.
  const footer = (
    <>
      <TermsCheckbox
        isChecked={terms.field.value}
        error={terms.fieldState.error?.message}
        onChange={terms.field.onChange}
      />
      <Button label="Create account" isLoading={accountCreation.isPending} onPress={submitForm} />
    </>
  );
  return (
    <FormScreen footer={footer}>
      <AuthHeading title="Set up your profile" message="You can change all of this later." />
      <PhotoPicker photoUri={photoUri} onChange={setPhotoUri} />
      <FormField control={control} name="name" label="Name" autoComplete="name" />
      <FormField
        control={control}
        name="handle"
        label="Username"
        hint="3 to 24 letters, numbers, underscores or dots."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
