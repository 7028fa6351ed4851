import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';

export function Section({ title, onSeeAll, children }: PropsWithChildren<{ title: string; onSeeAll?: () => void }>): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {onSeeAll && <Button label="See all" accessibilityLabel={`See all: ${title}`} variant="plain" onPress={onSeeAll} />}
      </View>
      {children}
    </View>
  );
}

export function Carousel({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.carousel}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.md },
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  title: { flex: 1 },
  carousel: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
