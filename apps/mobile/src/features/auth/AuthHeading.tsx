import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function AuthHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm, marginBottom: spacing.sm } });
