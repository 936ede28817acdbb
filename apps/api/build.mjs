import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // The shared workspace is TypeScript source, which Node cannot load, so only it is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@crisper/shared'),
  logLevel: 'info',
});
