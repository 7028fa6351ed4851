import type { Concept, Creator, HashtagDetails } from '@short-video/contract/discovery';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { formatQuantity } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { openHashtag } from './SearchRows';

export function HashtagCard({ hashtag }: { hashtag: HashtagDetails }): ReactNode {
  return (
    <Touchable aria-label={`#${hashtag.name}`} onPress={() => openHashtag(hashtag.name)} style={styles.hashtag}>
      <Image source={hashtag.coverUrl} transition={120} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[colors.transparent, colors.scrimStrong]} style={styles.hashtagTexts}>
        <Text variant="label" isOverVideo numberOfLines={1}>
          #{hashtag.name}
        </Text>
        <Text variant="caption" isOverVideo>
          {formatQuantity(hashtag.videoCount, 'video')}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

export function CreatorCard({ creator }: { creator: Creator }): ReactNode {
  return (
    <Touchable
      aria-label={`Profile of ${creator.name}`}
      onPress={() => router.push(`/users/${creator.id}`)}
      style={styles.creator}
    >
      <Avatar user={creator} size={72} />
      <UserName user={creator} variant="caption" />
      <Text variant="micro" color="textMuted" numberOfLines={1}>
        {formatQuantity(creator.followerCount, 'follower')}
      </Text>
    </Touchable>
  );
}

export function ConceptCard({ concept }: { concept: Concept }): ReactNode {
  const { title, prompt, hashtag, sound } = concept;
  const studioParams = { hashtag, ...(sound && { soundId: sound.id }) };
  return (
    <View style={styles.concept}>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="textMuted" style={styles.prompt}>
        {prompt}
      </Text>
      <View style={styles.row}>
        <Touchable aria-label={`Videos for ${title}`} onPress={() => openHashtag(hashtag)} style={styles.conceptTopics}>
          <Text variant="label" color="accent" numberOfLines={1}>
            #{hashtag}
          </Text>
          {sound && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              <Icon name="musical-notes" size={12} color="textMuted" /> {sound.title}
            </Text>
          )}
        </Touchable>
        <Button
          label="Try it"
          accessibilityLabel={`Try ${title}`}
          icon="videocam"
          variant="secondary"
          onPress={() => router.push({ pathname: '/create', params: studioParams })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hashtag: {
    width: 132,
    height: 176,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  hashtagTexts: { padding: spacing.sm, paddingTop: spacing.xxl },
  creator: { width: 92, alignItems: 'center', gap: 2 },
  concept: {
    width: 270,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  prompt: { flexGrow: 1, marginBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  conceptTopics: { flex: 1, justifyContent: 'center' },
});
