import { Badge, Button, NativeSelect, NumberInput } from '@mantine/core';
import { creatorFundRoutes } from '@short-video/contract/creator-fund';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { ModalForm, openFormModal } from '../../ui/ModalForm';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { usePagedQuery } from '../../ui/use-paged-query';
import { useSchemaForm } from '../../ui/use-schema-form';

const SELECTABLE_MONTH_COUNT = 12;

function formatMonth(month: string): string {
  return dayjs(month).format('MMMM YYYY');
}

function PoolForm({ currentMonth }: { currentMonth: string }): ReactNode {
  const form = useSchemaForm(creatorFundRoutes.setFundPool.body.shape, { month: currentMonth, poolCoins: 0 });
  const months = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_item, index) =>
    dayjs(currentMonth).add(index, 'month').format('YYYY-MM'),
  );
  return (
    <ModalForm
      form={form}
      submitLabel="Save"
      successMessage="Pool saved"
      sendRequest={({ month, poolCoins }) => api.setFundPool(month, poolCoins)}
    >
      <NativeSelect
        label="Month"
        data={months.map((value) => ({ value, label: formatMonth(value) }))}
        {...form.getInputProps('month')}
      />
      <NumberInput
        label="Coins"
        description="Replaces any pool already set for that month."
        allowDecimal={false}
        allowNegative={false}
        allowLeadingZeros={false}
        thousandSeparator
        data-autofocus
        {...form.getInputProps('poolCoins')}
      />
    </ModalForm>
  );
}

function openPoolForm(): void {
  openFormModal('Set a pool', <PoolForm currentMonth={new Date().toISOString().slice(0, 7)} />);
}

export function CreatorFundPage(): ReactNode {
  const poolsQuery = usePagedQuery(['fund-pools'], (cursor) => api.listFundPools({ cursor }));
  return (
    <Page
      title="Creator fund"
      description="When a month ends, its pool is divided among enrolled creators by views."
      controls={<Button onClick={openPoolForm}>Set a pool</Button>}
    >
      <PagedTable
        query={poolsQuery}
        emptyMessage="No pool has been set."
        columns={{
          Month: ({ month }) => formatMonth(month),
          'Pool in coins': ({ poolCoins }) => poolCoins.toLocaleString(),
          Status: ({ distributedAt }) =>
            distributedAt ? <Badge color="success">Distributed</Badge> : <Badge>Scheduled</Badge>,
          'Coins paid': ({ distributedAt, distributedCoins }) => distributedAt && distributedCoins.toLocaleString(),
          Creators: ({ distributedAt, recipientCount }) => distributedAt && recipientCount.toLocaleString(),
        }}
      />
    </Page>
  );
}
