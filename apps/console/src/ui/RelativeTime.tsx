import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatDateTime, formatElapsedTime } from './format';

export function RelativeTime({ time }: { time: string }): ReactNode {
  return (
    <Text
      component="time"
      dateTime={time}
      title={formatDateTime(time)}
      size="xs"
      c="dimmed"
      style={{ whiteSpace: 'nowrap' }}
    >
      {formatElapsedTime(time)} ago
    </Text>
  );
}
