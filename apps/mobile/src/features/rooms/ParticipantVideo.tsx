import type { RtcStream } from '@short-video/client/rooms/webrtc';
import type { MediaState } from '@short-video/contract/rooms';
import type { UserSummary } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { PhotoBackdrop } from './PhotoBackdrop';

/** A RemoteStream or the LocalMedia. */
export interface ParticipantMedia extends MediaState {
  stream: RtcStream | null;
  isMirrored?: boolean;
}

interface ParticipantVideoProps {
  user: Pick<UserSummary, 'name' | 'photoUrl'>;
  media: ParticipantMedia | undefined;
  avatarSize: number;
  /** Shown under the avatar. */
  caption?: string;
  isOverlay?: boolean;
}

/** Fills its parent with the participant's video, or with their avatar while there is none. */
export function ParticipantVideo({ user, media, avatarSize, caption, isOverlay }: ParticipantVideoProps): ReactNode {
  const { VideoView } = useDependencies().rooms;
  if (media?.stream && media.isCameraOn) {
    return (
      <View accessible role="img" aria-label={`Video of ${user.name}`} style={StyleSheet.absoluteFill}>
        <VideoView stream={media.stream} isMirrored={media.isMirrored} isOverlay={isOverlay} />
      </View>
    );
  }
  return (
    <View style={styles.placeholder}>
      <PhotoBackdrop user={user} />
      <Avatar user={user} size={avatarSize} />
      {caption !== undefined && (
        <Text variant="caption" isCentered isOverVideo>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
