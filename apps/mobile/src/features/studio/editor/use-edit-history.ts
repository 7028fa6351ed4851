import { useState } from 'react';
import type { Draft } from '../../post/draft';
import { useDraftServices } from '../../post/DraftsProvider';
import { showSaveError } from '../../post/show-save-error';
import type { EditState } from '../edit-state';

/** Consecutive changes with one `mergeKey`, such as the values of a moving slider, are undone together. */
export type ApplyEdit = (changes: Partial<EditState>, mergeKey?: string) => void;

interface Stacks {
  undoStack: EditState[];
  redoStack: EditState[];
  lastMergeKey?: string;
}

export interface EditHistory {
  applyEdit: ApplyEdit;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** Saves each edit to the draft. The history itself lasts while the editor is open. */
export function useEditHistory({ id, editState }: Draft): EditHistory {
  const { store } = useDraftServices();
  const [{ undoStack, redoStack, lastMergeKey }, setStacks] = useState<Stacks>({ undoStack: [], redoStack: [] });

  function saveState(newState: EditState | undefined, stacks: Stacks): void {
    if (!newState) return;
    setStacks(stacks);
    store.replaceEditState(id, newState).catch(showSaveError);
  }

  return {
    applyEdit: (changes, mergeKey) => {
      const isMerged = mergeKey !== undefined && mergeKey === lastMergeKey;
      const stacks = {
        undoStack: isMerged ? undoStack : [...undoStack, editState],
        redoStack: [],
        lastMergeKey: mergeKey,
      };
      saveState({ ...editState, ...changes }, stacks);
    },
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    undoEdit: () =>
      saveState(undoStack.at(-1), { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, editState] }),
    redoEdit: () =>
      saveState(redoStack.at(-1), { undoStack: [...undoStack, editState], redoStack: redoStack.slice(0, -1) }),
  };
}
