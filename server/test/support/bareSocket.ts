import { once } from 'node:events';
import { type ClientOptions, WebSocket } from 'ws';
import type { Person } from './people';

export const endpointOf = (person: Person) => `${person.serverUrl().replace('http', 'ws')}/socket`;

/** Opens a socket as the stock client does, and leaves the frames to the caller. */
export async function connectBare(person: Person, options?: ClientOptions) {
  const token = btoa(person.tokens?.accessToken ?? 'none').replaceAll('=', '');
  const protocols = ['phoenix', `base64url.bearer.phx.${token}`];
  const socket = new WebSocket(`${endpointOf(person)}/websocket?vsn=2.0.0`, protocols, options);
  await once(socket, 'open');
  return socket;
}
