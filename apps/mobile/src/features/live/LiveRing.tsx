import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../ui/theme';
import { LiveBadge } from './LiveBadge';

/** Marks the avatar inside it as live. The ring is drawn outside the avatar, so the layout does not change. */
export function LiveRing({ isLive = true, children }: PropsWithChildren<{ isLive?: boolean }>): ReactNode {
  return (
    <View>
      {children}
      {isLive && (
        <View style={styles.ring}>
          <View style={styles.badge}>
            <LiveBadge />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 2,
    borderColor: colors.danger,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
  badge: { marginBottom: -spacing.sm },
});
