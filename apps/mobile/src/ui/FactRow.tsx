import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

interface FactRowProps {
  icon: IconName;
  title: string;
  description?: string;
  accessory?: ReactNode;
}

/** One point of an explanation. */
export function FactRow({ icon, title, description, accessory }: FactRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={22} color="textMuted" />
      <View style={styles.texts}>
        <Text variant={description === undefined ? 'body' : 'label'}>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md }, texts: { flex: 1, paddingTop: 1 } });
