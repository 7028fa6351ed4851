import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { CAPTURE_FAILURES } from './capture-failures';
import { PromptCard } from './PromptCard';
import type { LocalMedia } from './use-local-media';

export function CaptureFailureNotice({ media }: { media: LocalMedia }): ReactNode {
  if (!media.failure) return null;
  return (
    <PromptCard
      {...CAPTURE_FAILURES[media.failure]}
      actions={[
        { label: 'Open settings', onPress: () => Linking.openSettings() },
        { label: 'Try again', onPress: media.retryCapture },
      ]}
    />
  );
}
