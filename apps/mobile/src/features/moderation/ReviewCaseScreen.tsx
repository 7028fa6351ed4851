import { reasonLabels, targetTypeLabels } from '@short-video/contract/moderation-labels';
import type { CaseReport, ReportCase } from '@short-video/contract/staff';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Button } from '../../ui/Button';
import { formatAge, formatQuantity } from '../../ui/format';
import { SectionHeader } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { UserRow } from '../../ui/UserRow';
import { EvidencePreview } from './EvidencePreview';
import { returnToQueue, useReportCaseQuery, useResolveCase } from './moderation-queries';
import type { PenaltyAction } from './PenaltySheet';

function ReportRow({ report: { reporter, reason, note, evidence, createdAt } }: { report: CaseReport }): ReactNode {
  return (
    <>
      <View style={styles.report}>
        <Text variant="label">{reasonLabels[reason]}</Text>
        {note !== '' && <Text>{note}</Text>}
        <Text variant="caption" color="textMuted">
          {`@${reporter.handle} · ${formatAge(createdAt)}${evidence ? ' · saw this version:' : ''}`}
        </Text>
      </View>
      {evidence && <EvidencePreview evidence={evidence} />}
    </>
  );
}

function CaseReview({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { id: caseId, author, evidence, reportCount, isHidden, targetType } = reportCase;
  const { api } = useDependencies();
  const reportsQuery = usePagedQuery({
    queryKey: ['case-reports', caseId],
    fetchPage: (query) => api.listCaseReports(caseId, query),
  });
  const dismissal = useResolveCase(caseId, returnToQueue);
  const openPenaltySheet = (action: PenaltyAction): void =>
    router.push({ pathname: '/sheets/penalty', params: { caseId, action } });
  return (
    <>
      <PagedList
        label="Reports"
        query={reportsQuery}
        getKey={(report) => report.id}
        renderItem={(report) => <ReportRow report={report} />}
        emptyState={{ icon: 'person-remove-outline', title: 'The reporters have deleted their accounts' }}
        header={
          <View>
            <UserRow user={author} />
            <EvidencePreview evidence={evidence} />
            <SectionHeader
              title={`${formatQuantity(reportCount, 'report')}${isHidden ? ' · hidden until you decide' : ''}`}
            />
          </View>
        }
      />
      <ScreenFooter>
        <View style={styles.actions}>
          <Button
            label="Dismiss"
            variant="secondary"
            isLoading={dismissal.isPending}
            onPress={() => dismissal.mutate({ action: 'dismiss' })}
            style={styles.action}
          />
          {targetType !== 'user' && (
            <Button label="Remove" variant="danger" onPress={() => openPenaltySheet('remove')} style={styles.action} />
          )}
          <Button label="Suspend" variant="danger" onPress={() => openPenaltySheet('suspend')} style={styles.action} />
        </View>
      </ScreenFooter>
    </>
  );
}

export function ReviewCaseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const caseQuery = useReportCaseQuery(id);
  return (
    <Screen title={caseQuery.data ? `Reported ${targetTypeLabels[caseQuery.data.targetType].toLowerCase()}` : 'Report'}>
      <QueryView query={caseQuery}>{(reportCase) => <CaseReview reportCase={reportCase} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
