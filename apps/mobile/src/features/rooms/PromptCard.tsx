import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';

interface PromptCardProps {
  title: string;
  message?: string;
  actions: ComponentProps<typeof Button>[];
}

/** A question that leaves the video behind it visible. */
export function PromptCard({ title, message, actions }: PromptCardProps): ReactNode {
  return (
    <View aria-live="polite" style={styles.card}>
      <Text variant="label" numberOfLines={2} isOverVideo>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" color="textMuted" isOverVideo>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="secondary" {...action} style={styles.action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.lg, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
