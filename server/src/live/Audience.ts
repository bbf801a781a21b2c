import { type Actor, type LiveChannel, liveChannels, type Ownership } from '@b2b/domain';
import type { ChangeEvent } from '../database/events';
import type { Connection } from './Connection';
import { type Frame, topicOf } from './protocol';

/** This process's sockets by company, so that an event costs only those of its own and the staff's. */
export class Audience {
  private readonly byCompany = new Map<string, Set<Connection>>();
  private readonly byMember = new Map<string, Set<Connection>>();
  private supplierId: string | undefined;

  /** Gives the function that takes the connection out again. */
  add(connection: Connection, { id, companyId, role }: Actor): () => void {
    if (role === 'staff') this.supplierId = companyId;
    const removals = [
      file(this.byCompany, companyId, connection),
      file(this.byMember, id, connection),
    ];
    return () => removals.forEach(remove => remove());
  }

  all(): Connection[] {
    return [...this.byCompany.values()].flatMap(connections => [...connections]);
  }

  /** Settles once changes of access have taken effect. */
  async hear(events: readonly ChangeEvent[]): Promise<void> {
    const checks = [];
    for (const event of events) {
      if (event.type === 'order_state') {
        const { orderId, state, at, trackingNo } = event;
        this.broadcast('orders', event.owner, { orderId, state, at, trackingNo });
      } else if (event.type === 'rfq_changed') {
        this.broadcast('rfqs', event.owner, { rfqId: event.rfqId });
      } else if (event.type === 'access_changed') {
        for (const connection of this.byMember.get(event.memberId) ?? []) {
          checks.push(connection.checkAccess());
        }
      } else if (event.type === 'missed') {
        for (const connection of this.all()) {
          checks.push(connection.checkAccess());
          connection.askToRejoin();
        }
      }
    }
    await Promise.all(checks);
  }

  private broadcast(channel: LiveChannel, owner: Ownership, payload: object): void {
    for (const companyId of [owner.companyId, this.supplierId ?? []].flat()) {
      const connections = this.byCompany.get(companyId);
      if (!connections) continue;
      const topic = topicOf(channel, companyId);
      const frame: Frame = [null, null, topic, liveChannels[channel].event, payload];
      const text = JSON.stringify(frame);
      for (const connection of connections) connection.push(topic, owner, text);
    }
  }
}

function file(
  index: Map<string, Set<Connection>>,
  key: string,
  connection: Connection,
): () => void {
  const connections = index.get(key) ?? new Set();
  index.set(key, connections.add(connection));
  return () => {
    connections.delete(connection);
    if (connections.size === 0) index.delete(key);
  };
}
