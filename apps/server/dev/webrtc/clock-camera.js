/* global document -- This file runs in Chromium. */
/** A camera whose frames show the time of their capture as black and white stripes, one for each bit. */
const BIT_COUNT = 16;
const TIME_MODULUS_MS = 2 ** BIT_COUNT;

function createCanvasContext(width, height) {
  return Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
}

export function createClockCamera({ width, height, frameRate }) {
  const context = createCanvasContext(width, height);
  const [track] = context.canvas.captureStream().getVideoTracks();
  track.contentHint = 'motion';
  setInterval(() => {
    const timeMs = Date.now() % TIME_MODULUS_MS;
    for (let bit = 0; bit < BIT_COUNT; bit += 1) {
      context.fillStyle = (timeMs >> bit) & 1 ? 'white' : 'black';
      context.fillRect(0, (bit * height) / BIT_COUNT, width, height / BIT_COUNT);
    }
  }, 1000 / frameRate);
  return track;
}

/** Returns the time from the capture of the next frame of `video` to its display. */
export async function readFrameDelayMs(video) {
  await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  const displayedAtMs = Date.now();
  const context = createCanvasContext(1, BIT_COUNT);
  context.imageSmoothingEnabled = false;
  context.drawImage(video, 0, 0, 1, BIT_COUNT);
  const { data } = context.getImageData(0, 0, 1, BIT_COUNT);

  let capturedAtMs = 0;
  for (let bit = 0; bit < BIT_COUNT; bit += 1) if (data[4 * bit] > 127) capturedAtMs += 2 ** bit;
  return (displayedAtMs - capturedAtMs) % TIME_MODULUS_MS;
}
