import type { User } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import { SessionCard } from './SessionCard';
import { SignOutButton } from './SignOutButton';

export function NoAccessPage({ me }: { me: User }): ReactNode {
  return (
    <SessionCard title="Staff only" message={`@${me.handle} isn’t a moderator. Ask an admin for access.`}>
      <SignOutButton />
    </SessionCard>
  );
}
