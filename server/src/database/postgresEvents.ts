import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { ChangeEvent, ChangeFeed } from './events';
import type { Run } from './types';

const CHANNEL = 'b2b_ordering_changes';
const RECONNECT_MS = 100;
/** A notification holds at most 8,000 bytes. */
const IDS_PER_NOTIFICATION = 180;
/** A row's `xmin` is the transaction that last wrote it. */
const LAST_WRITTEN_PRODUCTS = 'select id from products order by age(xmin) limit 500';

interface EventRelay {
  /** Tells the other processes, if the transaction that `run` belongs to commits. */
  notify(run: Run, events: readonly ChangeEvent[]): Promise<void>;
  close(): Promise<void>;
}

function splitToFit(event: ChangeEvent): ChangeEvent[] {
  if (!('productIds' in event)) return [event];
  const parts = [];
  for (let start = 0; start < event.productIds.length; start += IDS_PER_NOTIFICATION) {
    parts.push({
      ...event,
      productIds: event.productIds.slice(start, start + IDS_PER_NOTIFICATION),
    });
  }
  return parts;
}

/** Carries events between the server processes of one database, by LISTEN and NOTIFY. */
export async function relayEvents(config: pg.ClientConfig, feed: ChangeFeed): Promise<EventRelay> {
  const origin = randomUUID();
  let listener: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<pg.Client> {
    const client = new pg.Client(config);
    listener = client;
    // A lost connection also ends, which is handled below.
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => {
      const [sender, event]: [string, ChangeEvent] = JSON.parse(payload);
      if (sender !== origin) void feed.deliver([event]);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    client.once('end', reconnectSoon);
    return client;
  }

  /** Reading a large catalogue again takes seconds, so the likeliest changes are told ahead. */
  async function catchUp(client: pg.Client): Promise<void> {
    const { rows } = await client
      .query<{ id: string }>(LAST_WRITTEN_PRODUCTS)
      .catch(() => ({ rows: [] }));
    const productIds = rows.map(({ id }) => id);
    void feed.deliver([{ type: 'categories_changed' }, { type: 'products_changed', productIds }]);
    await feed.deliver([{ type: 'missed' }]);
  }

  function reconnectSoon(): void {
    if (closed) return;
    retry = setTimeout(() => {
      listen().then(catchUp, reconnectSoon);
    }, RECONNECT_MS);
  }

  await listen();
  return {
    async notify(run, events) {
      const payloads = events.flatMap(splitToFit).map(event => JSON.stringify([origin, event]));
      if (payloads.length === 0) return;
      const text = `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) as payload`;
      await run(text, [payloads], true);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await listener?.end();
    },
  };
}
