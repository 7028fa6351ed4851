import { loadData, Skia, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { queryOptions } from '@tanstack/react-query';
import { FONTS } from './fonts';
import { STICKERS } from './stickers';

/** Functions keep the native objects out of reach of `cache-updates.ts`, which visits all cached data. */
export interface OverlayAssets {
  getFontProvider: () => SkTypefaceFontProvider;
  getStickerImage: (name: string) => SkImage | undefined;
}

async function loadOverlayAssets(): Promise<OverlayAssets> {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  const stickerImages = new Map<string, SkImage>();
  await Promise.all([
    ...Object.entries(FONTS).map(async ([name, source]) => {
      const typeface = await loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
      if (!typeface) throw new Error(`cannot decode font name=${name}`);
      fontProvider.registerFont(typeface, name);
    }),
    ...Object.entries(STICKERS).map(async ([name, source]) => {
      const image = await loadData(source, (data) => Skia.Image.MakeImageFromEncoded(data));
      if (!image) throw new Error(`cannot decode sticker name=${name}`);
      stickerImages.set(name, image);
    }),
  ]);
  return { getFontProvider: () => fontProvider, getStickerImage: (name) => stickerImages.get(name) };
}

export const overlayAssetsQuery = queryOptions({
  queryKey: ['overlay-assets'],
  queryFn: loadOverlayAssets,
  networkMode: 'always',
  staleTime: 'static',
  structuralSharing: false,
});
