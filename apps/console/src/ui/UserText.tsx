import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Keeps the line breaks and the writing direction of text that a user wrote. */
export function UserText({ text }: { text: string }): ReactNode {
  if (!text) return null;
  return (
    <Text size="sm" dir="auto" mah={240} style={{ whiteSpace: 'pre-wrap', overflowY: 'auto' }}>
      {text}
    </Text>
  );
}
