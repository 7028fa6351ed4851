import type { ReportTargetType } from '@short-video/contract/moderation';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { goBack } from '../../ui/go-back';
import { useBlockUser } from '../blocks/use-block-user';

export function ReportConfirmation({
  targetType,
  authorId,
}: {
  targetType: ReportTargetType;
  authorId: string;
}): ReactNode {
  const { api } = useDependencies();
  const blockUser = useBlockUser();
  // The profile of a user who is already blocked is not found, and then no block is offered.
  const { data: author } = useQuery({
    queryKey: ['reported-author', authorId],
    queryFn: () => api.getProfile(authorId),
    gcTime: 0,
  });
  const outcomeMessage = 'We’ll let you know what our moderators decide.';
  return (
    <>
      <EmptyState
        icon="shield-checkmark-outline"
        title="Thanks for reporting"
        message={targetType === 'user' ? outcomeMessage : `You won’t see it again. ${outcomeMessage}`}
      />
      {author && (
        <Button
          label={`Block @${author.handle}`}
          variant="danger"

          onPress={() => blockUser(author, goBack)}
        />
      )}
      <Button label="Done" onPress={goBack} />
    </>
  );
}
