import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={48} color="textMuted" />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  action: { marginTop: spacing.md },
});
