#!/usr/bin/env node
import { runCommandLine } from './commands/commandLine';

// The database holds password hashes and every customer's prices.
process.umask(0o077);
process.exitCode = await runCommandLine(process.argv.slice(2));
