import { getTimelineDurationSec, SPEED_FACTORS } from '@short-video/contract/edit-spec';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import { useNowMs } from '../../../hooks/use-now-ms';
import { formatDuration } from '../../../ui/format';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { Draft } from '../../post/draft';
import { getMaxDurationSec, MAX_DURATIONS_SEC } from '../timeline';
import { OptionRow } from './OptionRow';
import type { Recorder } from './recorder';

const CLOCK_INTERVAL_MS = 250;
const LIMITS = [
  { label: '15s', limitSec: 15 },
  { label: '60s', limitSec: 60 },
  { label: '3m', limitSec: 180 },
];

/** The source of a stitch shortens the longest limit. */
function listLimits(draft: Draft): typeof LIMITS {
  return LIMITS.filter(({ limitSec }) => limitSec <= MAX_DURATIONS_SEC[draft.mode]).map(({ label, limitSec }) => ({
    label,
    limitSec: Math.min(limitSec, getMaxDurationSec(draft)),
  }));
}

function RecordingClock({ startSec, speedFactor }: { startSec: number; speedFactor: number }): ReactNode {
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const [startedAtMs] = useState(nowMs);
  return (
    <Text variant="heading" isCentered isOverVideo style={styles.clock}>
      {formatDuration(startSec + (nowMs - startedAtMs) / 1000 / speedFactor)}
    </Text>
  );
}

interface CaptureOptionsProps {
  recorder: Recorder;
  draft: Draft;
  isSpeedRowOpen: boolean;
}

/** The row above the record button: the length limits, the speeds, or the time of the recording in progress. */
export function CaptureOptions({ recorder, draft, isSpeedRowOpen }: CaptureOptionsProps): ReactNode {
  const state = useSnapshot(recorder.state);
  if (state.phase === 'recording')
    return <RecordingClock startSec={getTimelineDurationSec(draft.segments)} speedFactor={state.speedFactor} />;
  if (state.phase !== 'idle') return null;

  if (isSpeedRowOpen) {
    const speedOptions = SPEED_FACTORS.map((speedFactor) => ({
      label: `${speedFactor}x`,
      isSelected: speedFactor === state.speedFactor,
      onSelect: () => recorder.updateSettings({ speedFactor }),
    }));
    return <OptionRow label="Speed" options={speedOptions} />;
  }

  // The source sets the length of a duet.
  if (draft.remix?.type === 'duet') {
    return (
      <Text variant="caption" isCentered isOverVideo style={styles.hint}>
        Use headphones to avoid an echo
      </Text>
    );
  }

  const isPhoto = state.mediaType === 'image';
  const photoOption = { label: 'Photo', isSelected: isPhoto, onSelect: () => recorder.setMediaType('image') };
  const limitOptions = listLimits(draft).map(({ label, limitSec }) => ({
    label,
    isSelected: !isPhoto && limitSec === state.limitSec,
    onSelect: () => {
      recorder.setMediaType('video');
      recorder.updateSettings({ limitSec });
    },
  }));
  return <OptionRow label="Length" options={draft.mode === 'story' ? [photoOption, ...limitOptions] : limitOptions} />;
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.sm },
  clock: { paddingBottom: spacing.sm, fontVariant: ['tabular-nums'] },
});
