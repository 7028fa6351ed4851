import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The workspace packages are TypeScript source, so they are bundled. All others load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@short-video/')),
});
