import { SegmentedControl } from '@mantine/core';
import type { BadgeRequest } from '@short-video/contract/badges';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { ActionButton } from '../../ui/ActionButton';
import { decisionLabels, type DecisionStatus } from '../../ui/decision-labels';
import { toOptions } from '../../ui/format';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { RelativeTime } from '../../ui/RelativeTime';
import { usePagedQuery } from '../../ui/use-paged-query';
import { UserLink } from '../../ui/UserLink';
import { UserText } from '../../ui/UserText';
import { RevokeBadgeButton } from './RevokeBadgeButton';

function renderActions({ id, status, user }: BadgeRequest): ReactNode {
  if (status !== 'pending') return <RevokeBadgeButton user={user} />;
  return (
    <>
      <ActionButton
        label="Approve"
        successMessage="Badge approved"
        sendRequest={() => api.decideBadgeRequest(id, 'approved')}
      />
      <ActionButton
        label="Reject"
        isDestructive
        successMessage="Request rejected"
        sendRequest={() => api.decideBadgeRequest(id, 'rejected')}
      />
    </>
  );
}

export function BadgesPage(): ReactNode {
  const [status, setStatus] = useState<DecisionStatus>('pending');
  const requestsQuery = usePagedQuery(['badge-requests', status], (cursor) =>
    api.listBadgeRequests({ status, cursor }),
  );
  return (
    <Page
      title="Badges"
      description="Requests for the verified badge."
      controls={<SegmentedControl data={toOptions(decisionLabels)} value={status} onChange={setStatus} />}
    >
      <PagedTable
        query={requestsQuery}
        emptyMessage="No requests here."
        columns={{
          Account: ({ user }) => <UserLink user={user} />,
          Reason: ({ reason }) => <UserText text={reason} />,
          Requested: ({ createdAt }) => <RelativeTime time={createdAt} />,
        }}
        renderActions={renderActions}
      />
    </Page>
  );
}
