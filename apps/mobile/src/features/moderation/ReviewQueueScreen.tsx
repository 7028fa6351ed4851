import { reasonLabels, targetTypeLabels } from '@short-video/contract/moderation-labels';
import type { ReportCase } from '@short-video/contract/staff';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { formatAge, formatQuantity } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { ItemRow } from '../../ui/ItemRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { moderationQueryKeys } from './moderation-queries';

function CaseRow({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { id, targetType, author, evidence, reasons, reportCount, isHidden, createdAt } = reportCase;
  const title = `${targetTypeLabels[targetType]} · @${author.handle}`;
  const summary = `${formatQuantity(reportCount, 'report')} · ${reasons.map((reason) => reasonLabels[reason]).join(', ')}`;
  return (
    <ItemRow
      picture={
        <View style={styles.thumbnail}>
          <Icon name="flag-outline" color="textMuted" />
          {evidence.imageUrl !== null && (
            <Image source={evidence.imageUrl} cachePolicy="memory" style={StyleSheet.absoluteFill} />
          )}
        </View>
      }
      title={title}
      subtitle={summary}
      accessibilityLabel={`${title}, ${summary}`}
      onPress={() => router.push(`/review-queue/${id}`)}
      accessory={
        <View style={styles.status}>
          <Text variant="caption" color="textMuted">
            {formatAge(createdAt)}
          </Text>
          {isHidden && (
            <Text variant="caption" color="danger">
              Hidden
            </Text>
          )}
        </View>
      }
    >
      {evidence.text !== '' && <Text numberOfLines={1}>{evidence.text}</Text>}
    </ItemRow>
  );
}

export function ReviewQueueScreen(): ReactNode {
  const { api } = useDependencies();
  const casesQuery = usePagedQuery({
    queryKey: moderationQueryKeys.queue,
    fetchPage: api.listReportCases,
    staleTime: 0,
  });
  return (
    <Screen title="Review Queue">
      <PagedList
        label="Open reports"
        query={casesQuery}
        getKey={(reportCase) => reportCase.id}
        renderItem={(reportCase) => <CaseRow reportCase={reportCase} />}
        estimatedItemSize={88}
        emptyState={{ icon: 'checkmark-done-outline', title: 'All clear', message: 'New reports will appear here.' }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 74,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  status: { alignItems: 'flex-end' },
});
