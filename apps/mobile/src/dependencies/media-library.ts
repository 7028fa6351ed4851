import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

export interface PickedMedia {
  type: 'video' | 'image';
  /** In the cache directory. */
  uri: string;
  width: number;
  height: number;
  /** 0 for an image. */
  durationSec: number;
}

export interface MediaLibrary {
  /** Opens the system picker, which needs no permission. Returns null when the user cancels. */
  pickMedia: (types: PickedMedia['type'][]) => Promise<PickedMedia | null>;
  /** Returns false when the user refuses the permission. */
  saveToGallery: (uri: string) => Promise<boolean>;
}

export const deviceMediaLibrary: MediaLibrary = {
  pickMedia: async (types) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: types.map((type) => `${type}s` as const),
      // The server cannot decode HEIC. iOS converts it in the compatible mode, and Android at a quality below 1.
      preferredAssetRepresentationMode: types.includes('image')
        ? RepresentationMode.Compatible
        : RepresentationMode.Current,
      quality: 0.9,
      shouldDownloadFromNetwork: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const { uri, width, height, duration: durationMs } = asset;
    return {
      type: asset.type === 'video' ? 'video' : 'image',
      uri,
      width,
      height,
      durationSec: (durationMs ?? 0) / 1000,
    };
  },
  saveToGallery: async (uri) => {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (granted) await Asset.create(uri);
    return granted;
  },
};
