import { Anchor, Group, Stack, Text } from '@mantine/core';
import { reasonLabels, targetTypeLabels } from '@short-video/contract/moderation-labels';
import type { ReportCase } from '@short-video/contract/staff';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api';
import { Section } from '../../ui/Page';
import { PagedView } from '../../ui/PagedView';
import { RelativeTime } from '../../ui/RelativeTime';
import { usePagedQuery } from '../../ui/use-paged-query';
import { CaseBadges } from './CaseBadges';

/** Every case on the user and their content, except `currentCase`. */
export function CaseHistory({ userId, currentCase }: { userId: string; currentCase?: ReportCase }): ReactNode {
  const casesQuery = usePagedQuery(['user-report-cases', userId, currentCase?.id], async (cursor) => {
    const page = await api.listUserReportCases(userId, { cursor });
    return { ...page, items: page.items.filter(({ id }) => id !== currentCase?.id) };
  });
  return (
    <Section title="Report history">
      <PagedView query={casesQuery} emptyMessage="No other reports on this account.">
        {(cases) =>
          cases.map((reportCase) => (
            <Stack key={reportCase.id} gap={2}>
              <Group justify="space-between" wrap="nowrap">
                <Anchor component={Link} to={`/queue/${reportCase.id}`} size="sm" truncate>
                  {targetTypeLabels[reportCase.targetType]}
                  {reportCase.targetId === currentCase?.targetId && ' (this one)'} ·{' '}
                  {reportCase.reasons.map((reason) => reasonLabels[reason]).join(', ')}
                </Anchor>
                <RelativeTime time={reportCase.createdAt} />
              </Group>
              <Text size="xs" c="dimmed" lineClamp={1}>
                {reportCase.evidence.text}
              </Text>
              <CaseBadges reportCase={reportCase} />
            </Stack>
          ))
        }
      </PagedView>
    </Section>
  );
}
