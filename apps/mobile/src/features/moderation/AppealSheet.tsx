import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AppealForm } from './AppealForm';
import { FormSheet } from './FormSheet';

export function AppealSheet(): ReactNode {
  const { appealToken } = useLocalSearchParams<{ appealToken: string }>();
  return (
    <FormSheet title="Appeal this decision">
      <AppealForm appealToken={appealToken} />
    </FormSheet>
  );
}
