import type { UserSummary } from '@short-video/contract/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { type ParticipantMedia, ParticipantVideo } from '../rooms/ParticipantVideo';

export interface StageParticipant {
  user: Pick<UserSummary, 'id' | 'name' | 'photoUrl'>;
  media: ParticipantMedia | undefined;
  caption?: string;
}

/** One participant in a grid, with their name. */
export function StageTile({
  participant,
  style,
  children,
}: PropsWithChildren<{ participant: StageParticipant; style: StyleProp<ViewStyle> }>): ReactNode {
  return (
    <View style={[styles.tile, style]}>
      <ParticipantVideo {...participant} avatarSize={44} />
      <View style={styles.label}>
        {participant.media?.isMicrophoneOn === false && <Icon name="mic-off" size={12} color="danger" />}
        <Text variant="micro" numberOfLines={1} isOverVideo style={styles.name}>
          {participant.user.name}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    padding: spacing.xs,
    overflow: 'hidden',
    borderWidth: 0.5,
    borderColor: colors.background,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  name: { flexShrink: 1 },
});
