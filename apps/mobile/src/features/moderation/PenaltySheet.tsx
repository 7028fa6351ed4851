import { MAX_NOTE_LENGTH, noteSchema } from '@short-video/contract/moderation';
import { suspensionPeriods } from '@short-video/contract/moderation-labels';
import type { ReportCase } from '@short-video/contract/staff';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { FormSheet } from '../../ui/FormSheet';
import { TextField } from '../../ui/TextField';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { returnToQueue, useReportCaseQuery, useResolveCase } from './moderation-queries';
import { ReasonList } from './ReasonList';
import { SelectedReason } from './SelectedReason';

export type PenaltyAction = 'remove' | 'suspend';

const PERIOD_OPTIONS = suspensionPeriods.map(({ label, durationDays }) => ({ label, value: durationDays }));

function PenaltySteps({ reportCase, action }: { reportCase: ReportCase; action: PenaltyAction }): ReactNode {
  const [reason, setReason] = useState(reportCase.reasons[0]);
  const [durationDays, setDurationDays] = useState<number | null>(1);
  const [note, setNote] = useState('');
  const closeSheet = useDiscardGuard(note.trim() !== '');
  const resolution = useResolveCase(reportCase.id, () => {
    closeSheet();
    returnToQueue();
  });
  const title = action === 'remove' ? 'Remove content' : `Suspend @${reportCase.author.handle}`;
  const suspensionLabel = reportCase.targetType === 'user' ? 'Suspend account' : 'Suspend and remove content';

  if (!reason) {
    return (
      <FormSheet title={title} isEdgeToEdge>
        <ReasonList onSelect={setReason} />
      </FormSheet>
    );
  }
  return (
    <FormSheet title={title}>
      <SelectedReason reason={reason} onClear={() => setReason(undefined)} />
      {action === 'suspend' && <ChipGroup options={PERIOD_OPTIONS} value={durationDays} onChange={setDurationDays} />}
      <TextField
        label="Note to the user (optional)"
        multiline
        value={note}
        onChangeText={setNote}
        maxGraphemeCount={MAX_NOTE_LENGTH}
      />
      <Button
        label={action === 'remove' ? 'Remove content' : suspensionLabel}
        variant="danger"
        isDisabled={!noteSchema.safeParse(note).success}
        isLoading={resolution.isPending}
        onPress={() => resolution.mutate({ action, reason, note, durationDays })}
      />
    </FormSheet>
  );
}

/** Opens above ReviewCaseScreen, which has loaded the case. */
export function PenaltySheet(): ReactNode {
  const { caseId, action } = useLocalSearchParams<{ caseId: string; action: PenaltyAction }>();
  const reportCase = useReportCaseQuery(caseId).data;
  return reportCase ? <PenaltySteps reportCase={reportCase} action={action} /> : <Redirect href="/review-queue" />;
}
