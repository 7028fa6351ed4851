import { zodResolver } from '@hookform/resolvers/zod';
import { birthDateSchema } from '@short-video/contract/auth';
import { hasErrorCode } from '@short-video/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useDependencies } from '../../dependencies/app-dependencies';
import { getErrorMessage } from '../../errors/error-messages';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/ErrorText';
import { FormScreen } from '../../ui/FormScreen';
import { Screen } from '../../ui/Screen';
import { FormField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { AuthHeading } from './AuthHeading';

// Three labelled fields, because the order of day and month in one field is ambiguous.
const formSchema = z.object({
  birthDate: z
    .object({ day: z.string().trim(), month: z.string().trim(), year: z.string().trim() })
    .transform(({ day, month, year }) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .pipe(birthDateSchema),
});

export function AgeCheckScreen(): ReactNode {
  const { signupToken } = useLocalSearchParams<{ signupToken: string }>();
  const { api } = useDependencies();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { birthDate: { day: '', month: '', year: '' } },
    reValidateMode: 'onSubmit',
  });
  const ageCheck = useMutation({
    mutationFn: (birthDate: string) => api.checkAge({ signupToken, birthDate }),
    onSuccess: () => router.replace({ pathname: '/profile-setup', params: { signupToken } }),
    meta: { hasInlineError: true },
  });

  if (hasErrorCode(ageCheck.error, 'under_minimum_age')) {
    return (
      <Screen>
        <EmptyState
          icon="hourglass-outline"
          title={getErrorMessage(ageCheck.error)}
          message="We haven’t kept your email or your birthday."
        />
      </Screen>
    );
  }
  const fieldProps = { control, inputMode: 'numeric', containerStyle: styles.field } as const;
  return (
    <FormScreen
      footer={
        <Button
          label="Next"
          isLoading={ageCheck.isPending}
          onPress={handleSubmit(({ birthDate }) => ageCheck.mutate(birthDate))}
        />
      }
    >
      <AuthHeading
        title="When’s your birthday?"
        message="It won’t be shown to anyone, and you can’t change it later."
      />
      <View style={styles.fields}>
        <FormField
          {...fieldProps}
          name="birthDate.day"
          label="Day"
          placeholder="DD"
          maxLength={2}
          autoFocus
          onChange={({ nativeEvent }) => nativeEvent.text.length === 2 && setFocus('birthDate.month')}
        />
        <FormField
          {...fieldProps}
          name="birthDate.month"
          label="Month"
          placeholder="MM"
          maxLength={2}
          onChange={({ nativeEvent }) => nativeEvent.text.length === 2 && setFocus('birthDate.year')}
        />
        <FormField {...fieldProps} name="birthDate.year" label="Year" placeholder="YYYY" maxLength={4} />
      </View>
      <ErrorText
        message={
          formState.errors.birthDate
            ? 'Enter a real date, with a 4-digit year.'
            : ageCheck.error && getErrorMessage(ageCheck.error)
        }
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
