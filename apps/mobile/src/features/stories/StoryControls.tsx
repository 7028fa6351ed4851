import type { Story } from '@short-video/contract/stories';
import { useEventListener } from 'expo';
import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused } from 'expo-router';
import type { VideoPlayer } from 'expo-video';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { formatAge, formatQuantity } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { colors, MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { useRecordStoryView } from './story-mutations';
import { StoryProgressBars } from './StoryProgressBars';
import { openStoryViewers } from './StoryViewersSheet';
import { useStoryMenu } from './use-story-menu';

const HOLD_DELAY_MS = 200;

export interface StoryControlsProps {
  story: Story;
  player: VideoPlayer;
  index: number;
  storyCount: number;
  onPrevious: () => void;
  onNext: () => void;
}

/** Plays the story on screen. A tap on the left goes back, a tap on the right goes forward, and a hold pauses. */
export function StoryControls({ story, player, index, storyCount, onPrevious, onNext }: StoryControlsProps): ReactNode {
  const { author, viewCount } = story;
  const [isHeld, setIsHeld] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const showMenu = useStoryMenu(story, {
    onAlert: () => setIsPaused(true),
    onDeleted: storyCount === 1 ? onNext : undefined,
  });
  useRecordStoryView(story);

  const shouldPlay = useIsFocused() && !isHeld && !isPaused;
  useEffect(() => {
    if (!shouldPlay) return;
    player.play();
    return () => player.pause();
  }, [player, shouldPlay]);
  useEventListener(player, 'playToEnd', onNext);

  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };
  return (
    <>
      <View style={styles.tapZones}>
        <Pressable
          role="button"
          aria-label="Previous story"
          onPress={onPrevious}
          style={styles.previousZone}
          {...holdProps}
        />
        <Pressable role="button" aria-label="Next story" onPress={onNext} style={styles.nextZone} {...holdProps} />
      </View>
      <LinearGradient colors={[colors.scrim, colors.transparent]} style={[styles.header, isHeld && styles.hidden]}>
        <StoryProgressBars player={player} durationSec={story.durationSec} index={index} storyCount={storyCount} />
        <View style={styles.headerRow}>
          <Touchable
            aria-label={`Profile of ${author.name}`}
            onPress={() => router.push(`/users/${author.id}`)}
            style={styles.author}
          >
            <Avatar user={author} size={34} />
            <View style={styles.authorText}>
              <UserName user={author} isOverVideo />
              <Text variant="caption" isOverVideo>
                {formatAge(story.createdAt)}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Play story' : 'Pause story'}
            size={20}
            isOverVideo
            onPress={() => setIsPaused(!isPaused)}
          />
          <IconButton icon="ellipsis-horizontal" label="Story options" isOverVideo onPress={showMenu} />
        </View>
      </LinearGradient>
      {viewCount !== null && (
        <View style={[styles.footer, isHeld && styles.hidden]}>
          <Chip icon="eye" label={formatQuantity(viewCount, 'view')} onPress={() => openStoryViewers(story.id)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tapZones: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  previousZone: { flex: 1 },
  nextZone: { flex: 2 },
  header: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xxl },
  // The margin is for the close button of the screen.
  headerRow: { flexDirection: 'row', marginRight: MIN_TARGET_SIZE - spacing.xs },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  authorText: { flexShrink: 1 },
  footer: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  hidden: { opacity: 0 },
});
