import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { quietSettings } from '../../support/storage';
import type { Environment } from './databases';

export const ROOT = join(import.meta.dirname, '../../../..');
export const BUILT_SERVER = [process.execPath, join(ROOT, 'dist/server/main.js'), 'serve'];

/** The built server as a process of its own, which is killed when the test ends. */
export class ServerProcess {
  url = '';
  readonly serverUrl = () => this.url;
  readonly lines: string[] = [];
  child!: ChildProcess;
  private exit!: Promise<unknown[]>;

  private constructor(
    private readonly environment: Environment,
    private readonly command: string[],
  ) {}

  static async start(environment: Environment, command = BUILT_SERVER) {
    const server = new ServerProcess(environment, command);
    onTestFinished(async () => void (await server.end('SIGKILL')));
    await server.run();
    return server;
  }

  /** Also starts it again after `end`. */
  async run() {
    const [program, ...args] = this.command;
    const env = { PATH: process.env.PATH, ...quietSettings, ...this.environment };
    this.child = spawn(program, args, { env, cwd: this.environment.DATA_DIR });
    this.exit = once(this.child, 'close');
    this.url = await new Promise((resolve, reject) => {
      void this.exit.then(() => reject(new Error(`The server ended: ${this.lines.join('\n')}`)));
      for (const output of [this.child.stdout!, this.child.stderr!]) {
        createInterface(output).on('line', line => {
          this.lines.push(line);
          const url = /^B2B Ordering.* (http:\S+)\/app\/$/.exec(line)?.[1];
          if (url) resolve(url);
        });
      }
    });
  }

  /** Resolves to the exit code. */
  async end(signal: NodeJS.Signals) {
    this.child.kill(signal);
    return (await this.exit)[0];
  }
}
