import type { Category } from '@b2b/domain';
import { search, type SearchRequest } from '../../src/search/query/search';
import { Overlay } from '../../src/search/store/Overlay';
import { type IndexedProduct, ProductIndex } from '../../src/search/store/ProductIndex';

export const plainRequest: SearchRequest = {
  q: '',
  findBrand: '',
  brand: [],
  inStock: false,
  contract: false,
  bought: false,
  includeArchived: false,
  sort: 'relevance',
  page: 1,
  pageSize: 24,
};

/** A name, or any of a product's fields. A category's id is its path, joined by " > ". */
type Stocked = string | Partial<IndexedProduct>;

function categoriesOf(products: IndexedProduct[]): Category[] {
  const paths = products.flatMap(({ categoryId }) =>
    (categoryId?.split(' > ') ?? []).map((_, at, names) => names.slice(0, at + 1).join(' > ')),
  );
  return [...new Set(paths)].map(id => {
    const names = id.split(' > ');
    return { id, name: names.at(-1)!, parentId: names.slice(0, -1).join(' > ') || null };
  });
}

/** An index of these products, whose results are given by name. */
export function shopOf(...stock: Stocked[]) {
  const products = stock.map((given, seq): IndexedProduct => {
    const fields = typeof given === 'string' ? { name: given } : given;
    const blank = { brand: '', categoryId: null, listPrice: 1, archived: false, card: '' };
    // SKUs of a script that no test types.
    const sku = [...String(seq)].map(digit => String.fromCharCode(0x10d0 + Number(digit))).join('');
    return { seq, sku, name: fields.sku ?? '', stockState: 'in_stock', ...blank, ...fields };
  });
  const index = new ProductIndex();
  index.replaceCategories(categoriesOf(products));
  index.upsert(products);
  const overlay = new Overlay();
  const find = (q: string, request: Partial<SearchRequest> = {}) => {
    const result = search(index, { ...plainRequest, q, ...request }, overlay);
    const namesOf = (slots: number[]) => slots.map(slot => products[slot].name);
    return { ...result, items: namesOf(result.slots), similar: namesOf(result.similar) };
  };
  return { index, overlay, products, find };
}
