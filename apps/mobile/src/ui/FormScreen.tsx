import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type ScreenProps } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { spacing } from './theme';

/** Keeps the focused input and its error above the footer. */
const FOCUSED_INPUT_OFFSET = 110;

interface FormScreenProps extends ScreenProps {
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** For content that is made of list rows, which have their own padding. */
  isEdgeToEdge?: boolean;
}

/** A scrolling Screen that keeps the focused input above the keyboard. */
export function FormScreen({ footer, isEdgeToEdge, children, ...screenProps }: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_INPUT_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={!isEdgeToEdge && styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
