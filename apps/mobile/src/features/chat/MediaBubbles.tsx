import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { formatDuration } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { type BubbleProps, PlaceholderBubble } from './Bubbles';

const LONG_SIDE = 220;
const MIN_SHORT_SIDE = 140;

interface ThumbnailProps extends BubbleProps, PropsWithChildren {
  label: string;
  imageUrl: string | null | undefined;
  targetPath: string;
}

function getThumbnailSize(aspectRatio: number): { width: number; height: number } {
  return aspectRatio > 1
    ? { width: LONG_SIDE, height: Math.max(MIN_SHORT_SIDE, LONG_SIDE / aspectRatio) }
    : { width: Math.max(MIN_SHORT_SIDE, LONG_SIDE * aspectRatio), height: LONG_SIDE };
}

function Thumbnail({ message, label, imageUrl, targetPath, onShowMenu, children }: ThumbnailProps): ReactNode {
  const { type, width, height, isProcessing } = message;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isProcessing}
      onPress={isProcessing ? onShowMenu : () => router.push(targetPath)}
      onLongPress={onShowMenu}
      style={[styles.thumbnail, getThumbnailSize(width && height ? width / height : 0)]}
    >
      <Image source={imageUrl} style={StyleSheet.absoluteFill} />
      {isProcessing && <ActivityIndicator color={colors.text} />}
      {!isProcessing && type !== 'image' && <Icon name="play" size={36} isOverVideo />}
      {children && (
        <LinearGradient colors={[colors.transparent, colors.scrimStrong]} style={styles.caption}>
          {children}
        </LinearGradient>
      )}
    </Touchable>
  );
}

export function AttachmentBubble(props: BubbleProps): ReactNode {
  const { id, type, senderId, recipientId, mediaUrl, coverUrl, durationSec, isProcessing } = props.message;
  const targetPath = `/chats/${props.isMine ? recipientId : senderId}/${id}`;
  if (type === 'image') return <Thumbnail {...props} label="Photo" imageUrl={mediaUrl} targetPath={targetPath} />;
  if (!mediaUrl && !isProcessing) {
    return <PlaceholderBubble {...props} icon="alert-circle-outline" text="This video couldn’t be processed" />;
  }
  return (
    <Thumbnail {...props} label="Video" imageUrl={coverUrl} targetPath={targetPath}>
      <Text variant="micro" isOverVideo>
        {formatDuration(durationSec ?? 0)}
      </Text>
    </Thumbnail>
  );
}

export function SharedVideoBubble(props: BubbleProps): ReactNode {
  const { video, isProcessing } = props.message;
  if (isProcessing) return <PlaceholderBubble {...props} icon="play-circle-outline" text="Shared a video" />;
  if (!video) return <PlaceholderBubble {...props} icon="eye-off-outline" text="Video unavailable" />;
  return (
    <Thumbnail
      {...props}
      label={`Video by ${video.author.name}`}
      imageUrl={video.coverUrl}
      targetPath={`/videos/${video.id}`}
    >
      <Avatar user={video.author} size={20} />
      <UserName user={video.author} variant="micro" isOverVideo />
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xl,
  },
});
