import type { Story } from '@short-video/contract/stories';
import { type ReactNode, useState } from 'react';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { EmptyState } from '../../ui/EmptyState';
import { StoryPlayer } from './StoryPlayer';

interface StorySequenceProps {
  stories: Story[];
  onPreviousAuthor: () => void;
  onNextAuthor: () => void;
}

/** Plays one author's stories in order, from the first unseen one. */
export function StorySequence({ stories, onPreviousAuthor, onNextAuthor }: StorySequenceProps): ReactNode {
  const isVisible = useIsScreenVisible();
  // A story instead of an index, because a deletion or an expiry shifts the indexes during playback.
  const [selectedStory, setSelectedStory] = useState(() => stories.find((story) => !story.isSeen) ?? stories[0]);
  const [rewindCount, setRewindCount] = useState(0);

  const index = findStoryIndex(stories, selectedStory);
  if (index === -1) {
    return (
      <EmptyState
        icon="time-outline"
        title="No story to show"
        message="Stories disappear after 24 hours."
        action={{ label: 'Continue', onPress: onNextAuthor }}
      />
    );
  }

  function showNextStory(): void {
    if (index === stories.length - 1) onNextAuthor();
    else setSelectedStory(stories[index + 1]);
  }

  function showPreviousStory(): void {
    setRewindCount(rewindCount + 1);
    if (index === 0) onPreviousAuthor();
    else setSelectedStory(stories[index - 1]);
  }

  // The next story is mounted too, so that its player loads ahead.
  const mountedStories = isVisible ? stories.slice(index, index + 2) : [];
  return mountedStories.map((story) => (
    <StoryPlayer
      key={`${story.id}:${rewindCount}`}
      story={story}
      isActive={story === stories[index]}
      index={index}
      storyCount={stories.length}
      onPrevious={showPreviousStory}
      onNext={showNextStory}
    />
  ));
}

/** The index of `target`. If it is no longer listed, the index of the story after it, or else the last index. */
function findStoryIndex(stories: Story[], target: Story | undefined): number {
  const index = stories.findIndex((story) => !target || story.id === target.id || story.createdAt > target.createdAt);
  return index === -1 ? stories.length - 1 : index;
}
