import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Sheet } from './Sheet';
import { spacing } from './theme';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  /** For content that is made of list rows, which have their own padding. */
  isEdgeToEdge?: boolean;
}

/** A scrolling Sheet. */
export function FormSheet({ title, isEdgeToEdge, children }: FormSheetProps): ReactNode {
  return (
    <Sheet title={title}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!isEdgeToEdge && styles.content}>
        {children}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
