import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

/** One benefit or condition of an offer. */
export function TermRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color="accent" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
