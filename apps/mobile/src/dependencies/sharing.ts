import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export interface Sharing {
  /** Opens the system share sheet. Returns false when the user dismisses it, which only iOS reports. */
  shareUrl: (url: string) => Promise<boolean>;
  sharePngFile: (uri: string) => Promise<void>;
  /** Returns whether the text reached the clipboard. */
  copyText: (text: string) => Promise<boolean>;
}

export const deviceSharing: Sharing = {
  shareUrl: async (url) => {
    // Android ignores `url`, and iOS shows no link preview for `message`.
    const { action } = await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    return action === Share.sharedAction;
  },
  sharePngFile: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
  copyText: setStringAsync,
};
