import { fileURLToPath } from 'node:url';

// Relative to src/ and to dist/ alike, so this file stays at the top level of src/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist', import.meta.url));
