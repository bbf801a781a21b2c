import websocket from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type Caller, findCaller } from '../accounts/caller';
import { now } from '../clock';
import { prepared } from '../database/prepared';
import type { Database } from '../database/types';
import { Refusal } from '../http/refusal';
import { Audience } from './Audience';
import { closeCodes, Connection } from './Connection';
import { SUBPROTOCOL, tokenIn } from './protocol';

const FRAME_BYTES = 4096;
const SWEEP_MS = 30_000;

/** A socket outlives the access token that opened it, and lasts as long as its sign-in. */
const selectActor = prepared(({ query }, args: { id: string; signInId: string; now: string }) =>
  query
    .selectFrom('tokens')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['members.id', 'companyId', 'role'])
    .where('memberId', '=', args.id)
    .where('signInId', '=', args.signInId)
    .where('expiresAt', '>', args.now)
    .where('active', '=', true)
    .limit(1),
);

/**
 * Phoenix Channels at /socket. Add it before any hook that can refuse a request: its own hooks are
 * what hang up on a refused upgrade.
 */
export async function serveLive(app: FastifyInstance, db: Database): Promise<void> {
  const audience = new Audience();
  const sweeper = setInterval(() => audience.all().forEach(one => one.sweep()), SWEEP_MS).unref();
  db.subscribe(events => audience.hear(events));

  await app.register(websocket, {
    options: {
      maxPayload: FRAME_BYTES,
      // Never the protocol that holds the token.
      handleProtocols: offered => offered.has(SUBPROTOCOL) && SUBPROTOCOL,
    },
    // A peer's broken frame or lost connection is no fault of the server's, so it is not logged.
    errorHandler: (_, socket) => socket.terminate(),
    async preClose() {
      clearInterval(sweeper);
      for (const connection of audience.all()) connection.close(closeCodes.goingAway);
      // Turns away the upgrades that are still being signed in.
      app.websocketServer.close();
    },
  });

  async function signIn(request: FastifyRequest): Promise<void> {
    const token = tokenIn(request.headers['sec-websocket-protocol']);
    request.caller = token ? await findCaller(db, token) : null;
    if (!request.caller) throw new Refusal('not_signed_in');
  }

  const options = { websocket: true, config: { access: 'guest' }, preValidation: signIn } as const;
  app.get('/socket/websocket', options, (socket, request) => {
    const caller = request.caller as Caller;
    const { id, signInId } = caller;
    const connection = new Connection(socket, caller, async () => {
      const [actor] = await selectActor(db, { id, signInId, now: now() });
      return actor ?? null;
    });
    socket.on('close', audience.add(connection, caller));
    // A sign-out during the upgrade was heard by nobody.
    void connection.checkAccess();
  });
}
