import { type Category, skuKeyOf } from '@b2b/domain';
import { meaningOf } from '../text/meaning';
import { nameWords, Place, skuWordOf, skuWords } from '../text/productWords';
import { BrandTable } from './BrandTable';
import { CategoryTree } from './CategoryTree';
import { withRoom } from './IntLists';
import { leadOf, sortNameOf } from './nameOrder';
import { placeOfPosting, slotOfPosting, WordIndex } from './WordIndex';

export interface IndexedProduct {
  /** The product's number in the database. */
  seq: number;
  sku: string;
  name: string;
  brand: string;
  categoryId: string | null;
  /** Only ever compared: a double orders every allowed price exactly. */
  listPrice: number;
  inStock: boolean;
  archived: boolean;
}

/** `listed` is for a product on the company's price list, whether or not that price holds today. */
export const Flag = { inStock: 1, contract: 2, bought: 4, archived: 8, listed: 16 } as const;

/** The searchable catalogue. A product keeps its slot for good, and each column is by slot. */
export class ProductIndex {
  readonly words = new WordIndex();
  readonly categories = new CategoryTree();
  readonly brands = new BrandTable();
  readonly seqs: number[] = [];
  readonly skuKeys: string[] = [];
  readonly sortNames: string[] = [];
  nameLeads = new Float64Array(0);
  /** In typed words, up to 255. */
  nameLengths = new Uint8Array(0);
  listPrices = new Float64Array(0);
  brandCodes = new Int32Array(0);
  categoryCodes = new Int32Array(0);
  /** The `inStock` and `archived` flags. */
  flags = new Uint8Array(0);
  private readonly slots = new Map<number, number>();

  get size(): number {
    return this.seqs.length;
  }

  /** Adds or replaces products. Their categories must be in the tree already. */
  upsert(products: readonly IndexedProduct[]): void {
    this.makeRoom(this.size + products.length);
    const batch = new Map<number, number[]>();
    for (const product of new Map(products.map(each => [each.seq, each])).values()) {
      const slot = this.slots.get(product.seq) ?? this.size;
      this.slots.set(product.seq, slot);
      this.seqs[slot] = product.seq;
      this.writeColumns(slot, product);
      batch.set(slot, this.tokenise(slot, product));
    }
    this.words.write(batch);
  }

  slotOf(seq: number): number | undefined {
    return this.slots.get(seq);
  }

  setInStock(seq: number, inStock: boolean): void {
    const slot = this.slots.get(seq);
    if (slot === undefined) return;
    this.flags[slot] = (this.flags[slot] & ~Flag.inStock) | (inStock ? Flag.inStock : 0);
  }

  /** Takes the whole tree, and returns the products that must be upserted for their new path. */
  replaceCategories(categories: readonly Category[]): number[] {
    const changed = new Set(this.categories.replace(categories));
    if (changed.size === 0) return [];
    return this.seqs.filter((_, slot) => changed.has(this.categoryCodes[slot]));
  }

  /** The products whose SKU is this one but for separators and accents, and the one that is it. */
  findSku(sku: string): { alike: number[]; exact: number | undefined } {
    const word = this.words.dictionary.find(skuWordOf(sku));
    const postings = word ? this.words.postings.get(word) : [];
    const alike = Array.from(
      postings.filter(posting => placeOfPosting(posting) === Place.sku),
      slotOfPosting,
    );
    const key = skuKeyOf(sku);
    return { alike, exact: alike.find(slot => this.skuKeys[slot] === key) };
  }

  private writeColumns(slot: number, product: IndexedProduct): void {
    const brandCode = this.brands.take(product.brand);
    this.brands.release(this.brandCodes[slot]);
    this.brandCodes[slot] = brandCode;
    this.categoryCodes[slot] = this.categories.find(product.categoryId)?.code ?? 0;
    this.skuKeys[slot] = skuKeyOf(product.sku);
    this.sortNames[slot] = sortNameOf(product.name);
    this.nameLeads[slot] = leadOf(this.sortNames[slot]);
    this.listPrices[slot] = product.listPrice;
    this.flags[slot] =
      (product.inStock ? Flag.inStock : 0) | (product.archived ? Flag.archived : 0);
  }

  private tokenise(slot: number, product: IndexedProduct): number[] {
    const category = this.categories.nodes[this.categoryCodes[slot]];
    const isKind = (word: string): boolean =>
      category?.meanings.has(meaningOf(word) ?? word) ?? false;
    const { words, length } = nameWords(product.name, isKind);
    this.nameLengths[slot] = Math.min(length, 255);
    words.push(...this.brands.byCode[this.brandCodes[slot]].words);
    for (const step of category?.path ?? []) words.push(...step.words);
    words.push(...skuWords(product.sku));
    return this.words.tokenise(words);
  }

  private makeRoom(size: number): void {
    this.nameLeads = withRoom(this.nameLeads, size);
    this.nameLengths = withRoom(this.nameLengths, size);
    this.listPrices = withRoom(this.listPrices, size);
    this.brandCodes = withRoom(this.brandCodes, size);
    this.categoryCodes = withRoom(this.categoryCodes, size);
    this.flags = withRoom(this.flags, size);
  }
}
