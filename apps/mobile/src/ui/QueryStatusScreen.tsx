import type { ComponentProps, ReactNode } from 'react';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

/** Takes the place of a screen that cannot render without the data of `query`. */
export function QueryStatusScreen({
  title,
  query,
}: {
  title: string;
  query: ComponentProps<typeof QueryView>['query'];
}): ReactNode {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
