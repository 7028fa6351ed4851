/** What the user is told when the capture does not start. */
export const CAPTURE_FAILURES = {
  refused: {
    title: 'Allow camera and microphone',
    message: 'People can’t see or hear you until you allow access in Settings.',
  },
  unavailable: {
    title: 'Couldn’t start your camera or microphone',
    message: 'Close other apps that use them, then try again.',
  },
};
