/** A topic names a ranked list of videos, and an interest of a viewer. */
export const GLOBAL_TOPIC = 'all';

export function getHashtagTopic(hashtag: string): string {
  return `#${hashtag}`;
}

export function getSoundTopic(soundId: string): string {
  return `sound:${soundId}`;
}

/** Returns the soundId, or undefined for another kind of topic. */
export function parseSoundTopic(topic: string): string | undefined {
  return /^sound:(.+)/.exec(topic)?.[1];
}

/** Sorted, so that concurrent transactions lock the rows of these topics in the same order. */
export function getVideoTopics({ hashtags, soundId }: { hashtags: string[]; soundId: string | null }): string[] {
  return [GLOBAL_TOPIC, ...hashtags.map(getHashtagTopic), ...(soundId ? [getSoundTopic(soundId)] : [])].sort();
}
