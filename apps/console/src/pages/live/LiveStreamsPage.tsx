import { liveRoutes } from '@short-video/contract/live';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { NoteActionButton } from '../../ui/NoteActionButton';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { RelativeTime } from '../../ui/RelativeTime';
import { usePagedQuery } from '../../ui/use-paged-query';
import { UserLink } from '../../ui/UserLink';
import { UserText } from '../../ui/UserText';

const reasonSchema = liveRoutes.endLiveStreamAsStaff.body.shape.reason;

export function LiveStreamsPage(): ReactNode {
  const streamsQuery = usePagedQuery(['live-streams'], (cursor) => api.listStaffLiveStreams({ cursor }));
  return (
    <Page title="Live streams" description="Everyone who is live right now. Use the phone app to watch.">
      <PagedTable
        query={streamsQuery}
        emptyMessage="No one is live."
        columns={{
          Host: ({ host }) => <UserLink user={host} />,
          Title: ({ title }) => <UserText text={title} />,
          Watching: ({ viewerCount }) => viewerCount.toLocaleString(),
          Started: ({ startedAt }) => <RelativeTime time={startedAt} />,
        }}
        renderActions={({ id, host }) => (
          <NoteActionButton
            label="End stream"
            title={`End the stream of @${host.handle}`}
            field={{ label: 'Reason', description: 'The host sees it.', schema: reasonSchema }}
            isDestructive
            successMessage="Stream ended"
            sendRequest={(reason) => api.endLiveStreamAsStaff(id, { reason })}
          />
        )}
      />
    </Page>
  );
}
