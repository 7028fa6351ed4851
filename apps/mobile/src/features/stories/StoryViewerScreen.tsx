import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { colors, radii, spacing } from '../../ui/theme';
import { useUserStoriesQuery } from './story-queries';
import { StorySequence } from './StorySequence';

const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 80;

/** Plays the stories of `userId`. With `authorIds`, a comma-separated list, it continues with the next author. */
export function StoryViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ userId: string; authorIds?: string }>();
  const insets = useSafeAreaInsets();
  const [authorId, setAuthorId] = useState(params.userId);
  const authorIds = params.authorIds?.split(',') ?? [];
  const previousAuthorId = authorIds[authorIds.indexOf(authorId) - 1];
  const nextAuthorId = authorIds[authorIds.indexOf(authorId) + 1];

  const storiesQuery = useUserStoriesQuery(authorId);
  // Prefetches the next author's stories.
  useUserStoriesQuery(nextAuthorId);

  const showNextAuthor = (): void => (nextAuthorId ? setAuthorId(nextAuthorId) : goBack());
  const showPreviousAuthor = (): void => setAuthorId(previousAuthorId ?? authorId);

  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const closeGesture = usePanGesture({
    testID: 'close-story',
    activeOffsetY: SWIPE_START_DISTANCE,
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > SWIPE_DISTANCE) scheduleOnRN(goBack);
      else offsetY.set(withTiming(0));
    },
  });
  const authorGesture = usePanGesture({
    testID: 'switch-author',
    activeOffsetX: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    onDeactivate: ({ translationX }) => {
      if (translationX < -SWIPE_DISTANCE) scheduleOnRN(showNextAuthor);
      if (translationX > SWIPE_DISTANCE) scheduleOnRN(showPreviousAuthor);
    },
  });
  const gesture = useCompetingGestures(closeGesture, authorGesture);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {/* The back gesture of iOS would take the swipe to the previous author. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <GestureDetector gesture={gesture}>
        <Animated.View onAccessibilityEscape={goBack} style={[styles.frame, dragStyle]}>
          <QueryView query={storiesQuery}>
            {(stories) => (
              <StorySequence
                key={authorId}
                stories={stories}
                onPreviousAuthor={showPreviousAuthor}
                onNextAuthor={showNextAuthor}
              />
            )}
          </QueryView>
          <IconButton
            icon="close"
            label="Close story"
            size={28}
            isOverVideo
            onPress={goBack}
            style={styles.closeButton}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.md },
  closeButton: { position: 'absolute', top: spacing.lg, right: spacing.xs },
});
