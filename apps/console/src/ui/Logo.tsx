import { Group, Text, ThemeIcon } from '@mantine/core';
import { APP_NAME } from '@short-video/contract/app-links';
import { IconShieldFilled } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export function Logo(): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon size="lg">
        <IconShieldFilled size={20} />
      </ThemeIcon>
      <div>
        <Text fw={700} lh={1.2}>
          Console
        </Text>
        <Text size="xs" c="dimmed">
          {APP_NAME}
        </Text>
      </div>
    </Group>
  );
}
