import { showToast } from '../../ui/Toast';

/** The change stays in memory, and the next successful write stores it. */
export function showSaveError(): void {
  showToast('Your draft couldn’t be saved. Free up some space on your phone.');
}
