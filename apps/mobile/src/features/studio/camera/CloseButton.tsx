import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import { goBack } from '../../../ui/go-back';
import { IconButton } from '../../../ui/IconButton';
import { showErrorToast } from '../../../ui/Toast';
import type { Draft } from '../../post/draft';
import { useDraftServices } from '../../post/DraftsProvider';

/** The draft is already stored, so Android's back button leaves without a question and loses nothing. */
export function CloseButton({ draft }: { draft: Draft }): ReactNode {
  const { store } = useDraftServices();

  function discardDraft(): void {
    goBack();
    store.deleteDraft(draft.id).catch(showErrorToast);
  }

  function closeCamera(): void {
    if (draft.segments.length === 0) return goBack();
    Alert.alert('Keep this as a draft?', 'You can finish it later from your profile.', [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Discard', style: 'destructive', onPress: discardDraft },
      { text: 'Save draft', onPress: goBack },
    ]);
  }

  return <IconButton icon="close" label="Close camera" size={30} isOverVideo onPress={closeCamera} />;
}
