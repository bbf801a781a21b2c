import type { LivePayload, Ownership } from '@b2b/domain';

/** A committed change, heard by every server process on the database. */
export type ChangeEvent =
  | { type: 'products_changed'; productIds: string[] }
  /** Only the stock state (in stock, low, out) of these products changed. */
  | { type: 'stock_changed'; productIds: string[] }
  | { type: 'categories_changed' }
  | { type: 'prices_changed'; companyId: string }
  | ({ type: 'order_state'; owner: Ownership } & LivePayload<'orders'>)
  | ({ type: 'rfq_changed'; owner: Ownership } & LivePayload<'rfqs'>)
  /** The member's role, state or sign-ins changed. */
  | { type: 'access_changed'; memberId: string }
  /** This process lost its connection for a while, so anything may have changed. */
  | { type: 'missed' };

/** Gets a transaction's events together. A write returns once its own process's listeners have. */
export type ChangeListener = (events: readonly ChangeEvent[]) => void | Promise<void>;

export class ChangeFeed {
  private readonly listeners: ChangeListener[] = [];

  constructor(private readonly report: (error: unknown) => void) {}

  subscribe(listener: ChangeListener): void {
    this.listeners.push(listener);
  }

  /** Never fails: the change is committed, whatever a listener makes of it. */
  async deliver(events: readonly ChangeEvent[]): Promise<void> {
    if (events.length === 0) return;
    for (const outcome of await Promise.allSettled(
      this.listeners.map(async hear => hear(events)),
    )) {
      if (outcome.status === 'rejected') this.report(outcome.reason);
    }
  }
}
