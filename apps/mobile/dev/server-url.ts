/** The server runs on the computer that served the bundle, so a phone on the same network needs no setting. */
export function getDevelopmentServerUrl(bundlerHost = 'localhost'): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${new URL(`http://${bundlerHost}`).hostname}:3000`;
}
