import type { DataExport } from '@short-video/contract/account';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';

function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

export function ExportStatusCard({ dataExport: { byteCount, expiresAt } }: { dataExport: DataExport }): ReactNode {
  const isReady = byteCount !== null;
  return (
    <View aria-live="polite" style={styles.card}>
      {isReady ? <Icon name="checkmark-circle" color="success" /> : <ActivityIndicator color={colors.accent} />}
      <View style={styles.texts}>
        <Text variant="label">{isReady ? 'Your file is ready' : 'Preparing your file'}</Text>
        <Text variant="caption" color="textMuted">
          {isReady
            ? `${formatByteCount(byteCount)} · available until ${dayjs(expiresAt).format('MMM D')}`
            : 'This can take a while. You can leave and come back.'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
