import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from './theme';

/** A row that is drawn over the current screen, below the status bar. */
export function TopBanner({ style, ...props }: Pick<ViewProps, 'aria-live' | 'children' | 'style'>): ReactNode {
  const top = useSafeAreaInsets().top + spacing.sm;
  return <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={[styles.banner, { top }, style]} {...props} />;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.track,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
});
