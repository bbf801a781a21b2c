#!/usr/bin/env node
import { runCommandLine } from './commands/commandLine';

// The database holds password hashes and every customer's prices.
process.umask(0o077);

// A log on a full disk loses its lines, and the server carries on.
process.stdout.on('error', () => {});

process.exitCode = await runCommandLine(process.argv.slice(2));
