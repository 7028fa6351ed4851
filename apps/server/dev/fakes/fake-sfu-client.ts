export function createFakeSfuClient(): null {
  return null;
}
