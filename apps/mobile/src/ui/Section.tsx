import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { MIN_TARGET_SIZE, spacing } from './theme';

interface SectionProps extends PropsWithChildren {
  title: string;
  description?: string;
  onSeeAll?: () => void;
}

/** Content under a heading. A group of settings rows has a SectionHeader instead. */
export function Section({ title, description, onSeeAll, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {onSeeAll && (
          <Button label="See all" accessibilityLabel={`See all: ${title}`} variant="plain" onPress={onSeeAll} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm },
  texts: { flex: 1, paddingLeft: spacing.lg },
});
