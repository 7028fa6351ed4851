import type { LiveStreamDetail } from '@short-video/contract/live';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../session/MeProvider';
import { getBattleSide } from '../battles/battle-state';
import { BattleStage } from '../battles/BattleStage';
import { useDisplayedBattle } from '../battles/use-displayed-battle';
import { type ParticipantMedia, ParticipantVideo } from '../rooms/ParticipantVideo';
import type { Room } from '../rooms/use-room';
import { VideoScrims } from '../rooms/VideoScrims';
import { type StageParticipant, StageTile } from './StageTile';

const HEADER_HEIGHT = 86;

interface LiveStageProps {
  stream: LiveStreamDetail;
  room: Room;
  /** Undefined for a viewer. */
  ownMedia: ParticipantMedia | undefined;
}

/** The host on the left, and the guests on the right in one column, or in two from the third guest on. */
function GuestGrid({ host, guests }: { host: StageParticipant; guests: StageParticipant[] }): ReactNode {
  const guestStyle = { flexGrow: 1, flexBasis: guests.length > 2 ? '50%' : '100%' } as const;
  return (
    <View style={styles.grid}>
      <StageTile participant={host} style={styles.hostTile} />
      <View style={styles.guests}>
        {guests.map((guest) => (
          <StageTile key={guest.user.id} participant={guest} style={guestStyle} />
        ))}
      </View>
    </View>
  );
}

/** The video of a stream: the host alone, the host with guests, or the two hosts of a battle. */
export function LiveStage({ stream, room, ownMedia }: LiveStageProps): ReactNode {
  const me = useMe();
  const insets = useSafeAreaInsets();
  const battle = useDisplayedBattle(stream.battle);
  const opponentId = battle && getBattleSide(battle, stream.id).opponentId;

  const participants: StageParticipant[] = [
    ...(ownMedia ? [{ user: me, media: ownMedia }] : []),
    ...room.remoteStreams.map((remote) => ({ user: remote.user, media: remote })),
  ];
  const host = participants.find(({ user }) => user.id === stream.hostId) ?? {
    user: stream.host,
    media: undefined,
    caption: room.state === 'connected' ? 'The host will be right back' : 'Connecting…',
  };
  const opponentMedia = participants.find(({ user }) => user.id === opponentId)?.media;
  const guests = participants.filter(({ user }) => user.id !== stream.hostId && user.id !== opponentId);

  if (!battle && guests.length === 0) {
    return (
      <>
        <ParticipantVideo {...host} avatarSize={96} />
        <VideoScrims />
      </>
    );
  }
  return (
    <View style={[styles.splitStage, { marginTop: insets.top + HEADER_HEIGHT }]}>
      {battle ? (
        <BattleStage battle={battle} streamId={stream.id} host={host} opponentMedia={opponentMedia} guests={guests} />
      ) : (
        <GuestGrid host={host} guests={guests} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  splitStage: { height: '45%' },
  grid: { flex: 1, flexDirection: 'row' },
  hostTile: { width: '50%' },
  guests: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
});
