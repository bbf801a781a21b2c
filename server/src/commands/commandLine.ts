import { parseArgs } from 'node:util';
import { version } from '../../../package.json';
import { describeStorageFault } from '../database/faults';
import { readSettings, type Settings, StartupError } from '../settings';
import { type Command, commands } from './index';

const EXIT_FAILED = 1;
const EXIT_MISUSED = 2;

const options = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean' },
} as const;

function usageOf(name: string, { argument }: Command): string {
  return argument ? `${name} ${argument}` : name;
}

const HELP = `Usage: b2b-ordering <command>

${[...commands].map(([name, it]) => `  ${usageOf(name, it).padEnd(20)}${it.summary}`).join('\n')}
  --help, --version

Settings come from the environment. docs/running.md lists them all.

  HOST, PORT          Where to listen (127.0.0.1, 4000)
  PUBLIC_URL          The address that people use, for links
  DATA_DIR            The folder of the embedded database (./data)
  DATABASE_URL        A PostgreSQL database in its place`;

function misused(problem: string): number {
  console.error(`${problem}\n\n${HELP}`);
  return EXIT_MISUSED;
}

/** Undefined for a fault in the program itself, whose stack trace is wanted. */
function plainMessageOf(error: unknown, settings: Settings | undefined): string | undefined {
  if (error instanceof StartupError) return error.message;
  if (error instanceof Error && 'syscall' in error) return `Cannot use a file. ${error.message}`;
  return settings && describeStorageFault(error, settings);
}

async function run(command: Command, argument: string): Promise<number> {
  let settings: Settings | undefined;
  try {
    settings = readSettings(process.env);
    await command.run(settings, argument);
    return 0;
  } catch (error) {
    console.error(plainMessageOf(error, settings) ?? error);
    return EXIT_FAILED;
  }
}

/** Resolves to the exit code. */
export async function runCommandLine(args: string[]): Promise<number> {
  const { values, positionals } = parseArgs({ args, options, strict: false });
  const unknownOption = Object.keys(values).find(name => !Object.hasOwn(options, name));
  if (unknownOption) return misused(`There is no option "${unknownOption}".`);
  if (values.help || values.version) {
    console.log(values.help ? HELP : version);
    return 0;
  }
  const [name, ...given] = positionals;
  const command = commands.get(name);
  if (!command) return misused(name ? `There is no command "${name}".` : 'Name a command.');
  if (given.length !== (command.argument ? 1 : 0)) {
    return misused(`Expected: b2b-ordering ${usageOf(name, command)}`);
  }
  return run(command, given[0]);
}
