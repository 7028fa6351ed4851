import { Card, Center, Stack, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { Logo } from '../ui/Logo';

export function SessionCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Center component="main" mih="100dvh" p="md">
      <Card w={400} p="xl">
        <Stack>
          <Logo />
          <Title mt="md">{title}</Title>
          <Text c="dimmed">{message}</Text>
          {children}
        </Stack>
      </Card>
    </Center>
  );
}
