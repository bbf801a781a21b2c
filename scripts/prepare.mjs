// Installs and builds whatever is missing or stale. It needs nothing but Node.
// Usage: node scripts/prepare.mjs [server] [web]
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const root = join(import.meta.dirname, '..');
const NOT_SOURCE = new Set(['node_modules', 'android', 'ios', 'test', 'dist']);

const steps = {
  packages: {
    inputs: ['package-lock.json'],
    stamp: 'node_modules/.installed',
    // The last options undo what `npm install -g <git URL>` and `npm pack --dry-run` hand down.
    command:
      'npm install --no-save --include=dev --no-audit --no-fund --global=false --dry-run=false',
  },
  server: {
    inputs: ['package.json', 'package-lock.json', 'domain', 'server', 'scripts/build-server.mjs'],
    stamp: 'dist/server/.built',
    command: 'node scripts/build-server.mjs',
  },
  web: {
    inputs: ['package-lock.json', 'domain', 'app'],
    stamp: 'dist/web/.built',
    command: 'npm exec --global=false --workspace app -- vite build --logLevel warn',
  },
};

function filesIn(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter(name => !NOT_SOURCE.has(name))
    .sort()
    .flatMap(name => filesIn(join(path, name)));
}

function fingerprintOf(inputs) {
  // Native modules are built for one version of Node.
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of inputs.flatMap(filesIn))
    hash.update(file).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

// The install below runs the package's `prepare` script, which is this one again.
if (process.env.B2B_PREPARING) process.exit(0);
process.env.B2B_PREPARING = '1';

for (const name of ['packages', ...process.argv.slice(2)]) {
  const { inputs, stamp, command } = steps[name];
  const stampFile = join(root, stamp);
  const fingerprint = fingerprintOf(inputs);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) continue;
  console.error(`Preparing ${name}…`);
  // All on stderr, since `npm pack` answers on stdout.
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: ['inherit', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
  mkdirSync(dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, fingerprint);
}
