import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { ToolButton } from '../StudioControls';
import type { Recorder } from './recorder';

const TIMER_DURATIONS_SEC = [3, 10];

interface CameraToolsProps {
  recorder: Recorder;
  isSpeedRowOpen: boolean;
  onToggleSpeedRow: () => void;
}

export function CameraTools({ recorder, isSpeedRowOpen, onToggleSpeedRow }: CameraToolsProps): ReactNode {
  const { phase, facing, mediaType, speedFactor, timerSec, isTorchOn } = useSnapshot(recorder.state);
  const nextTimerSec = TIMER_DURATIONS_SEC.find((durationSec) => durationSec > timerSec) ?? 0;
  const flipButton = <ToolButton icon="camera-reverse" label="Flip" onPress={() => recorder.flipCamera()} />;
  if (phase !== 'idle') return phase === 'recording' && flipButton;

  return (
    <>
      {flipButton}
      {mediaType === 'video' && (
        <ToolButton
          icon="speedometer"
          label="Speed"
          caption={speedFactor === 1 ? undefined : `${speedFactor}x`}
          isSelected={isSpeedRowOpen || speedFactor !== 1}
          onPress={onToggleSpeedRow}
        />
      )}
      <ToolButton
        icon="timer"
        label="Timer"
        caption={timerSec === 0 ? undefined : `${timerSec}s`}
        isSelected={timerSec > 0}
        onPress={() => recorder.updateSettings({ timerSec: nextTimerSec })}
      />
      {facing === 'back' && (
        <ToolButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          label="Torch"
          isSelected={isTorchOn}
          onPress={() => recorder.updateSettings({ isTorchOn: !isTorchOn })}
        />
      )}
    </>
  );
}
