import type { EmptyStateProps } from './EmptyState';

export function getCameraFailureProps(onRetry: () => void): EmptyStateProps {
  return {
    icon: 'videocam-off-outline',
    title: 'The camera didn’t start',
    message: 'Another app may be using it.',
    action: { label: 'Try again', onPress: onRetry },
  };
}
