import type { Video } from '@short-video/contract/videos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/theme';
import { useSetReaction } from '../videos/video-mutations';
import { AuthorButton } from './AuthorButton';
import { useVideoMenu } from './use-video-menu';

const ICON_PROPS = { size: 32, isOverVideo: true };

export function VideoActions({ video }: { video: Video }): ReactNode {
  const isOwnVideo = useMe().id === video.authorId;
  const setLiked = useSetReaction(video.id, 'like');
  const setSaved = useSetReaction(video.id, 'save');
  const showVideoMenu = useVideoMenu(video);
  const { isLiked, isSaved, counts } = video;
  return (
    <View style={styles.actions}>
      <AuthorButton author={video.author} />
      <IconButton
        {...ICON_PROPS}
        icon="heart"
        label="Like"
        caption={formatCount(counts.likes)}
        color={isLiked ? 'danger' : 'text'}
        isSelected={isLiked}
        onPress={() => setLiked(!isLiked)}
      />
      <IconButton
        {...ICON_PROPS}
        icon="bookmark"
        label="Save"
        caption={formatCount(counts.saves)}
        color={isSaved ? 'accent' : 'text'}
        isSelected={isSaved}
        onPress={() => setSaved(!isSaved)}
      />
      {isOwnVideo && <IconButton {...ICON_PROPS} icon="ellipsis-horizontal" label="More" onPress={showVideoMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { width: 56, alignItems: 'center', gap: spacing.md } });
