import { expect, it } from 'vitest';
import { arrangeFeed } from './arrange-feed';

function createCandidate(id: string, fields = {}) {
  const counts = { impressionCount: 1000, completionSum: 0, likeCount: 0, commenterCount: 0, shareCount: 0 };
  return {
    id,
    authorId: id,
    publishedAt: new Date(0),
    durationSec: 10,
    hashtags: [],
    soundId: null,
    ...counts,
    ...fields,
  };
}

function getOrder(candidates, options = {}) {
  return arrangeFeed(candidates, {
    interests: new Map(),
    limit: 10,
    startPosition: 0,
    previousAuthorId: null,
    now: new Date(0),
    ...options,
  }).map(({ id }) => id);
}

it.each([
  ['completionSum', 3],
  ['commenterCount', 2],
  ['shareCount', 3],
])('weighs %s as %i likes', (counter, likeEquivalent) => {
  const candidates = [
    createCandidate('fewerLikes', { likeCount: 10 * likeEquivalent - 1 }),
    createCandidate('weighted', { [counter]: 10 }),
    createCandidate('moreLikes', { likeCount: 10 * likeEquivalent + 1 }),
  ];

  expect(getOrder(candidates)).toEqual(['moreLikes', 'weighted', 'fewerLikes']);
});

it('prefers a Sound that the viewer has engaged with', () => {
  const candidates = [createCandidate('other'), createCandidate('familiar', { soundId: 'song' })];

  expect(getOrder(candidates, { interests: new Map([['sound:song', 3]]) })).toEqual(['familiar', 'other']);
});

it('separates two videos of one author', () => {
  const candidates = [
    createCandidate('first', { authorId: 'ada', likeCount: 9 }),
    createCandidate('second', { authorId: 'ada', likeCount: 8 }),
    createCandidate('other'),
  ];

  expect(getOrder(candidates)).toEqual(['first', 'other', 'second']);
});

it('does not start with the last author of the previous page', () => {
  const candidates = [createCandidate('ada', { likeCount: 9 }), createCandidate('other')];

  expect(getOrder(candidates, { previousAuthorId: 'ada' })).toEqual(['other', 'ada']);
});

it('counts exploration positions across pages', () => {
  const candidates = [createCandidate('popular', { likeCount: 9 }), createCandidate('new', { impressionCount: 0 })];

  expect(getOrder(candidates, { startPosition: 4 })).toEqual(['new', 'popular']);
});
