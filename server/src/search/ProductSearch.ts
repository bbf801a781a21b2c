import { setImmediate as letOthersRun } from 'node:timers/promises';
import { endpoints, limits, type LookupLine, parsePastedList, type SearchReply } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import type { Database } from '../database/types';
import { invalidField, Refusal } from '../http/refusal';
import { Json } from '../http/route';
import { itemAt, itemsJson } from './cards';
import { CompanyOverlays, type CompanyToday } from './CompanyOverlays';
import { IndexFollower } from './IndexFollower';
import { resolveLine } from './query/lookup';
import { search, type SearchRequest } from './query/search';
import type { Overlay } from './store/Overlay';

/** Answers from the index and the company's overlay, which both follow every committed change. */
export class ProductSearch {
  private readonly follower: IndexFollower;
  private readonly overlays: CompanyOverlays;

  private constructor(db: Database) {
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

  async search(caller: Caller, request: SearchRequest): Promise<Json<SearchReply>> {
    const { page, pageSize } = request;
    if ((page - 1) * pageSize >= limits.pagingDepth) {
      throw new Refusal('paging_too_deep', { limit: limits.pagingDepth });
    }
    const asksTooMuch = request.includeArchived && caller.role !== 'staff';
    const allowed = asksTooMuch ? { ...request, includeArchived: false } : request;
    const { index } = this.follower;
    const overlay = await this.overlayOf(caller);
    const found = search(index, allowed, overlay);
    const { total, correctedQuery, exactSku, filtersHideMatches, facets } = found;
    const rest: Omit<SearchReply, 'items' | 'similar'> = {
      total,
      page,
      pageSize,
      correctedQuery,
      exactSkuId: exactSku === undefined ? null : itemAt(index, overlay, exactSku).id,
      filtersHideMatches,
      facets,
    };
    const items = itemsJson(index, overlay, found.slots);
    const similar = itemsJson(index, overlay, found.similar);
    return new Json(`{"items":${items},"similar":${similar},${JSON.stringify(rest).slice(1)}`);
  }

  async lookUp(caller: Caller, pasted: string): Promise<LookupLine[]> {
    const lines = parsePastedList(pasted, limits.pastedLines + 1);
    if (lines.length > limits.pastedLines) {
      throw invalidField('text', { kind: 'too_many', limit: limits.pastedLines });
    }
    const { index } = this.follower;
    const overlay = await this.overlayOf(caller);
    const answers: LookupLine[] = [];
    for (const line of lines) {
      const { text, qty, slot, candidates } = resolveLine(index, line);
      const product = slot === undefined ? null : itemAt(index, overlay, slot);
      answers.push({
        text,
        qty: qty === undefined ? (product?.packSize ?? 1) : qty,
        qtyGiven: qty !== undefined,
        product,
        candidates: candidates.map(candidate => itemAt(index, overlay, candidate)),
      });
      // An unknown SKU costs a whole search.
      if (!product) await letOthersRun();
    }
    return answers;
  }

  /** The ids of the best matches, a page at most, among the products on a company's price list. */
  async findListed(company: CompanyToday, q: string): Promise<string[]> {
    const overlay = await this.overlayOf(company);
    const query = { q, pageSize: limits.pageSize, includeArchived: true };
    const request = { ...endpoints.searchProducts.query.parse(query), listed: true };
    const { index } = this.follower;
    return search(index, request, overlay).slots.map(slot => itemAt(index, overlay, slot).id);
  }

  private async overlayOf(company: CompanyToday): Promise<Overlay> {
    await this.follower.catchUp();
    return this.overlays.of(company);
  }
}
