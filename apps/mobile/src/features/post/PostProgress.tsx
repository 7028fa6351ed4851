import type { ReactNode } from 'react';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import type { Draft } from './draft';
import { usePostStatus } from './use-post-status';

export function PostProgress({ draft }: { draft: Draft }): ReactNode {
  const { text, progress } = usePostStatus(draft);
  return (
    <>
      <Text variant="caption">{text}</Text>
      <ProgressBar label="Upload progress" progress={progress} />
    </>
  );
}
