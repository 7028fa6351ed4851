import { Anchor, Group, Stack, Text } from '@mantine/core';
import { reasonLabels } from '@short-video/contract/moderation-labels';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api';
import { EvidenceView } from '../../ui/EvidenceView';
import { Section } from '../../ui/Page';
import { PagedView } from '../../ui/PagedView';
import { RelativeTime } from '../../ui/RelativeTime';
import { usePagedQuery } from '../../ui/use-paged-query';
import { UserText } from '../../ui/UserText';

export function CaseReports({ caseId }: { caseId: string }): ReactNode {
  const reportsQuery = usePagedQuery(['case-reports', caseId], (cursor) => api.listCaseReports(caseId, { cursor }));
  return (
    <Section title="Reports">
      <PagedView query={reportsQuery} emptyMessage="The reporters have deleted their accounts.">
        {(reports) =>
          reports.map(({ id, reporter, reason, note, evidence, createdAt }) => (
            <Stack key={id} gap={2}>
              <Group justify="space-between">
                <Text size="sm" fw={600}>
                  {reasonLabels[reason]}
                </Text>
                <RelativeTime time={createdAt} />
              </Group>
              <Anchor component={Link} to={`/users/${reporter.id}`} size="xs">
                @{reporter.handle}
              </Anchor>
              <UserText text={note} />
              {evidence && (
                <>
                  <Text size="xs" c="dimmed">
                    It had changed by the time of this report:
                  </Text>
                  <EvidenceView evidence={evidence} mediaHeight={160} />
                </>
              )}
            </Stack>
          ))
        }
      </PagedView>
    </Section>
  );
}
