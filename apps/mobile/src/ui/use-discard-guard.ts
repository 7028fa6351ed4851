import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirmAction } from './confirm-action';
import { goBack } from './go-back';

/**
 * Asks before the back button or the back gesture leaves a screen with unsaved changes.
 * Returns a function that leaves without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeaving, ({ repeat }) =>
    confirmAction({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      onConfirm: () => {
        setIsLeaving(true);
        repeat();
      },
    }),
  );
  return () => {
    setIsLeaving(true);
    disablePrevention();
    goBack();
  };
}
