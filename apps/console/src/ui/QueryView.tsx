import { Button, Center, Loader, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { getErrorMessage } from './error-messages';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the data of a query, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) {
    return (
      <Center p="xl">
        <Loader role="progressbar" aria-label="Loading" />
      </Center>
    );
  }
  return (
    <Stack align="center" p="xl">
      <Text role="alert">{getErrorMessage(query.error)}</Text>
      <Button variant="default" onClick={() => query.refetch()}>
        Try again
      </Button>
    </Stack>
  );
}
