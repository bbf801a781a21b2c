// Bundles the server with its libraries, so that an installation runs the versions that were tested.
// Native libraries cannot be bundled: they are the root package's only dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const root = join(import.meta.dirname, '..');
const manifestOf = folder => JSON.parse(readFileSync(join(root, folder, 'package.json'), 'utf8'));

const { metafile } = await build({
  absWorkingDir: root,
  entryPoints: { main: 'server/src/main.ts', reader: 'server/src/search/threads/answerReads.ts' },
  outdir: 'dist/server',
  external: Object.keys(manifestOf('.').dependencies),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  metafile: true,
  banner: {
    js: [
      "import { createRequire as requireFor } from 'node:module';",
      'const require = requireFor(import.meta.url);',
    ].join('\n'),
  },
});

function noticeOf(folder) {
  const { name, version, license } = manifestOf(folder);
  const texts = readdirSync(join(root, folder))
    .filter(file => /^(licen[cs]e|notice)/i.test(file))
    .map(file => readFileSync(join(root, folder, file), 'utf8'));
  return [`== ${name} ${version} (${license}) ==`, ...texts].join('\n\n');
}

const libraries = Object.keys(metafile.inputs).flatMap(
  file => /^[\w/]*node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
);
const notices = [...new Set(libraries)].sort().map(noticeOf);
writeFileSync(join(root, 'dist/server/LICENSES.txt'), notices.join('\n\n'));
