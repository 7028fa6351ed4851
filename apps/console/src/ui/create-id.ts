/** Returns a version 4 UUID. Browsers withhold crypto.randomUUID from a server on a local network without TLS. */
export function createId(): string {
  const randomBytes = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_match, index: number) =>
    ((randomBytes[index] ?? 0) % 16).toString(16),
  );
}
