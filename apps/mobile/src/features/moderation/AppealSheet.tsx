import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormSheet } from '../../ui/FormSheet';
import { AppealForm } from './AppealForm';

export function AppealSheet(): ReactNode {
  const { appealToken } = useLocalSearchParams<{ appealToken: string }>();
  return (
    <FormSheet title="Appeal this decision">
      <AppealForm appealToken={appealToken} />
    </FormSheet>
  );
}
