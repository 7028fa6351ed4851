/** A topic names a ranked list of videos, and an interest of a viewer. */
export const GLOBAL_TOPIC = 'all';

export function getHashtagTopic(hashtag: string): string {
  return `#${hashtag}`;
}

export function getSoundTopic(soundId: string): string {
  return `sound:${soundId}`;
}

/** Sorted, so that concurrent transactions lock the rows of these topics in the same order. */
export function getVideoTopics({ hashtags, soundId }: { hashtags: string[]; soundId: string | null }): string[] {
  return [GLOBAL_TOPIC, ...hashtags.map(getHashtagTopic), ...(soundId ? [getSoundTopic(soundId)] : [])].sort();
}
