export function createFakePushSender(_printLine: (line: string) => void): null {
  return null;
}
