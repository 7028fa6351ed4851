import { soundRoutes } from '@short-video/contract/sounds';
import { handleRoute } from '../../infra/http/route-handler';
import { createMediaRoute } from '../media/media.routes';
import { requireVisibleSound } from './sounds.repository';
import { createTrack, deleteTrack, getSound, listMyTracks, listSoundVideos, removeSound } from './sounds.service';

export const soundHandlers = [
  handleRoute(soundRoutes.createTrack, createTrack),
  handleRoute(soundRoutes.getSound, (context, { viewerId, params }) =>
    getSound(context, { viewerId, soundId: params.id }),
  ),
  handleRoute(soundRoutes.deleteTrack, (context, { viewerId, params }) =>
    deleteTrack(context, { viewerId, soundId: params.id }),
  ),
  handleRoute(soundRoutes.listMyTracks, listMyTracks),
  handleRoute(soundRoutes.listSoundVideos, (context, { viewerId, params, query }) =>
    listSoundVideos(context, { viewerId, soundId: params.id, query }),
  ),
  handleRoute(soundRoutes.removeSound, (context, { viewerId, params }) =>
    removeSound(context, { viewerId, soundId: params.id }),
  ),
];

export const registerSoundMediaRoute = createMediaRoute('sounds', (context, { viewerId, resourceId }) =>
  requireVisibleSound(context, { viewerId, soundId: resourceId }),
);
