import { Avatar, Group, Stack, Text, UnstyledButton } from '@mantine/core';
import { reasonLabels, targetTypeLabels } from '@short-video/contract/moderation-labels';
import type { ReportCase } from '@short-video/contract/staff';
import { IconQuoteFilled } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { RelativeTime } from '../../ui/RelativeTime';
import { CaseBadges } from './CaseBadges';

interface CaseListItemProps {
  reportCase: ReportCase;
  isSelected: boolean;
  onSelect: () => void;
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

export function CaseListItem({ reportCase, isSelected, onSelect }: CaseListItemProps): ReactNode {
  const { targetType, author, evidence, reasons, createdAt } = reportCase;
  return (
    <UnstyledButton
      ref={isSelected ? scrollIntoView : undefined}
      aria-current={isSelected}
      onClick={onSelect}
      display="block"
      w="100%"
      p="xs"
      bdrs="md"
      bg={isSelected ? 'dark.5' : undefined}
    >
      <Group gap="sm" wrap="nowrap">
        <Avatar src={evidence.imageUrl} size={60} radius="sm" color="muted" aria-hidden>
          <IconQuoteFilled />
        </Avatar>
        <Stack gap={2} flex={1} miw={0}>
          <Text size="sm" fw={600} truncate>
            {targetTypeLabels[targetType]} · @{author.handle}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {reasons.map((reason) => reasonLabels[reason]).join(', ')}
          </Text>
          <Group justify="space-between" gap={4}>
            <CaseBadges reportCase={reportCase} />
            <RelativeTime time={createdAt} />
          </Group>
        </Stack>
      </Group>
    </UnstyledButton>
  );
}
