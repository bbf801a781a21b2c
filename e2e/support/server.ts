import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SETUP_TOKEN } from '../../server/test/support/people';

const root = path.join(import.meta.dirname, '../..');
const entry = process.env.E2E_FROM_SOURCE
  ? ['--import', 'tsx', 'server/src/main.ts']
  : ['dist/server/main.js'];

/** The real server, as a process of its own on an empty folder. */
export class TestServer {
  url = '';
  private readonly dataDir = mkdtempSync(path.join(tmpdir(), 'b2b-e2e-'));
  private process?: ChildProcess;

  /** After `stop`, it comes back on the same port with the same data. */
  async start() {
    const child = spawn(process.execPath, [...entry, 'serve'], {
      cwd: root,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        PATH: process.env.PATH,
        WEB_DIR: process.env.WEB_DIR,
        PORT: this.url ? new URL(this.url).port : '0',
        DATA_DIR: this.dataDir,
        SETUP_TOKEN,
        LOG_LEVEL: 'error',
      },
    });
    this.process = child;
    this.url = await new Promise((resolve, reject) => {
      child.once('exit', code => reject(new Error(`The server ended with code ${code}`)));
      createInterface(child.stdout).on('line', line => {
        const url = /http:\/\/[\d.]+:\d+/.exec(line)?.[0];
        if (url) resolve(url);
        else console.log(line);
      });
    });
  }

  async stop() {
    if (this.process?.kill('SIGKILL')) await once(this.process, 'exit');
  }

  async remove() {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
