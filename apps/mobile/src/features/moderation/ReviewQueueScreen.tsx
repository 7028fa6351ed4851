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
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { moderationQueryKeys } from './moderation-queries';

function renderCase({
  id,
  targetType,
  author,
  evidence,
  reasons,
  reportCount,
  isHidden,
  createdAt,
}: ReportCase): ReactNode {
  const title = `${targetTypeLabels[targetType]} · @${author.handle}`;
  const summary = `${formatQuantity(reportCount, 'report')} · ${reasons.map((reason) => reasonLabels[reason]).join(', ')}`;
  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      onPress={() => router.push(`/review-queue/${id}`)}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <Icon name="flag-outline" color="textMuted" />
        {evidence.imageUrl !== null && (
          <Image source={evidence.imageUrl} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        {evidence.text !== '' && <Text numberOfLines={1}>{evidence.text}</Text>}
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {isHidden && (
            <Text variant="caption" color="danger">
              {'Hidden · '}
            </Text>
          )}
          {summary}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {formatAge(createdAt)}
      </Text>
    </Touchable>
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
        renderItem={renderCase}
        estimatedItemSize={88}
        emptyState={{ icon: 'checkmark-done-outline', title: 'All clear', message: 'New reports will appear here.' }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  thumbnail: {
    width: 56,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
