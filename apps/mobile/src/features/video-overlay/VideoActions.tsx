import type { Video } from '@short-video/contract/videos';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { colors, radii, spacing } from '../../ui/theme';
import { useSetReaction } from '../videos/video-mutations';
import { videoQueryKeys } from '../videos/video-queries';
import { AuthorButton } from './AuthorButton';
import { useVideoMenu } from './use-video-menu';

export function VideoActions({ video, isCompact }: { video: Video; isCompact: boolean }): ReactNode {
  const queryClient = useQueryClient();
  const setLiked = useSetReaction(video.id, 'like');
  const setSaved = useSetReaction(video.id, 'save');
  const showVideoMenu = useVideoMenu(video);
  const { isLiked, isSaved, counts, soundId } = video;
  const iconProps = { size: isCompact ? 26 : 32, isOverVideo: true };

  function openSheet(pathname: '/sheets/comments' | '/sheets/share'): void {
    // The sheet shows this copy at once, and refetches it.
    queryClient.setQueryData(videoQueryKeys.byId(video.id), video, { updatedAt: 0 });
    router.push({ pathname, params: { videoId: video.id } });
  }

  return (
    <View style={[styles.actions, !isCompact && styles.spacedActions]}>
      <AuthorButton author={video.author} />
      <IconButton
        {...iconProps}
        icon="heart"
        label="Like"
        caption={formatCount(counts.likes)}
        color={isLiked ? 'danger' : 'text'}
        isSelected={isLiked}
        onPress={() => setLiked(!isLiked)}
      />
      <IconButton
        {...iconProps}
        icon="chatbubble-ellipses"
        label="Comments"
        caption={formatCount(counts.comments)}
        onPress={() => openSheet('/sheets/comments')}
      />
      <IconButton
        {...iconProps}
        icon="bookmark"
        label="Save"
        caption={formatCount(counts.saves)}
        color={isSaved ? 'accent' : 'text'}
        isSelected={isSaved}
        onPress={() => setSaved(!isSaved)}
      />
      <IconButton
        {...iconProps}
        icon="arrow-redo"
        label="Share"
        caption={formatCount(counts.shares)}
        onPress={() => openSheet('/sheets/share')}
      />
      <View>
        <IconButton isOverVideo icon="ellipsis-horizontal" label="More" onPress={showVideoMenu} />
        {soundId !== null && (
          <IconButton
            icon="musical-notes"
            label="Sound"
            size={16}
            onPress={() => router.push(`/sounds/${soundId}`)}
            style={styles.soundButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { width: 56, alignItems: 'center', gap: 2 },
  spacedActions: { gap: spacing.md },
  soundButton: {
    borderWidth: 8,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
});
