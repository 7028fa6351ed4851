import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';

interface SectionProps {
  title: string;
  onSeeAll?: () => void;
}

export function SectionTitle({ title, onSeeAll }: SectionProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onSeeAll && (
        <Button label="See all" accessibilityLabel={`See all: ${title}`} variant="plain" onPress={onSeeAll} />
      )}
    </View>
  );
}

export function Section({ children, ...titleProps }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <View>
      <SectionTitle {...titleProps} />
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
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  carousel: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
