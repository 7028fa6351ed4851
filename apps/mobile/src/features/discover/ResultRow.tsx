import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ResultRowProps {
  /** Read by a screen reader. */
  label: string;
  title: string;
  subtitle: string;
  thumbnail: ReactNode;
  accessory?: ReactNode;
  onPress: () => void;
}

/** A hashtag or a Sound in a list. */
export function ResultRow({ label, title, subtitle, thumbnail, accessory, onPress }: ResultRowProps): ReactNode {
  return (
    <View style={[styles.row, styles.container]}>
      <Touchable aria-label={label} aria-valuetext={subtitle} onPress={onPress} style={[styles.row, styles.stretched]}>
        {thumbnail}
        <View style={styles.stretched}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stretched: { flex: 1 },
});
