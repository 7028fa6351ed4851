import { captionSchema } from '@short-video/contract/videos';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { showErrorToast, showToast } from '../../ui/Toast';
import { CoverPicker } from './CoverPicker';
import type { Draft } from './draft';
import { useDraftServices } from './DraftsProvider';
import { PostSettingsFields } from './PostSettingsFields';

export function PostScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const { fileSystem } = useDependencies();
  const { store } = useDraftServices();
  // A batched update would reach the controlled input after the next keystroke.
  const { drafts, isLoaded } = useSnapshot(store.state, { sync: true });
  const draft = drafts[draftId];
  const segment = draft?.segments[0];
  if (!draft || !segment)
    return <Screen title="Post">{isLoaded && <EmptyState icon="albums-outline" title="This draft is gone" />}</Screen>;

  const updateDraft = (changes: Partial<Draft>): void => void store.updateDraft(draftId, changes).catch(showErrorToast);

  function keepDraft(): void {
    showToast('Saved to Drafts');
    router.dismissTo('/');
  }

  function postDraft(): void {
    updateDraft({ status: 'queued', failureMessage: null });
    router.dismissTo('/');
  }

  const footer = (
    <View style={styles.buttons}>
      <Button label="Save draft" variant="secondary" onPress={keepDraft} style={styles.button} />
      <Button
        label="Post"
        icon="arrow-up"
        isDisabled={!captionSchema.safeParse(draft.caption).success}
        onPress={postDraft}
        style={styles.button}
      />
    </View>
  );
  return (
    <FormScreen title="Post" isEdgeToEdge footer={footer}>
      <CoverPicker
        uri={fileSystem.getUri(segment.path)}
        durationSec={segment.durationSec}
        coverTimeSec={draft.editState.coverTimeSec ?? 0}
        onChange={(coverTimeSec) => updateDraft({ editState: { ...draft.editState, coverTimeSec } })}
      />
      <PostSettingsFields settings={draft} onChange={updateDraft} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
