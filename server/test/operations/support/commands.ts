import { vi } from 'vitest';
import { runCommandLine } from '../../../src/commands/commandLine';
import type { Environment } from './databases';

/** Runs the command line in this process. Gives its exit code and what it printed. */
export async function command(environment: Environment, ...args: string[]) {
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  const spies = (['log', 'error'] as const).map(to => vi.spyOn(console, to).mockReturnValue());
  const code = await runCommandLine(args);
  const [output, errors] = spies.map(spy => spy.mock.calls.join('\n'));
  for (const spy of spies) spy.mockRestore();
  vi.unstubAllEnvs();
  return { code, output, errors };
}
