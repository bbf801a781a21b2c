import { type Category, skuKeyOf, type StockState } from '@b2b/domain';
import { meaningOf } from '../text/meaning';
import { nameWords, skuWordOf, skuWords } from '../text/productWords';
import { BrandTable } from './BrandTable';
import { CategoryTree } from './CategoryTree';
import { withRoom } from './IntLists';
import { NameOrder } from './NameOrder';
import { OnSale } from './OnSale';
import { brandAt, categoryAt, Flag, flagsAt, stockFlags, writeFlags, writeTraits } from './traits';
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
  readonly onSale = new OnSale();
  readonly seqs: number[] = [];
  readonly cards: string[] = [];
  traits = new Int32Array(0);
  listPrices = new Float64Array(0);
  /** By `seq`: the slot plus one. */
  private slots = new Int32Array(0);

  get size(): number {
    return this.seqs.length;
  }

  /** Adds or replaces products. Their categories must be in the tree already. */
  upsert(products: readonly IndexedProduct[]): void {
    this.traits = withRoom(this.traits, 2 * (this.size + products.length));
    this.listPrices = withRoom(this.listPrices, this.size + products.length);
    const batch = new Map<number, number[]>();
    const labels: LabelTokens = new Map();
    for (const product of new Map(products.map(each => [each.seq, each])).values()) {
      const slot = this.slotOf(product.seq) ?? this.size;
      if (slot < this.size) this.onSale.count(this.traits, slot, -1);
      this.slots = withRoom(this.slots, product.seq + 1);
      this.slots[product.seq] = slot + 1;
      this.seqs[slot] = product.seq;
      batch.set(slot, this.write(slot, product, labels));
      this.onSale.count(this.traits, slot, 1);
    }
    this.words.write(batch);
  }

  slotOf(seq: number): number | undefined {
    return seq < this.slots.length && this.slots[seq] > 0 ? this.slots[seq] - 1 : undefined;
  }

  isArchived(slot: number): boolean {
    return (flagsAt(this.traits, slot) & Flag.archived) !== 0;
  }

  setStockState(seq: number, state: StockState): void {
    const slot = this.slotOf(seq);
    if (slot === undefined) return;
    writeFlags(this.traits, slot, (flagsAt(this.traits, slot) & Flag.archived) | stockFlags[state]);
  }

  /** Takes the whole tree, and returns the products that must be upserted for their new path. */
  replaceCategories(categories: readonly Category[]): number[] {
    const changed = new Set(this.categories.replace(categories));
    if (changed.size === 0) return [];
    return this.seqs.filter((_, slot) => changed.has(categoryAt(this.traits, slot)));
  }

  findSku(sku: string): SkuMatches {
    const word = this.words.dictionary.find(skuWordOf(sku));
    if (word === 0) return NO_SKUS;
    const alike = this.words.slotsWithSkus([word]);
    const key = skuKeyOf(sku);
    return { alike, exact: alike.find(slot => this.nameOrder.skuKeyAt(slot) === key) };
  }

  /** Writes the product's columns, and returns its tokens. */
  private write(slot: number, product: IndexedProduct, labels: LabelTokens): number[] {
    const brandCode = this.brands.take(product.brand);
    this.brands.release(brandAt(this.traits, slot));
    const category = this.categories.find(product.categoryId);
    const isKind = (word: string): boolean =>
      category?.meanings.has(meaningOf(word) ?? word) ?? false;
    const { words, length: nameLength } = nameWords(product.name, isKind);
    const flags = stockFlags[product.stockState] | (product.archived ? Flag.archived : 0);
    writeTraits(this.traits, slot, {
      flags,
      brandCode,
      categoryCode: category?.code ?? 0,
      nameLength,
    });
    this.nameOrder.set(slot, product.name, skuKeyOf(product.sku));
    this.cards[slot] = product.card;
    this.listPrices[slot] = product.listPrice;

    const tokens = this.words.tokenise(words);
    for (const label of [this.brands.byCode[brandCode], ...(category?.path ?? [])]) {
      let known = labels.get(label);
      if (!known) labels.set(label, (known = this.words.tokenise(label.words)));
      for (const token of known) tokens.push(token);
    }
    for (const token of this.words.tokenise(skuWords(product.sku))) tokens.push(token);
    return tokens;
  }
}
