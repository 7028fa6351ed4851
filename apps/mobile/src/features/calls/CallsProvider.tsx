import type { PropsWithChildren, ReactNode } from 'react';

export function CallsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
