import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { colors, radii } from '../../ui/theme';

export function SubscriberBadge(): ReactNode {
  return (
    <View accessible role="img" aria-label="Subscriber" style={styles.badge}>
      <Icon name="star" size={10} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 20,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.accent,
  },
});
