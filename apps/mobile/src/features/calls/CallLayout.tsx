import type { UserSummary } from '@short-video/contract/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { UserName } from '../../ui/UserName';
import { type ParticipantMedia, ParticipantVideo } from '../rooms/ParticipantVideo';
import { VideoScrims } from '../rooms/VideoScrims';

interface CallLayoutProps extends PropsWithChildren {
  peer: UserSummary;
  peerMedia?: ParticipantMedia;
  status: ReactNode;
}

/** The peer fills the screen, with their name and the status above and `children` below. */
export function CallLayout({ peer, peerMedia, status, children }: CallLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ParticipantVideo user={peer} media={peerMedia} avatarSize={128} />
      <VideoScrims />
      <View style={styles.heading}>
        <UserName user={peer} variant="title" isOverVideo />
        <Text isCentered isOverVideo style={styles.status}>
          {status}
        </Text>
        {peerMedia?.isMicrophoneOn === false && (
          <View style={styles.mutedBadge}>
            <Icon name="mic-off" size={14} />
            <Text variant="caption" isOverVideo>
              Muted
            </Text>
          </View>
        )}
      </View>
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
  heading: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  status: { fontVariant: ['tabular-nums'] },
  mutedBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
});
