import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Button } from '../../ui/Button';
import { formatQuantity } from '../../ui/format';
import { goBack } from '../../ui/go-back';
import { PagedList } from '../../ui/PagedList';
import { Sheet } from '../../ui/Sheet';
import { UserRow } from '../../ui/UserRow';

/** The hosts whom the host of `streamId` can invite. */
export function BattleSheet(): ReactNode {
  const { streamId } = useLocalSearchParams<{ streamId: string }>();
  const { api } = useDependencies();
  const query = usePagedQuery({
    queryKey: ['battle-opponents', streamId],
    fetchPage: async (pageQuery) => {
      const page = await api.listLiveStreams(pageQuery);
      return { ...page, items: page.items.filter(({ id, audience }) => id !== streamId && audience === 'everyone') };
    },
    staleTime: 0,
  });
  const invite = useMutation({
    mutationFn: (opponentStreamId: string) => api.inviteToBattle({ id: randomUUID(), opponentStreamId }),
  });
  const inviteHost = (opponentStreamId: string): void => invite.mutate(opponentStreamId, { onSuccess: goBack });

  return (
    <Sheet title="Battle another host" isTall>
      <PagedList
        label="Hosts who are live"
        query={query}
        getKey={(stream) => stream.id}
        renderItem={({ id, host, viewerCount }) => (
          <UserRow
            user={host}
            subtitle={formatQuantity(viewerCount, 'viewer')}
            onPress={() => inviteHost(id)}
            accessory={
              <Button
                label="Invite"
                accessibilityLabel={`Invite ${host.name}`}
                variant="secondary"
                isCompact
                isDisabled={invite.isPending}
                onPress={() => inviteHost(id)}
              />
            }
          />
        )}
        emptyState={{
          icon: 'flash-outline',
          title: 'No one to battle right now',
          message: 'Other hosts show up here while they’re LIVE for everyone.',
        }}
      />
    </Sheet>
  );
}
