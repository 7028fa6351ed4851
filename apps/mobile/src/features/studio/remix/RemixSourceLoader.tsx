import type { PropsWithChildren, ReactNode } from 'react';
import { QueryStatusScreen } from '../../../ui/QueryStatusScreen';
import type { DraftRemix } from '../../post/draft';
import { REMIX_OPTIONS } from './remix-options';
import { useRemixSource } from './use-remix-source';

/** Renders `children` when the source of `remix` is downloaded, and at once for an ordinary draft. */
export function RemixSourceLoader({
  remix,
  children,
}: PropsWithChildren<{ remix: DraftRemix | undefined }>): ReactNode {
  const sourceQuery = useRemixSource(remix?.sourceVideoId);
  if (!remix || sourceQuery.data) return children;
  return <QueryStatusScreen title={REMIX_OPTIONS[remix.type].label} query={sourceQuery} />;
}
