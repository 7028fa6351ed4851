import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDrafts } from './DraftsProvider';
import { PostProgress } from './PostProgress';

/** Shows a post in progress, or a failed one, over the feed. */
export function UploadIndicator(): ReactNode {
  const drafts = useDrafts();
  const queuedDraft = drafts.findLast(({ status }) => status === 'queued');
  if (drafts.every(({ status }) => status === 'editing')) return null;
  return (
    <Touchable aria-label="Open drafts" onPress={() => router.push('/drafts')} style={styles.indicator}>
      {queuedDraft ? (
        <PostProgress draft={queuedDraft} />
      ) : (
        <Text variant="caption" color="danger">
          Not posted. Tap to retry
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignSelf: 'flex-start',
    minWidth: 140,
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.scrimStrong,
  },
});
