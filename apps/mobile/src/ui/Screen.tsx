import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from './go-back';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { colors, MIN_TARGET_SIZE, spacing } from './theme';

export interface ScreenProps extends PropsWithChildren {
  title?: ReactNode;
  /** The root screen of a tab has no back button, and the tab bar covers its bottom inset. */
  isTabRoot?: boolean;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

/** Safe areas, the header and the offline banner. */
export function Screen({ title, isTabRoot, headerLeft, headerRight, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sideStyle = [styles.headerSide, Boolean(headerRight) && styles.wideHeaderSide];
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTabRoot ? 0 : insets.bottom }]}>
      <View style={styles.header}>
        <View style={sideStyle}>
          {headerLeft ?? (!isTabRoot && <IconButton icon="chevron-back" label="Back" onPress={goBack} />)}
        </View>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text role="heading" variant="heading" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        <View style={[sideStyle, styles.headerRight]}>{headerRight}</View>
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  headerSide: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TARGET_SIZE, flexDirection: 'row' },
  // Fits two icons or a text button. Both sides have this width, which keeps the title centred.
  wideHeaderSide: { minWidth: 2 * MIN_TARGET_SIZE },
  headerRight: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
