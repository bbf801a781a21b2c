import { type Actor, mayRead, type Ownership } from '@b2b/domain';
import type { WebSocket } from 'ws';
import { channelNames, type Frame, readFrame, type Ref, topicOf } from './protocol';

/** A client sends two heartbeats a minute, and a few joins. */
const FRAMES_PER_SWEEP = 200;
/** Well over a thousand events. A reader that is further behind reconnects and refetches. */
const UNSENT_BYTES = 256 * 1024;
const CLOSING_MS = 1000;

export const closeCodes = {
  goingAway: 1001,
  malformed: 1007,
  refused: 1008,
  failed: 1011,
} as const;

/** One member's socket: the channels that it has joined, and the limits that it must keep to. */
export class Connection {
  /** The ref of each joined topic. */
  private readonly joins = new Map<string, Ref>();
  /** Settles once the member's access has been read again, and all that waited for it has run. */
  private backlog: Promise<void> | null = null;
  private framesSinceSweep = 0;
  private owesPong = false;

  constructor(
    private readonly socket: WebSocket,
    private actor: Actor,
    /** The member as they are now, or null once this sign-in has ended. */
    private readonly readActor: () => Promise<Actor | null>,
  ) {
    socket.on('message', data => {
      if (this.admitFrame()) this.inTurn(() => this.receive(String(data)));
    });
    socket.on('ping', () => this.admitFrame());
    socket.on('pong', () => this.admitFrame());
  }

  /** Sends an event, given as its finished frame, if the member has joined and may read it. */
  push(topic: string, owner: Ownership, frame: string): void {
    this.inTurn(() => {
      if (this.joins.has(topic) && mayRead(this.actor, owner)) this.write(frame);
    });
  }

  /** Holds back every frame, in both directions, until the member's access is known again. */
  checkAccess(): Promise<void> {
    return this.enqueue(async () => {
      const actor = await this.readActor();
      if (actor) this.actor = actor;
      else this.close(closeCodes.refused);
    });
  }

  /** The client answers `phx_error` by joining again, and the app then refetches. */
  askToRejoin(): void {
    this.inTurn(() => {
      for (const [topic, joinRef] of this.joins)
        this.send([joinRef, joinRef, topic, 'phx_error', {}]);
      this.joins.clear();
    });
  }

  /** Drops a peer that has sent nothing, not even a pong, since the last sweep. */
  sweep(): void {
    if (this.owesPong) return this.socket.terminate();
    this.owesPong = true;
    this.framesSinceSweep = 0;
    this.socket.ping();
  }

  close(code: number): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.socket.close(code);
    setTimeout(() => this.socket.terminate(), CLOSING_MS).unref();
  }

  private admitFrame(): boolean {
    this.owesPong = false;
    if (++this.framesSinceSweep > FRAMES_PER_SWEEP) this.close(closeCodes.refused);
    return this.socket.readyState === this.socket.OPEN;
  }

  private inTurn(step: () => void): void {
    if (this.backlog) void this.enqueue(step);
    else step();
  }

  private enqueue(step: () => void | Promise<void>): Promise<void> {
    const turn: Promise<void> = (this.backlog ?? Promise.resolve())
      .then(step)
      .catch(() => this.close(closeCodes.failed))
      .then(() => {
        if (this.backlog === turn) this.backlog = null;
      });
    this.backlog = turn;
    return turn;
  }

  private receive(text: string): void {
    const frame = readFrame(text);
    if (!frame) return this.close(closeCodes.malformed);
    const [joinRef, ref, topic, event] = frame;
    const reply = (status: 'ok' | 'error', response = {}): void =>
      this.send([joinRef, ref, topic, 'phx_reply', { status, response }]);

    if (topic === 'phoenix' && event === 'heartbeat') return reply('ok');
    if (!channelNames.some(channel => topic === topicOf(channel, this.actor.companyId))) {
      return reply('error', { reason: 'not_found' });
    }
    if (event === 'phx_join') {
      this.joins.set(topic, joinRef);
      return reply('ok');
    }
    if (event !== 'phx_leave') return reply('error', { reason: 'unknown_event' });
    // The leave of an earlier join must not end a later one.
    if (this.joins.get(topic) === joinRef) this.joins.delete(topic);
    reply('ok');
    this.send([joinRef, joinRef, topic, 'phx_close', {}]);
  }

  private send(frame: Frame): void {
    this.write(JSON.stringify(frame));
  }

  private write(frame: string): void {
    if (this.socket.bufferedAmount > UNSENT_BYTES) this.socket.terminate();
    else if (this.socket.readyState === this.socket.OPEN) this.socket.send(frame);
  }
}
