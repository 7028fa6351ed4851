import type { Sharing } from '../../src/dependencies/sharing';

export interface FakeSharing extends Sharing {
  /** The URLs and file URIs that reached the share sheet. */
  sharedUris: string[];
  clipboardText: string;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedUris: [],
    clipboardText: '',
    shareUrl: (url) => {
      sharing.sharedUris.push(url);
      return Promise.resolve(true);
    },
    sharePngFile: (uri) => Promise.resolve(void sharing.sharedUris.push(uri)),
    copyText: (text) => {
      sharing.clipboardText = text;
      return Promise.resolve(true);
    },
  };
  return sharing;
}
