import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../../ui/theme';
import type { DraftRemix } from '../../post/draft';
import { formatRemixCredit, REMIX_OPTIONS } from './remix-options';

/** Replaces the Sound button in the camera and the editor, because a remix has no Sound. */
export function RemixLabel({ remix: { type, authorHandle } }: { remix: DraftRemix }): ReactNode {
  return (
    <View style={styles.pill}>
      <Icon name={REMIX_OPTIONS[type].icon} size={18} />
      <Text variant="label" isOverVideo numberOfLines={1} style={styles.text}>
        {formatRemixCredit(type, authorHandle)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  text: { flexShrink: 1 },
});
