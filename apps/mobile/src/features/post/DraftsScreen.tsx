import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirm-action';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/ErrorText';
import { formatAge } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/Toast';
import { reopenDraft } from '../studio/open-editor';
import type { Draft } from './draft';
import { useDrafts, useDraftServices } from './DraftsProvider';
import { DraftThumbnail } from './DraftThumbnail';
import { PostProgress } from './PostProgress';
import { useQueueDraft } from './use-queue-draft';

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { store } = useDraftServices();
  const queueDraft = useQueueDraft();
  const deleteDraft = (): void =>
    confirmAction({
      title: 'Delete this draft?',
      message: 'Its clips and edits will be deleted too.',
      confirmLabel: 'Delete',
      onConfirm: () => void store.deleteDraft(draft.id).catch(showErrorToast),
    });

  return (
    <View style={styles.row}>
      <DraftThumbnail draft={draft} />
      <View style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {draft.mode === 'story' ? 'Story' : draft.caption.trim() || 'No caption'}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatAge(draft.updatedAt)}
        </Text>
        <ErrorText message={draft.failureMessage} />
        {draft.status === 'queued' ? (
          <PostProgress draft={draft} />
        ) : (
          <View style={styles.buttons}>
            {draft.status === 'failed' && <Button label="Retry" isCompact onPress={() => queueDraft.mutate(draft)} />}
            <Button label="Edit" isCompact variant="secondary" onPress={() => reopenDraft(draft.id)} />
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
  details: { flex: 1, gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
});
