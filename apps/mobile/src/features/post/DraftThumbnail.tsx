import { getPictureSize } from '@short-video/contract/edit-spec';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../ui/format';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { DraftFrame } from '../studio/preview/DraftFrame';
import { FilteredView } from '../studio/preview/FilteredView';
import { Thumbnail } from '../studio/preview/Thumbnail';
import { getTrim } from '../studio/timeline';
import type { Draft } from './draft';

const THUMBNAIL_SIZE = { width: 63, height: 112 };

export function DraftThumbnail({ draft }: { draft: Draft }): ReactNode {
  const { filter, coverTimeSec = 0 } = draft.editState;
  const { startSec, endSec } = getTrim(draft);
  return (
    <View>
      <DraftFrame draft={draft} bounds={THUMBNAIL_SIZE}>
        {(size) => (
          <FilteredView filter={filter} style={[styles.picture, getPictureSize(size, draft.remix?.type)]}>
            <Thumbnail segments={draft.segments} timeSec={startSec + coverTimeSec} />
          </FilteredView>
        )}
      </DraftFrame>
      <Text variant="micro" isOverVideo style={styles.duration}>
        {formatDuration(endSec - startSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'flex-end' },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
});
