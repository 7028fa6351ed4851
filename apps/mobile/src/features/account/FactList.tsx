import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export interface Fact {
  icon: IconName;
  title: string;
  description: string;
}

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return facts.map(({ icon, title, description }) => (
    <View key={title} style={styles.row}>
      <Icon name={icon} size={22} color="textMuted" />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md }, texts: { flex: 1 } });
