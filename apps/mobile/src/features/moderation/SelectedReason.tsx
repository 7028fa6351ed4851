import type { ReportReason } from '@short-video/contract/moderation';
import { reasonLabels } from '@short-video/contract/moderation-labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

export function SelectedReason({ reason, onClear }: { reason: ReportReason; onClear: () => void }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="heading" style={styles.label}>
        {reasonLabels[reason]}
      </Text>
      <Button
        label="Change"
        accessibilityLabel="Change reason"
        variant="plain"
        onPress={onClear}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  button: { paddingRight: 0 },
});
