import {
  MAX_NOTE_LENGTH,
  noteSchema,
  type ReportReason,
  type ReportTarget,
  reportTargetSchema,
} from '@short-video/contract/moderation';
import { targetTypeLabels } from '@short-video/contract/moderation-labels';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../errors/error-messages';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormSheet } from '../../ui/FormSheet';
import { SectionHeader } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useCreateReport } from './moderation-queries';
import { ReasonList } from './ReasonList';
import { ReportConfirmation } from './ReportConfirmation';
import { SelectedReason } from './SelectedReason';

function ReportSteps({ target, authorId }: { target: ReportTarget; authorId: string }): ReactNode {
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const report = useCreateReport();
  useDiscardGuard(note.trim() !== '' && !report.isSuccess);
  const title = `Report ${targetTypeLabels[target.targetType].toLowerCase()}`;

  if (report.isSuccess) {
    return (
      <FormSheet title={title}>
        <ReportConfirmation targetType={target.targetType} authorId={authorId} />
      </FormSheet>
    );
  }
  if (!reason) {
    return (
      <FormSheet title={title} isEdgeToEdge>
        <SectionHeader title="What’s wrong? We won’t tell them your name." />
        <ReasonList onSelect={setReason} />
      </FormSheet>
    );
  }
  return (
    <FormSheet title={title}>
      <SelectedReason reason={reason} onClear={() => setReason(undefined)} />
      <TextField
        label="Note (optional)"
        placeholder="Anything that helps us understand"
        multiline
        value={note}
        onChangeText={setNote}
        maxGraphemeCount={MAX_NOTE_LENGTH}
      />
      <ErrorText message={report.error && getErrorMessage(report.error)} />
      <Button
        label="Submit report"
        isDisabled={!noteSchema.safeParse(note).success}
        isLoading={report.isPending}
        onPress={() => report.mutate({ id: randomUUID(), ...target, reason, note })}
      />
    </FormSheet>
  );
}

/** Route parameters: `targetType`, `targetId`, and the author's id as `userId`. */
export function ReportSheet(): ReactNode {
  const params = useLocalSearchParams<{ userId: string }>();
  const target = reportTargetSchema.safeParse(params).data;
  return target ? <ReportSteps target={target} authorId={params.userId} /> : <Redirect href="/" />;
}
