export const storyQueryKeys = {
  /** The prefix of the other keys. */
  all: ['stories'],
  authors: ['stories', 'authors'],
  mine: ['stories', 'mine'],
  byUser: (userId: string) => ['stories', 'user', userId],
  viewers: (storyId: string) => ['stories', 'viewers', storyId],
};
