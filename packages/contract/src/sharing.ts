import { defineRoute, idParamsSchema, idSchema } from './route';

export const sharingRoutes = {
  /** Counts once per user and video. */
  recordShare: defineRoute({ method: 'PUT', path: '/v1/videos/:id/share', params: idParamsSchema }),
};

/** The path of both the server's public page and the app's route, as is that of `getProfilePath`. */
export function getVideoPath(videoId: string): string {
  return `/videos/${videoId}`;
}

export function getProfilePath(userId: string): string {
  return `/users/${userId}`;
}

/** Returns the userId in `url`, or undefined unless it is a profile URL of the server at `publicUrl`. */
export function parseProfileUrl(url: string, publicUrl: string): string | undefined {
  const prefix = (publicUrl + getProfilePath('')).toLowerCase();
  const normalizedUrl = url
    .trim()
    .toLowerCase()
    .replace(/\/?(?:[?#].*)?$/, '');
  return normalizedUrl.startsWith(prefix) ? idSchema.safeParse(normalizedUrl.slice(prefix.length)).data : undefined;
}
