import { MAX_NOTE_LENGTH, noteSchema } from '@short-video/contract/moderation';
import { suspensionPeriods } from '@short-video/contract/moderation-labels';
import type { ReportCase } from '@short-video/contract/staff';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { FormSheet } from './FormSheet';
import { returnToQueue, useReportCaseQuery, useResolveCase } from './moderation-queries';
import { ReasonList } from './ReasonList';
import { SelectedReason } from './SelectedReason';

export type PenaltyAction = 'remove' | 'suspend';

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
      {action === 'suspend' && (
        <View style={styles.periods}>
          {suspensionPeriods.map((period) => (
            <Chip
              key={period.label}
              label={period.label}
              isSelected={period.durationDays === durationDays}
              onPress={() => setDurationDays(period.durationDays)}
            />
          ))}
        </View>
      )}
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

const styles = StyleSheet.create({ periods: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
