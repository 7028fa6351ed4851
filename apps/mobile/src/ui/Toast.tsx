import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { proxy, useSnapshot } from 'valtio';
import { getErrorMessage } from '../errors/error-messages';
import { Text } from './Text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from './theme';

const TOAST_DURATION_MS = 4000;

const toastStore = proxy<{ toast: { message: string } | null }>({ toast: null });

export function showToast(message: string): void {
  toastStore.toast = { message };
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

function hideToast(): void {
  toastStore.toast = null;
}

export function ToastHost(): ReactNode {
  const { toast } = useSnapshot(toastStore);
  const insets = useSafeAreaInsets();
  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.toast, { top: insets.top + MIN_TARGET_SIZE + spacing.md }]}
    >
      <Text isCentered>{toast.message}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
});
