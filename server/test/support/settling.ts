import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { type ChangeEvent, ChangeFeed } from '../../src/database/events';
import type { Database } from '../../src/database/types';

/** Carries the tests' clock to the second process. */
export const TIME_HEADER = 'x-test-time';

const markers = new EventEmitter();
const deliveries = new Set<Promise<void>>();

/** From now on, a marker is announced once the events before it have had their effect here. */
export function watchDeliveries() {
  const { deliver } = ChangeFeed.prototype;
  ChangeFeed.prototype.deliver = async function (events) {
    const [{ marker, id } = {}] = events as readonly { marker?: string; id?: string }[];
    if (marker) {
      await Promise.all(deliveries);
      markers.emit(marker, id);
    } else {
      const delivery = deliver.call(this, events);
      deliveries.add(delivery);
      await delivery;
      deliveries.delete(delivery);
    }
  };
}

function send(db: Database, marker: string, id?: string) {
  return db.transact(async tx => tx.publish({ marker, id } as unknown as ChangeEvent));
}

export function answerRoundTrips(db: Database) {
  markers.on('round trip', id => void send(db, id));
}

/** Events arrive in the order of their commits, so afterwards both processes are up to date. */
export async function roundTrip(db: Database) {
  const id = randomUUID();
  await Promise.all([once(markers, id), send(db, 'round trip', id)]);
}
