import { launchImageLibraryAsync } from 'expo-image-picker';
import { ALL_FORMATS, BlobSource, Input } from 'mediabunny';
import type { PickedMedia } from '../../src/dependencies/media-library';
import type { FakeFileSystem } from './fake-file-system';

/** Reads the container, because a browser without an HEVC decoder reports no size for most phone clips. */
async function readVideoProperties(file: Blob): Promise<Pick<PickedMedia, 'width' | 'height' | 'durationSec'>> {
  const input = new Input({ source: new BlobSource(file), formats: ALL_FORMATS });
  const track = (await input.canRead()) ? await input.getPrimaryVideoTrack() : null;
  if (!track) return { width: 0, height: 0, durationSec: 0 };
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec: await track.computeDuration(),
  };
}

export async function pickBrowserMedia(
  fileSystem: FakeFileSystem,
  types: PickedMedia['type'][],
): Promise<PickedMedia | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: types.map((type) => `${type}s` as const) });
  const asset = assets?.[0];
  if (!asset?.file) return null;

  const uri = fileSystem.addCacheFile(new Uint8Array(await asset.file.arrayBuffer()));
  if (asset.type === 'video') return { type: 'video', uri, ...(await readVideoProperties(asset.file)) };
  return { type: 'image', uri, width: asset.width, height: asset.height, durationSec: 0 };
}
