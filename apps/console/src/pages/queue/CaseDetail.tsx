import { Card, Divider, Group, SimpleGrid, Stack } from '@mantine/core';
import { targetTypeLabels } from '@short-video/contract/moderation-labels';
import type { ReportCase } from '@short-video/contract/staff';
import { type ReactNode, useRef } from 'react';
import { EvidenceView } from '../../ui/EvidenceView';
import { Section } from '../../ui/Page';
import { UserLink } from '../../ui/UserLink';
import { CaseActions } from './CaseActions';
import { CaseBadges } from './CaseBadges';
import { CaseHistory } from './CaseHistory';
import { CaseReports } from './CaseReports';
import { useShortcuts } from './use-shortcuts';

export function CaseDetail({ reportCase, onResolved }: { reportCase: ReportCase; onResolved?: () => void }): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  function togglePlayback(): void {
    if (videoRef.current?.paused) void videoRef.current.play();
    else videoRef.current?.pause();
  }
  useShortcuts({ P: togglePlayback });

  return (
    <Card component="article" flex={1} p="lg">
      <Group justify="space-between">
        <UserLink user={reportCase.author} />
        {reportCase.status === 'open' ? (
          <CaseActions reportCase={reportCase} onResolved={onResolved} />
        ) : (
          <CaseBadges reportCase={reportCase} />
        )}
      </Group>
      <Divider my="md" />
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
        <Section title={`${targetTypeLabels[reportCase.targetType]}, as reported`}>
          <EvidenceView evidence={reportCase.evidence} mediaHeight={480} videoRef={videoRef} />
        </Section>
        <Stack gap="xl">
          <CaseReports caseId={reportCase.id} />
          <CaseHistory userId={reportCase.author.id} currentCase={reportCase} />
        </Stack>
      </SimpleGrid>
    </Card>
  );
}
