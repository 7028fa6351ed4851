import type { Battle } from '@short-video/contract/battles';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../hooks/use-now-ms';
import { formatDuration } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { useLiveStreamQuery } from '../live/live-queries';
import { type StageParticipant, StageTile } from '../live/StageTile';
import type { ParticipantMedia } from '../rooms/ParticipantVideo';
import { getBattleSide } from './battle-state';
import { ScoreBar } from './ScoreBar';

interface BattleStageProps {
  battle: Battle;
  streamId: string;
  host: StageParticipant;
  opponentMedia: ParticipantMedia | undefined;
  guests: StageParticipant[];
}

/** Counts down from its own mount, so the clock of the phone does not matter. */
function Countdown({ remainingMs }: { remainingMs: number }): ReactNode {
  const nowMs = useNowMs();
  const [endsAtMs] = useState(nowMs + remainingMs);
  return formatDuration((endsAtMs - nowMs) / 1000);
}

function WinnerBadge({ name }: { name: string }): ReactNode {
  return (
    <View accessible aria-label={`${name} wins`} style={styles.winner}>
      <Icon name="trophy" size={22} color="background" />
      <Text variant="title" color="background" maxFontSizeMultiplier={1}>
        Winner
      </Text>
    </View>
  );
}

/** The split screen. The host of `streamId` is always on the left. */
export function BattleStage({ battle, streamId, host, opponentMedia, guests }: BattleStageProps): ReactNode {
  const { score, opponentScore, opponentId, opponentStreamId } = getBattleSide(battle, streamId);
  // A viewer who may not see the opponent gets neither their name nor their media.
  const opponent = useLiveStreamQuery(opponentStreamId).data?.host ?? {
    id: opponentId,
    name: 'Opponent',
    photoUrl: null,
  };
  const hasEnded = battle.status === 'ended';
  const result = battle.winner === 'tie' ? 'It’s a tie' : 'Battle over';

  return (
    <>
      <ScoreBar score={score} opponentScore={opponentScore} />
      <View style={styles.hosts}>
        <StageTile participant={host} style={styles.hostTile}>
          {hasEnded && score > opponentScore && <WinnerBadge name={host.user.name} />}
        </StageTile>
        <StageTile participant={{ user: opponent, media: opponentMedia }} style={styles.hostTile}>
          {hasEnded && opponentScore > score && <WinnerBadge name={opponent.name} />}
        </StageTile>
        <View style={styles.timer}>
          <Icon name="flash" size={14} color="accent" />
          <Text role="timer" variant="label" isOverVideo style={styles.time}>
            {hasEnded ? result : <Countdown key={battle.remainingMs} remainingMs={battle.remainingMs} />}
          </Text>
        </View>
      </View>
      <View style={styles.guests}>
        {guests.map((guest) => (
          <StageTile key={guest.user.id} participant={guest} style={styles.guestTile} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hosts: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  hostTile: { width: '50%' },
  guests: { flexDirection: 'row' },
  guestTile: { width: '25%', aspectRatio: 1 },
  timer: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
    backgroundColor: colors.scrimStrong,
  },
  time: { fontVariant: ['tabular-nums'] },
  winner: {
    position: 'absolute',
    bottom: spacing.xxl,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
