import { type Category, skuKeyOf, type StockState } from '@b2b/domain';
import { meaningOf } from '../text/meaning';
import { nameWords, skuWordOf, skuWords } from '../text/productWords';
import { BrandTable } from './BrandTable';
import { CategoryTree } from './CategoryTree';
import { Flag, stockFlags } from './flags';
import { withRoom } from './IntLists';
import { NameOrder } from './NameOrder';
import { WordIndex } from './WordIndex';

export interface IndexedProduct {
  /** The product's number in the database. */
  seq: number;
  sku: string;
  name: string;
  brand: string;
  categoryId: string | null;
  /** Only ever compared: a double orders every allowed price exactly. */
  listPrice: number;
  stockState: StockState;
  archived: boolean;
  card: string;
}

/** The products whose SKU is a typed one but for separators and accents, and the one that is it. */
export interface SkuMatches {
  alike: readonly number[];
  exact: number | undefined;
}

export const NO_SKUS: SkuMatches = { alike: [], exact: undefined };

/** By brand or category. It holds for one batch, since a write frees the words that nothing uses. */
type LabelTokens = Map<object, number[]>;

/** The searchable catalogue. A product keeps its slot for good, and each column is by slot. */
export class ProductIndex {
  readonly words = new WordIndex();
  readonly categories = new CategoryTree();
  readonly brands = new BrandTable();
  readonly nameOrder = new NameOrder();
  readonly seqs: number[] = [];
  readonly cards: string[] = [];
  /** In typed words, up to 255. */
  nameLengths = new Uint8Array(0);
  listPrices = new Float64Array(0);
  brandCodes = new Int32Array(0);
  categoryCodes = new Int32Array(0);
  flags = new Uint8Array(0);
  /** By `seq`: the slot plus one. */
  private slots = new Int32Array(0);

  get size(): number {
    return this.seqs.length;
  }

  /** Adds or replaces products. Their categories must be in the tree already. */
  upsert(products: readonly IndexedProduct[]): void {
    this.makeRoom(this.size + products.length);
    const batch = new Map<number, number[]>();
    const labels: LabelTokens = new Map();
    for (const product of new Map(products.map(each => [each.seq, each])).values()) {
      const slot = this.slotOf(product.seq) ?? this.size;
      this.slots = withRoom(this.slots, product.seq + 1);
      this.slots[product.seq] = slot + 1;
      this.seqs[slot] = product.seq;
      this.writeColumns(slot, product);
      batch.set(slot, this.tokenise(slot, product, labels));
    }
    this.words.write(batch);
  }

  slotOf(seq: number): number | undefined {
    return seq < this.slots.length && this.slots[seq] > 0 ? this.slots[seq] - 1 : undefined;
  }

  setStockState(seq: number, state: StockState): void {
    const slot = this.slotOf(seq);
    if (slot === undefined) return;
    this.flags[slot] = (this.flags[slot] & Flag.archived) | stockFlags[state];
  }

  /** Takes the whole tree, and returns the products that must be upserted for their new path. */
  replaceCategories(categories: readonly Category[]): number[] {
    const changed = new Set(this.categories.replace(categories));
    if (changed.size === 0) return [];
    return this.seqs.filter((_, slot) => changed.has(this.categoryCodes[slot]));
  }

  findSku(sku: string): SkuMatches {
    const word = this.words.dictionary.find(skuWordOf(sku));
    if (word === 0) return NO_SKUS;
    const alike = this.words.slotsWithSkus([word]);
    const key = skuKeyOf(sku);
    return { alike, exact: alike.find(slot => this.nameOrder.skuKeyAt(slot) === key) };
  }

  private writeColumns(slot: number, product: IndexedProduct): void {
    const brandCode = this.brands.take(product.brand);
    this.brands.release(this.brandCodes[slot]);
    this.brandCodes[slot] = brandCode;
    this.categoryCodes[slot] = this.categories.find(product.categoryId)?.code ?? 0;
    this.nameOrder.set(slot, product.name, skuKeyOf(product.sku));
    this.cards[slot] = product.card;
    this.listPrices[slot] = product.listPrice;
    this.flags[slot] = stockFlags[product.stockState] | (product.archived ? Flag.archived : 0);
  }

  private tokenise(slot: number, product: IndexedProduct, labels: LabelTokens): number[] {
    const category = this.categories.nodes[this.categoryCodes[slot]];
    const isKind = (word: string): boolean =>
      category?.meanings.has(meaningOf(word) ?? word) ?? false;
    const { words, length } = nameWords(product.name, isKind);
    this.nameLengths[slot] = Math.min(length, 255);
    const tokens = this.words.tokenise(words);
    for (const label of [this.brands.byCode[this.brandCodes[slot]], ...(category?.path ?? [])]) {
      let known = labels.get(label);
      if (!known) labels.set(label, (known = this.words.tokenise(label.words)));
      for (const token of known) tokens.push(token);
    }
    for (const token of this.words.tokenise(skuWords(product.sku))) tokens.push(token);
    return tokens;
  }

  private makeRoom(size: number): void {
    this.nameLengths = withRoom(this.nameLengths, size);
    this.listPrices = withRoom(this.listPrices, size);
    this.brandCodes = withRoom(this.brandCodes, size);
    this.categoryCodes = withRoom(this.categoryCodes, size);
    this.flags = withRoom(this.flags, size);
  }
}
