import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { PropsWithChildren, ReactNode } from 'react';

interface PageProps extends PropsWithChildren {
  title: string;
  description: string;
  /** Filters and the main action. */
  controls?: ReactNode;
}

export function Page({ title, description, controls, children }: PageProps): ReactNode {
  useDocumentTitle(`${title} · Console`);
  return (
    <Stack gap="lg" maw={1400} mx="auto">
      <Group justify="space-between" align="flex-end">
        <div>
          <Title>{title}</Title>
          <Text c="dimmed" size="sm">
            {description}
          </Text>
        </div>
        <Group gap="xs">{controls}</Group>
      </Group>
      {children}
    </Stack>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Stack component="section" aria-label={title} gap="sm">
      <Title order={2}>{title}</Title>
      {children}
    </Stack>
  );
}
