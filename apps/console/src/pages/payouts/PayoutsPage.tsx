import { SegmentedControl } from '@mantine/core';
import { formatAmount } from '@short-video/contract/currency';
import { payoutRoutes, type StaffPayout } from '@short-video/contract/payouts';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { toOptions } from '../../ui/format';
import { NoteActionButton } from '../../ui/NoteActionButton';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { RelativeTime } from '../../ui/RelativeTime';
import { usePagedQuery } from '../../ui/use-paged-query';
import { UserLink } from '../../ui/UserLink';
import { UserText } from '../../ui/UserText';

const STATUS_LABELS = { requested: 'Requested', paid: 'Paid', rejected: 'Rejected' };
const noteSchema = payoutRoutes.decidePayout.body.shape.note;

function renderActions({ id, status, user, amount, currency }: StaffPayout): ReactNode {
  if (status !== 'requested') return null;
  const summary = `${formatAmount(amount, currency)} to @${user.handle}`;
  return (
    <>
      <NoteActionButton
        label="Mark as paid"
        title={`Paid ${summary}?`}
        field={{ label: 'Payment reference', description: 'Optional. The payee sees it.', schema: noteSchema }}
        successMessage="Payout marked as paid"
        sendRequest={(note) => api.decidePayout(id, { status: 'paid', note })}
      />
      <NoteActionButton
        label="Reject"
        title={`Reject ${summary}?`}
        field={{
          label: 'Reason',
          description: 'Optional. The payee sees it, and gets the coins back.',
          schema: noteSchema,
        }}
        isDestructive
        successMessage="Payout rejected"
        sendRequest={(note) => api.decidePayout(id, { status: 'rejected', note })}
      />
    </>
  );
}

export function PayoutsPage(): ReactNode {
  const [status, setStatus] = useState<StaffPayout['status']>('requested');
  const payoutsQuery = usePagedQuery(['payouts', status], (cursor) => api.listStaffPayouts({ status, cursor }));
  return (
    <Page
      title="Payouts"
      description="Send the money yourself, then mark the request as paid."
      controls={<SegmentedControl data={toOptions(STATUS_LABELS)} value={status} onChange={setStatus} />}
    >
      <PagedTable<StaffPayout>
        query={payoutsQuery}
        emptyMessage="No payouts here."
        columns={{
          Creator: ({ user }) => <UserLink user={user} />,
          Amount: ({ amount, currency }) => formatAmount(amount, currency),
          Coins: ({ coins }) => coins.toLocaleString(),
          'Pay to': ({ payeeDetails }) => <UserText text={payeeDetails} />,
          Asked: ({ createdAt }) => <RelativeTime time={createdAt} />,
          ...(status !== 'requested' && { Note: ({ note }) => <UserText text={note} /> }),
        }}
        renderActions={renderActions}
      />
    </Page>
  );
}
