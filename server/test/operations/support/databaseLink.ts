import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import type { Environment } from './databases';

/** A relay to PostgreSQL. Cutting it is, to a server, the same as the database going away. */
export async function linkTo(environment: Environment) {
  const url = new URL(environment.DATABASE_URL);
  const database = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isUp = true;
  let losesNextCommit = false;

  const relay = createServer({ noDelay: true }, near => {
    if (!isUp) return void near.destroy();
    const far = connect({ ...database, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on('error', () => {});
      from.on('close', () => sockets.delete(from) && to.end().resume());
    }
    near.on('data', bytes => {
      if (!losesNextCommit || !bytes.includes('commit\0')) return;
      losesNextCommit = false;
      far
        .unpipe(near)
        .once('data', () => near.destroy())
        .resume();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  function cut() {
    isUp = false;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    cut();
    relay.close();
  });
  return {
    environment: { ...environment, DATABASE_URL: url.href },
    cut,
    mend: () => void (isUp = true),
    /** The next commit happens, and its connection breaks before the answer arrives. */
    loseNextCommit: () => void (losesNextCommit = true),
  };
}
