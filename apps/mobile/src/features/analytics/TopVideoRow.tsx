import type { Analytics } from '@short-video/contract/analytics';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatQuantity } from '../../ui/format';
import { ItemRow } from '../../ui/ItemRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';

export function TopVideoRow({ video, views, averageCompletion }: Analytics['topVideos'][number]): ReactNode {
  return (
    <ItemRow
      picture={<Image source={video.coverUrl} style={styles.cover} />}
      title={video.caption || 'No caption'}
      subtitle={formatQuantity(views, 'view')}
      onPress={() => router.push(`/videos/${video.id}`)}
    >
      <Text variant="caption" color="textMuted">{`${Math.round(100 * averageCompletion)}% watched on average`}</Text>
      <ProgressBar label="Average completion" progress={averageCompletion} />
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  cover: { width: 56, height: 74, borderRadius: radii.sm, backgroundColor: colors.surface },
});
