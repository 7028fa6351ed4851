import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { MenuAction } from '../../ui/ActionMenu';
import { showToast } from '../../ui/Toast';
import { usePublicUrl } from './use-public-url';

/** The actions that share and copy the public URL of `path`. `onShared` runs after either of them. */
export function useLinkActions(path: string, onShared?: () => void): MenuAction[] {
  const { sharing } = useDependencies();
  const url = usePublicUrl() + path;
  const share = useMutation({
    mutationFn: async () => {
      if (await sharing.shareUrl(url)) onShared?.();
    },
  });
  const copy = useMutation({
    mutationFn: () => sharing.copyText(url),
    onSuccess: () => {
      showToast('Link copied');
      onShared?.();
    },
  });
  return [
    { label: 'Share link', icon: 'share-outline', onPress: share.mutate },
    { label: 'Copy link', icon: 'link-outline', onPress: copy.mutate },
  ];
}
