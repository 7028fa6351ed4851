import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useDraftServices } from './DraftsProvider';

/** The screen of a draft that is still loading, or no longer exists. */
export function MissingDraft(): ReactNode {
  const { isLoaded } = useSnapshot(useDraftServices().store.state);
  return <Screen>{isLoaded && <EmptyState icon="albums-outline" title="This draft is gone" />}</Screen>;
}
