import { randomUUID } from 'node:crypto';
import { discoveryRoutes } from '@short-video/contract/discovery';
import { soundRoutes } from '@short-video/contract/sounds';
import { uploadBytes } from '../../../dev/signed-in-user';
import { createClip } from '../../factories/clips';
import { createStoredTrack } from '../../factories/sounds';
import { createUser } from '../../factories/users';
import { createPublishedVideo } from '../../factories/videos';
import type { AccessRow } from '../access-row';

const CONCEPT_FIELDS = { title: 'Title', prompt: 'Prompt', hashtag: 'concept' };

/** The video, its hashtag, its Sound and its author all match the request. */
async function requestOwnerContent({ owner }) {
  const caption = `#${owner.handle}`;
  await createPublishedVideo({ author: owner, caption, hasOriginalAudio: true, latitude: 1, longitude: 1 });
  return { params: { name: owner.handle }, query: { q: owner.handle, lat: '1', lng: '1' } };
}

async function createConceptWithOwnerTrack({ owner }) {
  const [moderator, track] = await Promise.all([createUser({ role: 'moderator' }), createStoredTrack({ owner })]);
  await moderator.api.createConcept({ id: randomUUID(), ...CONCEPT_FIELDS, soundId: track.id });
  return {};
}

function requestConceptChange() {
  const id = randomUUID();
  return { params: { id }, body: { id, ...CONCEPT_FIELDS } };
}

async function requestOwnerTrack({ owner }) {
  return { params: { id: (await createStoredTrack({ owner })).id } };
}

async function requestTrackOfOwnerUpload({ owner }) {
  const uploadId = await uploadBytes(owner.api, 'audio', await createClip());
  return { body: { id: randomUUID(), uploadId, title: 'Track' } };
}

export const rows: AccessRow[] = [
  ...[
    discoveryRoutes.searchUsers,
    discoveryRoutes.searchHashtags,
    discoveryRoutes.searchSounds,
    discoveryRoutes.searchVideos,
    discoveryRoutes.listTrendingHashtags,
    discoveryRoutes.listTrendingSounds,
    discoveryRoutes.listPopularCreators,
    discoveryRoutes.getHashtag,
    discoveryRoutes.listNearbyVideos,
    soundRoutes.listMyTracks,
  ].map((route) => ({ route, createRequest: requestOwnerContent, unrelated: 200, blocked: 200 })),
  { route: discoveryRoutes.listConcepts, createRequest: createConceptWithOwnerTrack, unrelated: 200, blocked: 200 },
  { route: discoveryRoutes.createConcept, createRequest: requestConceptChange, unrelated: 403, blocked: 403 },
  { route: discoveryRoutes.replaceConcept, createRequest: requestConceptChange, unrelated: 403, blocked: 403 },
  { route: discoveryRoutes.deleteConcept, createRequest: requestConceptChange, unrelated: 403, blocked: 403 },
  { route: soundRoutes.createTrack, createRequest: requestTrackOfOwnerUpload, unrelated: 422, blocked: 422 },
  { route: soundRoutes.getSound, createRequest: requestOwnerTrack, unrelated: 200, blocked: 404 },
  { route: soundRoutes.listSoundVideos, createRequest: requestOwnerTrack, unrelated: 200, blocked: 404 },
  { route: soundRoutes.deleteTrack, createRequest: requestOwnerTrack, unrelated: 404, blocked: 404 },
  { route: soundRoutes.removeSound, createRequest: requestOwnerTrack, unrelated: 403, blocked: 403 },
];
