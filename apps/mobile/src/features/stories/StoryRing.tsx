import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useUserStoriesQuery } from './story-queries';

export type RingState = 'unseen' | 'seen' | 'none';

/** Surrounds an avatar. The states differ in width as well as in colour. */
export function StoryRing({ state, children }: PropsWithChildren<{ state: RingState }>): ReactNode {
  return <View style={[styles.ring, styles[state]]}>{children}</View>;
}

/** While `user` has a story, makes the avatar in `children` a ringed button that opens it. */
export function StoryLink({ user, children }: PropsWithChildren<{ user: UserSummary }>): ReactNode {
  const { data: stories = [] } = useUserStoriesQuery(user.id);
  if (stories.length === 0) return children;
  return (
    <Touchable aria-label={`Story of ${user.name}`} onPress={() => router.push(`/stories/${user.id}`)}>
      <StoryRing state={stories.every((story) => story.isSeen) ? 'seen' : 'unseen'}>{children}</StoryRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.full },
  unseen: { padding: 2, borderWidth: 3, borderColor: colors.accent },
  seen: { padding: 3.5, borderWidth: 1.5, borderColor: colors.textMuted },
  none: { padding: 5 },
});
