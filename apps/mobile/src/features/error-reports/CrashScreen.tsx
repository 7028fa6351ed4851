import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { colors } from '../../ui/theme';
import { useRenderErrorReport } from './use-error-reports';

/** Replaces the root layout after a render error, so it can use none of the providers of that layout. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useRenderErrorReport(error);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        message="Your drafts and unsent messages are still on this phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ screen: { backgroundColor: colors.background }, content: { flexGrow: 1 } });
