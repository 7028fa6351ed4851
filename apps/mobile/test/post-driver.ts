import { enterText, pressControl } from './app-driver';
import type { Phone } from './phone';

/** From a tab to the Post screen, with `bytes` as the clip. */
export async function importClip(phone: Phone, bytes: Uint8Array, caption: string) {
  phone.mediaLibrary.setNextPick(bytes);
  await pressControl('Create');
  await pressControl('Choose from gallery');
  await pressControl('Next');
  await enterText('Caption', caption);
}
