import { SegmentedControl } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { decisionLabels, type DecisionStatus } from '../../ui/decision-labels';
import { toOptions } from '../../ui/format';
import { Page } from '../../ui/Page';
import { PagedView } from '../../ui/PagedView';
import { usePagedQuery } from '../../ui/use-paged-query';
import { AppealCard } from './AppealCard';

export function AppealsPage(): ReactNode {
  const [status, setStatus] = useState<DecisionStatus>('pending');
  const appealsQuery = usePagedQuery(['appeals', status], (cursor) => api.listAppeals({ status, cursor }));
  return (
    <Page
      title="Appeals"
      description="Approving an appeal restores the content or the account."
      controls={<SegmentedControl data={toOptions(decisionLabels)} value={status} onChange={setStatus} />}
    >
      <PagedView query={appealsQuery} emptyMessage="No appeals here.">
        {(appeals) => appeals.map((appeal) => <AppealCard key={appeal.id} appeal={appeal} />)}
      </PagedView>
    </Page>
  );
}
