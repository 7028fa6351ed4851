import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';

export function QuotedText({ text, numberOfLines }: { text: string; numberOfLines?: number }): ReactNode {
  if (text === '') return null;
  return (
    <View style={styles.quote}>
      <Text numberOfLines={numberOfLines}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surface },
});
