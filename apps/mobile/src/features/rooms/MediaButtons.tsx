import type { ReactNode } from 'react';
import { RoundButton } from './RoundButton';
import type { LocalMedia } from './use-local-media';

export function MediaButtons({
  media,
  hasVideo = true,
  size,
}: {
  media: LocalMedia;
  hasVideo?: boolean;
  size?: number;
}): ReactNode {
  const { isMicrophoneOn, isCameraOn } = media;
  return (
    <>
      {hasVideo && (
        <>
          <RoundButton
            icon="camera-reverse"
            label="Flip camera"
            size={size}
            isDisabled={!isCameraOn}
            onPress={media.flipCamera}
          />
          <RoundButton
            icon={isCameraOn ? 'videocam' : 'videocam-off'}
            label="Camera off"
            size={size}
            isSelected={!isCameraOn}
            onPress={media.toggleCamera}
          />
        </>
      )}
      <RoundButton
        icon={isMicrophoneOn ? 'mic' : 'mic-off'}
        label="Mute"
        size={size}
        isSelected={!isMicrophoneOn}
        onPress={media.toggleMicrophone}
      />
    </>
  );
}
