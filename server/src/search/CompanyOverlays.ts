import type { Day, Money } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import type { ChangeEvent } from '../database/events';
import type { Queryable } from '../database/types';
import { readBought, readContractPrices } from './reads';
import { Overlay } from './store/Overlay';
import type { ProductIndex } from './store/ProductIndex';
import { Turns } from './Turns';

/** The companies that searched longest ago give way once all overlays together pass this. */
const MEMORY_BYTES = 128 * 1024 * 1024;
const BYTES_PER_PRICE = 90;
const BYTES_PER_COMPANY = 4096;
/** Past this many changed orders it is as cheap to read all of the company's purchases. */
const MOST_CHANGED_ORDERS = 50;

export type CompanyToday = Pick<Caller, 'companyId' | 'priceListId' | 'today'>;

interface Entry {
  overlay: Overlay;
  turns: Turns;
  /** The day and list of its prices; null when they must be read again. */
  pricedFor: { today: Day; priceListId: string | null } | null;
  /** Null when all purchases must be read. */
  changedOrderIds: string[] | null;
}

function isPriced({ pricedFor }: Entry, { today, priceListId }: CompanyToday): boolean {
  return pricedFor?.today === today && pricedFor.priceListId === priceListId;
}

/**
 * Each company's overlay. An event only marks what is out of date, and the company's next search
 * reads it, so that placing an order costs nothing here and midnight needs no timer.
 */
export class CompanyOverlays {
  /** The latest used comes last. */
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly db: Queryable,
    private readonly index: ProductIndex,
  ) {}

  follow(event: ChangeEvent): void {
    if (event.type === 'missed') this.entries.clear();
    else if (event.type === 'prices_changed') {
      const entry = this.entries.get(event.companyId);
      if (entry) entry.pricedFor = null;
    } else if (event.type === 'order_state' && ['submitted', 'cancelled'].includes(event.state)) {
      const entry = this.entries.get(event.owner.companyId);
      if (
        entry?.changedOrderIds &&
        entry.changedOrderIds.push(event.orderId) > MOST_CHANGED_ORDERS
      ) {
        entry.changedOrderIds = null;
      }
    }
  }

  async of(company: CompanyToday): Promise<Overlay> {
    const { companyId } = company;
    const entry = this.entries.get(companyId) ?? {
      overlay: new Overlay(),
      turns: new Turns(),
      pricedFor: null,
      changedOrderIds: null,
    };
    this.entries.delete(companyId);
    this.entries.set(companyId, entry);
    const isCurrent = isPriced(entry, company) && entry.changedOrderIds?.length === 0;
    if (!isCurrent || entry.turns.isBusy) await entry.turns.take(() => this.update(entry, company));
    return entry.overlay;
  }

  private async update(entry: Entry, company: CompanyToday): Promise<void> {
    try {
      if (!isPriced(entry, company)) await this.readPrices(entry, company);
      await this.readPurchases(entry, company.companyId);
    } catch (error) {
      Object.assign(entry, { pricedFor: null, changedOrderIds: null });
      throw error;
    }
    this.evict();
  }

  private async readPrices(entry: Entry, { today, priceListId }: CompanyToday): Promise<void> {
    entry.pricedFor = { today, priceListId };
    const prices = new Map<number, Money | null>();
    for (const [seq, term] of priceListId
      ? await readContractPrices(this.db, priceListId, today)
      : []) {
      const slot = this.index.slotOf(seq);
      // Another process has made the product, and its event is still on the way.
      if (slot === undefined) entry.pricedFor = null;
      else prices.set(slot, term?.price ?? null);
    }
    entry.overlay.setContractPrices(prices);
  }

  private async readPurchases(entry: Entry, companyId: string): Promise<void> {
    const orderIds = entry.changedOrderIds ?? undefined;
    if (orderIds?.length === 0) return;
    entry.changedOrderIds = [];
    for (const [seq, isBought] of await readBought(this.db, companyId, orderIds)) {
      const slot = this.index.slotOf(seq);
      if (slot === undefined) entry.changedOrderIds = null;
      else entry.overlay.setBought(slot, isBought);
    }
  }

  private evict(): void {
    let bytes = 0;
    for (const [companyId, { overlay }] of [...this.entries].reverse()) {
      if (bytes > MEMORY_BYTES) this.entries.delete(companyId);
      bytes +=
        BYTES_PER_COMPANY + overlay.flags.length + overlay.contractPrices.size * BYTES_PER_PRICE;
    }
  }
}
