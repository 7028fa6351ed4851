const SAMPLE_RATE = 8000;
const FREQUENCY_HZ = 440;
const HEADER_BYTE_COUNT = 44;

/** A WAV file of a sine tone, as 8-bit mono PCM. */
export function createToneWav(durationSec: number): Uint8Array {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE);
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleCount);
  const header = new DataView(bytes.buffer);
  const writeText = (offset: number, text: string): void => bytes.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE, true); // Bytes per second
  header.setUint16(32, 1, true); // Bytes per sample
  header.setUint16(34, 8, true); // Bits per sample
  writeText(36, 'data');
  header.setUint32(40, sampleCount, true);

  for (let index = 0; index < sampleCount; index += 1) {
    bytes[HEADER_BYTE_COUNT + index] = 128 + 40 * Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE);
  }
  return bytes;
}
