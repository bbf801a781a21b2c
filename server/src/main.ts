#!/usr/bin/env node
import { runCommandLine } from './commands/commandLine';

// The database holds password hashes and every customer's prices.
process.umask(0o077);

// A log on a full disk loses its lines. The logger's own writer would hang the process instead,
// and it stands aside for a stdout whose `write` has been replaced.
process.stdout.write = process.stdout.write.bind(process.stdout);
process.stdout.on('error', () => {});

process.exitCode = await runCommandLine(process.argv.slice(2));
