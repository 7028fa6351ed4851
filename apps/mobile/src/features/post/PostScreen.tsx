import { captionSchema } from '@short-video/contract/videos';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { spacing } from '../../ui/theme';
import { showToast } from '../../ui/Toast';
import { CoverPicker } from './CoverPicker';
import { useDraft, useDraftServices } from './DraftsProvider';
import { MissingDraft } from './MissingDraft';
import { PostSettingsFields } from './PostSettingsFields';
import { showSaveError } from './show-save-error';
import { useQueueDraft } from './use-queue-draft';

export function PostScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const { store } = useDraftServices();
  const queueDraft = useQueueDraft();
  const draft = useDraft(draftId);
  if (!draft?.segments.length) return <MissingDraft />;

  function keepDraft(): void {
    showToast('Saved to Drafts');
    router.dismissTo('/');
  }

  const footer = (
    <View style={styles.buttons}>
      <Button label="Save draft" variant="secondary" onPress={keepDraft} style={styles.button} />
      <Button
        label="Post"
        icon="arrow-up"
        isDisabled={!captionSchema.safeParse(draft.caption).success}
        isLoading={queueDraft.isPending}
        onPress={() => queueDraft.mutate(draft, { onSuccess: () => router.dismissTo('/') })}
        style={styles.button}
      />
    </View>
  );
  return (
    <FormScreen title="Post" isEdgeToEdge footer={footer}>
      <CoverPicker
        draft={draft}
        onChange={(coverTimeSec) => void store.updateEditState(draftId, { coverTimeSec }).catch(showSaveError)}
      />
      <PostSettingsFields
        settings={draft}
        isRemix={draft.remix !== undefined}
        onChange={(changes) => void store.updateDraft(draftId, changes).catch(showSaveError)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
