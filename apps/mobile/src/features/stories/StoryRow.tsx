import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useStoryAuthorsQuery, useUserStoriesQuery } from './story-queries';
import { type RingState, StoryRing } from './StoryRing';

const AVATAR_SIZE = 52;

interface StoryButtonProps {
  /** Without a user, the button shows a plus sign. */
  user?: UserSummary;
  caption: string;
  label?: string;
  ringState: RingState;
  onPress: () => void;
}

function StoryButton({ user, caption, label = caption, ringState, onPress }: StoryButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <StoryRing state={ringState}>
        {user ? (
          <Avatar user={user} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.addCircle}>
            <Icon name="add" size={28} color="accent" />
          </View>
        )}
      </StoryRing>
      <Text variant="micro" isOverVideo numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

function OwnStoryButtons(): ReactNode {
  const me = useMe();
  const { data: stories = [] } = useUserStoriesQuery(me.id);
  return (
    <View style={styles.ownButtons}>
      <StoryButton caption="Add story" ringState="none" onPress={() => router.push('/create?mode=story')} />
      {stories.length > 0 && (
        <StoryButton user={me} caption="Your story" ringState="seen" onPress={() => router.push(`/stories/${me.id}`)} />
      )}
    </View>
  );
}

/** The user's own story, then the followed accounts that have one. */
export function StoryRow(): ReactNode {
  const { data: authors = [] } = useStoryAuthorsQuery();
  const authorIds = authors.map((author) => author.id).join();
  return (
    <FlatList
      aria-label="Stories"
      horizontal
      showsHorizontalScrollIndicator={false}
      data={authors}
      ListHeaderComponent={OwnStoryButtons}
      renderItem={({ item: author }) => (
        <StoryButton
          user={author}
          caption={author.name}
          label={`${author.hasUnseenStory ? 'New story' : 'Story'} of ${author.name}`}
          ringState={author.hasUnseenStory ? 'unseen' : 'seen'}
          onPress={() => router.push({ pathname: '/stories/[userId]', params: { userId: author.id, authorIds } })}
        />
      )}
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.sm },
  ownButtons: { flexDirection: 'row' },
  button: { width: 76, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs },
  addCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
