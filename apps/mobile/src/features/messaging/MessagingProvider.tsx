import type { PropsWithChildren, ReactNode } from 'react';

export function MessagingProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
