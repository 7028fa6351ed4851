import { Box, Card, Flex, Group, Kbd, SegmentedControl, Select, Stack, Text } from '@mantine/core';
import { reasonLabels, targetTypeLabels } from '@short-video/contract/moderation-labels';
import type { CaseFilter } from '@short-video/contract/staff';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { toOptions } from '../../ui/format';
import { Page } from '../../ui/Page';
import { PagedView } from '../../ui/PagedView';
import { usePagedQuery } from '../../ui/use-paged-query';
import { caseStatusLabels } from './CaseBadges';
import { CaseDetail } from './CaseDetail';
import { CaseListItem } from './CaseListItem';
import { useShortcuts } from './use-shortcuts';

function QueueFilters({ filter, onChange }: { filter: CaseFilter; onChange: (filter: CaseFilter) => void }): ReactNode {
  return (
    <>
      <Select
        aria-label="Type"
        placeholder="All types"
        clearable
        w={150}
        data={toOptions(targetTypeLabels)}
        value={filter.targetType ?? null}
        onChange={(targetType) => onChange({ ...filter, targetType: targetType ?? undefined })}
      />
      <Select
        aria-label="Reported for"
        placeholder="All reasons"
        clearable
        data={toOptions(reasonLabels)}
        value={filter.reason ?? null}
        onChange={(reason) => onChange({ ...filter, reason: reason ?? undefined })}
      />
      <SegmentedControl
        data={toOptions(caseStatusLabels)}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </>
  );
}

export function QueuePage(): ReactNode {
  const [filter, setFilter] = useState<CaseFilter>({ status: 'open' });
  const [selectedId, setSelectedId] = useState<string>();
  const casesQuery = usePagedQuery(['report-cases', filter], (cursor) => api.listReportCases({ ...filter, cursor }));
  const cases = casesQuery.data ?? [];
  const selectedIndex = Math.max(
    0,
    cases.findIndex(({ id }) => id === selectedId),
  );
  const selectedCase = cases[selectedIndex];

  function moveSelection(offset: number): void {
    const nextCase = cases[selectedIndex + offset];
    if (nextCase) setSelectedId(nextCase.id);
  }
  useShortcuts({ J: () => moveSelection(1), K: () => moveSelection(-1) });

  return (
    <Page
      title="Queue"
      description="Reports, grouped by what was reported."
      controls={<QueueFilters filter={filter} onChange={setFilter} />}
    >
      <Flex gap="md" direction={{ base: 'column', md: 'row' }} align={{ md: 'flex-start' }}>
        <Stack gap="xs" w={{ base: '100%', md: selectedCase ? 340 : '100%' }}>
          <Card p="xs">
            <Box mah={{ base: 280, md: 'calc(100dvh - 180px)' }} style={{ overflowY: 'auto' }}>
              <PagedView query={casesQuery} emptyMessage="Nothing to review here.">
                {(items) =>
                  items.map((item) => (
                    <CaseListItem
                      key={item.id}
                      reportCase={item}
                      isSelected={item === selectedCase}
                      onSelect={() => setSelectedId(item.id)}
                    />
                  ))
                }
              </PagedView>
            </Box>
          </Card>
          {selectedCase && (
            <Group justify="center" visibleFrom="md">
              <Text size="xs" c="dimmed">
                <Kbd size="xs">J</Kbd> Next
              </Text>
              <Text size="xs" c="dimmed">
                <Kbd size="xs">K</Kbd> Previous
              </Text>
              <Text size="xs" c="dimmed">
                <Kbd size="xs">P</Kbd> Play or pause
              </Text>
            </Group>
          )}
        </Stack>
        {selectedCase && (
          <CaseDetail key={selectedCase.id} reportCase={selectedCase} onResolved={() => moveSelection(1)} />
        )}
      </Flex>
    </Page>
  );
}
