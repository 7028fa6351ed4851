import { Badge, Card, Divider, Group, SimpleGrid } from '@mantine/core';
import { noteSchema } from '@short-video/contract/moderation';
import { reasonLabels, noticeTargetLabels } from '@short-video/contract/moderation-labels';
import type { Appeal, AppealDecision } from '@short-video/contract/staff';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { EvidenceView } from '../../ui/EvidenceView';
import { NoteActionButton } from '../../ui/NoteActionButton';
import { Section } from '../../ui/Page';
import { RelativeTime } from '../../ui/RelativeTime';
import { UserLink } from '../../ui/UserLink';
import { UserText } from '../../ui/UserText';

interface DecisionProps {
  appealId: string;
  status: AppealDecision['status'];
  label: string;
}

function DecisionButton({ appealId, status, label }: DecisionProps): ReactNode {
  return (
    <NoteActionButton
      label={label}
      title={`${label} this appeal`}
      field={{ label: 'Reply to the user', description: 'Optional.', schema: noteSchema }}
      successMessage={`Appeal ${status}`}
      isDestructive={status === 'rejected'}
      sendRequest={(response) => api.decideAppeal(appealId, { status, response })}
    />
  );
}

export function AppealCard({ appeal }: { appeal: Appeal }): ReactNode {
  const { id, user, notice, evidence } = appeal;
  const isRemoval = notice.type === 'content_removed';
  return (
    <Card component="article" p="lg">
      <Group justify="space-between">
        <UserLink user={user} />
        <Group gap="xs">
          <RelativeTime time={appeal.createdAt} />
          {appeal.status === 'pending' && (
            <>
              <DecisionButton appealId={id} status="approved" label="Approve" />
              <DecisionButton appealId={id} status="rejected" label="Reject" />
            </>
          )}
        </Group>
      </Group>
      <Divider my="md" />
      <SimpleGrid cols={{ base: 1, md: 3 }} spacing="lg">
        <Section
          title={
            isRemoval && notice.targetType ? `${noticeTargetLabels[notice.targetType]} removed` : 'Account suspended'
          }
        >
          <Badge color="danger">{reasonLabels[notice.reason]}</Badge>
          <UserText text={notice.note} />
        </Section>
        <Section title="Their appeal">
          <UserText text={appeal.text} />
          <UserText text={appeal.response && `Staff replied: ${appeal.response}`} />
        </Section>
        {evidence && (
          <Section title="The content">
            <EvidenceView evidence={evidence} mediaHeight={220} />
          </Section>
        )}
      </SimpleGrid>
    </Card>
  );
}
