import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface FooterLinkProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FooterLink({ icon, label, onPress }: FooterLinkProps): ReactNode {
  return (
    <Touchable role="link" aria-label={label} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={16} isOverVideo />
      <Text variant="caption" isOverVideo numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
