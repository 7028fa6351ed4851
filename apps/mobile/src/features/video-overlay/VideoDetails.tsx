import type { Video } from '@short-video/contract/videos';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatAge } from '../../ui/format';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { LinkedText } from '../mentions/LinkedText';
import { VideoFooter } from './VideoFooter';

export function VideoDetails({ video, maxCaptionHeight }: { video: Video; maxCaptionHeight: number }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.details}>
      <Touchable
        role="link"
        aria-label={video.author.name}
        onPress={() => router.push(`/users/${video.authorId}`)}
        style={[styles.author, isExpanded && styles.expandedAuthor]}
      >
        <UserName user={video.author} variant="heading" isOverVideo />
        <Text variant="caption" isOverVideo>
          {formatAge(video.createdAt)}
        </Text>
      </Touchable>
      {video.caption !== '' && (
        <ScrollView
          nestedScrollEnabled
          scrollEnabled={isExpanded}
          style={[{ maxHeight: maxCaptionHeight }, isExpanded && styles.expandedCaption]}
        >
          <LinkedText
            text={video.caption}
            isOverVideo
            aria-expanded={isExpanded}
            numberOfLines={isExpanded ? undefined : 2}
            onPress={() => setIsExpanded(!isExpanded)}
            style={isExpanded && styles.expandedText}
          />
        </ScrollView>
      )}
      <VideoFooter video={video} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, pointerEvents: 'box-none' },
  author: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  expandedAuthor: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.scrimStrong,
  },
  expandedCaption: {
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
    backgroundColor: colors.scrimStrong,
  },
  expandedText: { padding: spacing.md, paddingTop: 0 },
});
