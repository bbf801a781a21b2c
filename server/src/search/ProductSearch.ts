import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  endpoints,
  type FoundItem,
  limits,
  type LookupLine,
  parsePastedList,
  type SearchReply,
} from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { toItem } from '../catalogue/items';
import type { Database } from '../database/types';
import { invalidField, Refusal } from '../http/refusal';
import { CompanyOverlays, type CompanyToday } from './CompanyOverlays';
import { IndexFollower } from './IndexFollower';
import { type ResolvedLine, resolveLine } from './query/lookup';
import { search, type SearchRequest } from './query/search';
import { selectItems } from './reads';
import type { Overlay } from './store/Overlay';

/**
 * The index says which products and in what order, and the company's overlay gives their contract
 * prices. The rest of each row is read fresh for the reply.
 */
export class ProductSearch {
  private readonly follower: IndexFollower;
  private readonly overlays: CompanyOverlays;

  private constructor(private readonly db: Database) {
    this.follower = new IndexFollower(db);
    this.overlays = new CompanyOverlays(db, this.follower.index);
  }

  /** Resolves once every product can be found. */
  static async start(db: Database): Promise<ProductSearch> {
    const started = new ProductSearch(db);
    db.subscribe(events => {
      for (const event of events) started.overlays.follow(event);
      return started.follower.follow(events);
    });
    await started.follower.catchUp();
    return started;
  }

  async search(caller: Caller, request: SearchRequest): Promise<SearchReply> {
    const { page, pageSize } = request;
    if ((page - 1) * pageSize >= limits.pagingDepth) {
      throw new Refusal('paging_too_deep', { limit: limits.pagingDepth });
    }
    const includeArchived = request.includeArchived && caller.role === 'staff';
    const overlay = await this.overlayOf(caller);
    const found = search(this.follower.index, { ...request, includeArchived }, overlay);
    const { slots, similar, exactSku, total, correctedQuery, filtersHideMatches, facets } = found;
    const needed = [...slots, ...similar, ...(exactSku === undefined ? [] : [exactSku])];
    const items = await this.readItems(overlay, needed, includeArchived);
    return {
      items: itemsAt(slots, items),
      total,
      page,
      pageSize,
      correctedQuery,
      similar: itemsAt(similar, items),
      exactSkuId: items.get(exactSku)?.id ?? null,
      filtersHideMatches,
      facets,
    };
  }

  async lookUp(caller: Caller, pasted: string): Promise<LookupLine[]> {
    const lines = parsePastedList(pasted, limits.pastedLines + 1);
    if (lines.length > limits.pastedLines) {
      throw invalidField('text', { kind: 'too_many', limit: limits.pastedLines });
    }
    const overlay = await this.overlayOf(caller);
    const resolved: ResolvedLine[] = [];
    for (const line of lines) {
      resolved.push(resolveLine(this.follower.index, line));
      // An unknown SKU costs a whole search.
      if (resolved[resolved.length - 1].slot === undefined) await letOthersRun();
    }
    const slots = resolved.flatMap(({ slot, candidates }) => slot ?? candidates);
    const items = await this.readItems(overlay, slots, false);
    return resolved.map(({ text, qty, slot, candidates }) => {
      const product = items.get(slot) ?? null;
      return {
        text,
        qty: qty === undefined ? (product?.packSize ?? 1) : qty,
        qtyGiven: qty !== undefined,
        product,
        candidates: itemsAt(candidates, items),
      };
    });
  }

  /** The ids of the best matches, a page at most, among the products on a company's price list. */
  async findListed(company: CompanyToday, q: string): Promise<string[]> {
    const overlay = await this.overlayOf(company);
    const query = { q, pageSize: limits.pageSize, includeArchived: true };
    const request = { ...endpoints.searchProducts.query.parse(query), listed: true };
    const { slots } = search(this.follower.index, request, overlay);
    return itemsAt(slots, await this.readItems(overlay, slots, true)).map(item => item.id);
  }

  private async overlayOf(company: CompanyToday): Promise<Overlay> {
    await this.follower.catchUp();
    return this.overlays.of(company);
  }

  private async readItems(
    overlay: Overlay,
    slots: readonly number[],
    includeArchived: boolean,
  ): Promise<ItemsBySlot> {
    const items: ItemsBySlot = new Map();
    if (slots.length === 0) return items;
    const { index } = this.follower;
    const slotOf = new Map(slots.map(slot => [index.seqs[slot], slot]));
    for (const row of await selectItems(this.db, { seqs: [...slotOf.keys()] })) {
      const slot = slotOf.get(row.seq);
      // The index hears a moment late of what another process has archived.
      if (slot === undefined || (row.archived && !includeArchived)) continue;
      const item = toItem(row, overlay.priceOf(slot, row.listPrice));
      items.set(slot, Object.assign(item, { bought: overlay.hasBought(slot) }));
    }
    return items;
  }
}

type ItemsBySlot = Map<number | undefined, FoundItem>;

function itemsAt(slots: readonly number[], items: ItemsBySlot): FoundItem[] {
  return slots.map(slot => items.get(slot)).filter(item => item !== undefined);
}
