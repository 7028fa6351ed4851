import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import type { Draft } from '../../post/draft';
import { useQueueDraft } from '../../post/use-queue-draft';
import type { EditHistory } from './use-edit-history';

function NextButton({ draft }: { draft: Draft }): ReactNode {
  const queueDraft = useQueueDraft();
  if (draft.mode === 'post')
    return <Button label="Next" onPress={() => router.navigate(`/post/${draft.id}`)} style={styles.button} />;
  return (
    <Button
      label="Post to story"
      icon="arrow-up"
      isLoading={queueDraft.isPending}
      onPress={() => queueDraft.mutate(draft, { onSuccess: () => router.dismissTo('/') })}
      style={styles.button}
    />
  );
}

interface EditorFooterProps {
  draft: Draft;
  history: EditHistory;
  isPanelOpen: boolean;
  onClosePanel: () => void;
}

export function EditorFooter({ draft, history, isPanelOpen, onClosePanel }: EditorFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      <IconButton icon="arrow-undo" label="Undo" isDisabled={!history.canUndo} onPress={history.undoEdit} />
      <IconButton icon="arrow-redo" label="Redo" isDisabled={!history.canRedo} onPress={history.redoEdit} />
      {isPanelOpen ? (
        <Button label="Done" variant="secondary" onPress={onClosePanel} style={styles.button} />
      ) : (
        <NextButton draft={draft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  button: { minWidth: 130, marginLeft: 'auto' },
});
