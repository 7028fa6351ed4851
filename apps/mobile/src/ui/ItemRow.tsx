import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

interface ItemRowProps extends PropsWithChildren {
  picture: ReactNode;
  title: ReactNode;
  subtitle: string;
  /** Defaults to 1 in a row with `onPress`. */
  subtitleLineCount?: number;
  /** A button or a value at the trailing edge. */
  accessory?: ReactNode;
  /** Read by a screen reader instead of the texts. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** A user, a Sound, a payment or any other item of a list. `children` are lines under the subtitle. */
export function ItemRow({
  picture,
  title,
  subtitle,
  subtitleLineCount,
  accessory,
  accessibilityLabel,
  onPress,
  children,
}: ItemRowProps): ReactNode {
  // A row without onPress is the only place that shows its texts, so they are not truncated.
  const numberOfLines = onPress ? 1 : undefined;
  const content = (
    <>
      {picture}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <Text variant="label" numberOfLines={numberOfLines}>
            {title}
          </Text>
        ) : (
          title
        )}
        <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount ?? numberOfLines}>
          {subtitle}
        </Text>
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.item}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.item}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

/** The picture of an ItemRow that has a symbol instead of an image. */
export function SymbolCircle({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.circle}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  circle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
