import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState icon="link-outline" title="This link doesn’t lead anywhere" message="Check it, or update the app." />
    </Screen>
  );
}
