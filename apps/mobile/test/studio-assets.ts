import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets/studio');

// Jest turns an asset into a number. Skia also accepts bytes, so the tests draw the real fonts and stickers.
for (const fileName of readdirSync(ASSET_DIRECTORY, { recursive: true })) {
  const filePath = path.join(ASSET_DIRECTORY, fileName);
  if (/\.(ttf|webp)$/.test(fileName)) jest.doMock(filePath, () => new Uint8Array(readFileSync(filePath)));
}
