import type { Notice } from '@short-video/contract/moderation';
import { formatNoticeTitle } from '@short-video/contract/moderation-labels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Button } from '../../ui/Button';
import { formatAge } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { moderationQueryKeys } from './moderation-queries';
import { NoticeDetails } from './NoticeDetails';

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { appealToken, appeal, createdAt } = notice;
  const isPenalty = appealToken !== null;
  return (
    <View style={styles.row}>
      <Icon
        name={isPenalty ? 'alert-circle-outline' : 'shield-checkmark-outline'}
        color={isPenalty ? 'danger' : 'accent'}
      />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="label" style={styles.title}>
            {formatNoticeTitle(notice)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatAge(createdAt)}
          </Text>
        </View>
        <NoticeDetails notice={notice} />
        {isPenalty && !appeal && (
          <Button
            label="Appeal"
            variant="secondary"
            isCompact
            onPress={() => router.push({ pathname: '/sheets/appeal', params: { appealToken } })}
          />
        )}
      </View>
    </View>
  );
}

export function NoticesScreen(): ReactNode {
  const { api } = useDependencies();
  const noticesQuery = usePagedQuery({
    queryKey: moderationQueryKeys.notices,
    fetchPage: api.listNotices,
    staleTime: 0,
  });
  return (
    <Screen title="Account notices">
      <PagedList
        label="Notices"
        query={noticesQuery}
        getKey={(notice) => notice.id}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        estimatedItemSize={140}
        emptyState={{
          icon: 'shield-checkmark-outline',
          title: 'No notices',
          message: 'Decisions about your content and your reports will appear here.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  content: { flex: 1, gap: spacing.sm },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
