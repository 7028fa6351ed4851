import { LegendList } from '@legendapp/list/react-native';
import { getTimelineDurationSec } from '@short-video/contract/edit-spec';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirm-action';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/ErrorText';
import { formatAge, formatDuration } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/Toast';
import type { Draft } from './draft';
import { useDrafts, useDraftServices } from './DraftsProvider';
import { PostProgress } from './PostProgress';

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { store } = useDraftServices();
  const retryPost = (): Promise<void> =>
    store.updateDraft(draft.id, { status: 'queued', failureMessage: null }).catch(showErrorToast);
  const deleteDraft = (): void =>
    confirmAction({
      title: 'Delete this draft?',
      message: 'Its clips and edits will be deleted too.',
      confirmLabel: 'Delete',
      onConfirm: () => void store.deleteDraft(draft.id).catch(showErrorToast),
    });

  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <Icon name="film-outline" color="textMuted" />
        <Text variant="micro">{formatDuration(getTimelineDurationSec(draft.segments))}</Text>
      </View>
      <View style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {draft.caption.trim() || 'No caption'}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatAge(draft.updatedAt)}
        </Text>
        <ErrorText message={draft.failureMessage} />
        {draft.status === 'queued' ? (
          <PostProgress draft={draft} />
        ) : (
          <View style={styles.buttons}>
            {draft.status === 'failed' && <Button label="Retry" onPress={retryPost} />}
            <Button label="Edit" variant="secondary" onPress={() => router.push(`/post/${draft.id}`)} />
          </View>
        )}
      </View>
      <IconButton icon="trash-outline" label="Delete draft" size={20} color="textMuted" onPress={deleteDraft} />
    </View>
  );
}

export function DraftsScreen(): ReactNode {
  const drafts = useDrafts();
  return (
    <Screen title="Drafts">
      {drafts.length > 0 ? (
        <LegendList
          data={drafts}
          keyExtractor={(draft) => draft.id}
          renderItem={({ item }) => <DraftRow draft={item} />}
          recycleItems={false}
          style={styles.list}
        />
      ) : (
        <EmptyState icon="albums-outline" title="No drafts" message="Videos you haven’t posted yet are kept here." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  thumbnail: {
    width: 72,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  details: { flex: 1, gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
});
