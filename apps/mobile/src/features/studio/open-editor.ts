import { router } from 'expo-router';

export function openEditor(draftId: string): void {
  router.navigate(`/editor/${draftId}`);
}

/** Opens the editor above the camera, so that going back allows more recording. */
export function reopenDraft(draftId: string): void {
  router.push({ pathname: '/create', params: { draftId } });
  openEditor(draftId);
}
