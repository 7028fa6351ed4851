import { loadData, Skia, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { queryOptions } from '@tanstack/react-query';
import { FONTS } from './fonts';
import { STICKERS } from './stickers';

export interface OverlayAssets {
  fontProvider: SkTypefaceFontProvider;
  stickerImages: Map<string, SkImage>;
}

async function loadOverlayAssets(): Promise<OverlayAssets> {
  const assets: OverlayAssets = { fontProvider: Skia.TypefaceFontProvider.Make(), stickerImages: new Map() };
  await Promise.all([
    ...Object.entries(FONTS).map(async ([name, source]) => {
      const typeface = await loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
      if (!typeface) throw new Error(`cannot decode font name=${name}`);
      assets.fontProvider.registerFont(typeface, name);
    }),
    ...Object.entries(STICKERS).map(async ([name, source]) => {
      const image = await loadData(source, (data) => Skia.Image.MakeImageFromEncoded(data));
      if (!image) throw new Error(`cannot decode sticker name=${name}`);
      assets.stickerImages.set(name, image);
    }),
  ]);
  return assets;
}

export const overlayAssetsQuery = queryOptions({
  queryKey: ['overlay-assets'],
  queryFn: loadOverlayAssets,
  networkMode: 'always',
  staleTime: 'static',
  structuralSharing: false,
});
