import { type Category, skuKeyOf, type StockState } from '@b2b/domain';
import { skuWordOf } from '../text/productWords';
import { BrandTable } from './BrandTable';
import { CategoryTree } from './CategoryTree';
import { Flag, stockFlags } from './flags';
import { withRoom } from './IntLists';
import { NameOrder } from './NameOrder';
import { OnSale } from './OnSale';
import { type ProductTexts, readTexts } from './readTexts';
import { Traits } from './Traits';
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

const NO_PATH: readonly string[] = [];

/** The searchable catalogue. A product keeps its slot for good, and each column is by slot. */
export class ProductIndex {
  readonly words = new WordIndex();
  readonly categories = new CategoryTree();
  readonly brands = new BrandTable();
  readonly nameOrder = new NameOrder();
  readonly onSale = new OnSale();
  readonly seqs: number[] = [];
  readonly cards: string[] = [];
  readonly traits = new Traits();
  listPrices = new Float64Array(0);
  /** By `seq`: the slot plus one. */
  private slots = new Int32Array(0);

  get size(): number {
    return this.seqs.length;
  }

  /** What `readTexts` needs of these products. Their categories must be in the tree already. */
  textsOf(products: readonly IndexedProduct[]): ProductTexts {
    return {
      names: products.map(({ name }) => name),
      skus: products.map(({ sku }) => sku),
      brands: products.map(({ brand }) => brand),
      paths: products.map(
        ({ categoryId }) => this.categories.find(categoryId)?.pathNames ?? NO_PATH,
      ),
    };
  }

  /** Adds or replaces products, none of them twice. Their texts may have been read elsewhere. */
  upsert(products: readonly IndexedProduct[], read = readTexts(this.textsOf(products))): void {
    this.listPrices = withRoom(this.listPrices, this.size + products.length);
    const slots = products.map((product, at) => {
      const slot = this.slotOf(product.seq) ?? this.size;
      if (slot < this.size) this.onSale.count(this.traits, slot, -1);
      this.writeColumns(slot, product, read.nameLengths[at]);
      this.nameOrder.set(slot, read.sortKeys[at]);
      this.onSale.count(this.traits, slot, 1);
      return slot;
    });
    this.words.write(slots, read);
  }

  slotOf(seq: number): number | undefined {
    return seq < this.slots.length && this.slots[seq] > 0 ? this.slots[seq] - 1 : undefined;
  }

  isArchived(slot: number): boolean {
    return (this.traits.flagsAt(slot) & Flag.archived) !== 0;
  }

  setStockState(seq: number, state: StockState): void {
    const slot = this.slotOf(seq);
    if (slot === undefined) return;
    this.traits.setFlags(slot, (this.traits.flagsAt(slot) & Flag.archived) | stockFlags[state]);
  }

  /** Takes the whole tree, and returns the products that must be upserted for their new path. */
  replaceCategories(categories: readonly Category[]): number[] {
    const changed = new Set(this.categories.replace(categories));
    if (changed.size === 0) return [];
    return this.seqs.filter((_, slot) => changed.has(this.traits.categories[slot]));
  }

  findSku(sku: string): SkuMatches {
    const word = this.words.dictionary.find(skuWordOf(sku));
    if (word === 0) return NO_SKUS;
    const alike = this.words.slotsWithSkus([word]);
    const key = skuKeyOf(sku);
    return { alike, exact: alike.find(slot => this.nameOrder.skuKeyAt(slot) === key) };
  }

  private writeColumns(slot: number, product: IndexedProduct, nameLength: number): void {
    const brandCode = this.brands.take(product.brand);
    if (slot < this.size) this.brands.release(this.traits.brands[slot]);
    const categoryCode = this.categories.find(product.categoryId)?.code ?? 0;
    const flags = stockFlags[product.stockState] | (product.archived ? Flag.archived : 0);
    this.traits.set(slot, flags, nameLength, brandCode, categoryCode);
    this.slots = withRoom(this.slots, product.seq + 1);
    this.slots[product.seq] = slot + 1;
    this.seqs[slot] = product.seq;
    this.cards[slot] = product.card;
    this.listPrices[slot] = product.listPrice;
  }
}
