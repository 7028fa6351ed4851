export const APP_NAME = 'Short Video Social';
export const APP_URL_SCHEME = 'shortvideo';

/** A URL that opens the app's route `path`, such as `/users/ID`. */
export function createAppUrl(path: string): string {
  return `${APP_URL_SCHEME}:/${path}`;
}
