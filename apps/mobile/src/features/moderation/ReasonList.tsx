import { type ReportReason, reportReasonSchema } from '@short-video/contract/moderation';
import { reasonLabels } from '@short-video/contract/moderation-labels';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';

export function ReasonList({ onSelect }: { onSelect: (reason: ReportReason) => void }): ReactNode {
  return reportReasonSchema.options.map((reason) => (
    <ListRow key={reason} label={reasonLabels[reason]} onPress={() => onSelect(reason)} />
  ));
}
