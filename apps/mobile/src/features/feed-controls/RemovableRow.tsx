import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function RemovableRow({
  label,
  onRemove,
  children,
}: PropsWithChildren<{ label: string; onRemove: () => void }>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Text numberOfLines={1}>{label}</Text>
        {children}
      </View>
      <IconButton icon="close" label={`Remove ${label}`} size={20} color="textMuted" onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.md },
  details: { flex: 1, gap: spacing.xs },
});
