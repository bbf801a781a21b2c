import { once } from 'node:events';
import { type LiveChannel, liveChannels } from '@b2b/domain';
import { Socket } from 'phoenix';
import { onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';
import { connectBare, endpointOf } from './bareSocket';
import type { Person } from './people';

/** Joins a channel with the stock client, which hangs up when the test ends. */
export async function listen(
  person: Person,
  name: LiveChannel,
  companyId = person.member.companyId,
) {
  const socket = new Socket(endpointOf(person), {
    transport: WebSocket as never,
    authToken: person.tokens!.accessToken,
    rejoinAfterMs: () => 10,
  });
  onTestFinished(() => socket.disconnect());
  const channel = socket.channel(`${name}:${companyId}`);
  const listener = {
    events: [] as unknown[],
    joins: [] as string[],
    closeCodes: [] as number[],
    /** A round trip, after which every event that was sent before it has arrived. */
    caughtUp: () => new Promise(resolve => socket.ping(resolve)),
  };
  socket.onClose(({ code }) => void listener.closeCodes.push(code));
  channel.on(liveChannels[name].event, payload => void listener.events.push(payload));
  socket.connect();
  await new Promise<void>(resolve => {
    const joining = channel.join();
    for (const status of ['ok', 'error'] as const) {
      joining.receive(status, () => resolve(void listener.joins.push(status)));
    }
  });
  return listener;
}

/** A bare socket, for what the stock client would never do. */
export async function openBare(person: Person, options?: ClientOptions) {
  const socket = await connectBare(person, options);
  onTestFinished(() => socket.terminate());
  return { socket, closed: once(socket, 'close').then(([code]) => code as number) };
}
