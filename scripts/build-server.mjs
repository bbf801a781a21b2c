// Bundles the server with the domain. Its libraries are loaded from node_modules.
import { join } from 'node:path';
import { build } from 'esbuild';

await build({
  absWorkingDir: join(import.meta.dirname, '..'),
  entryPoints: ['server/src/main.ts'],
  outdir: 'dist/server',
  alias: { '@b2b/domain': './domain/src/index.ts' },
  packages: 'external',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
