import { parsePastedList, type Product, type Profile, skuKeyOf } from '@b2b/domain';
import type { FakeAccounts } from './accounts';
import { byId, type Handlers, newId, pageOf } from './handlers';

function cannedProduct(
  fields: Pick<Product, 'sku' | 'name' | 'listPrice'> & Partial<Product>,
): Product {
  return {
    id: newId(),
    brand: 'Norvik',
    categoryId: null,
    categoryPath: [],
    description: '',
    specs: {},
    specRows: [],
    imageIds: [],
    imageUrls: [],
    thumbnailUrl: null,
    unit: 'pc',
    packSize: 1,
    price: fields.listPrice,
    priceSource: 'list',
    vatRate: '0.25',
    stockQty: 500,
    stockState: 'in_stock',
    archived: false,
    ...fields,
  };
}

export function fakeCatalogue({ members }: FakeAccounts) {
  const products = [
    cannedProduct({ sku: 'AB-100', name: 'Anchor bolt', listPrice: '10.00' }),
    cannedProduct({ sku: 'GL-6', name: 'Nitrile glove', listPrice: '5.00', packSize: 6 }),
  ];
  /** Of the buyer's and the admin's company, by SKU. */
  const contractPrices: Record<string, string> = { 'AB-100': '8.50' };

  function pricedFor(member: Profile): Product[] {
    return products.map(product => {
      const price = member.companyId === members.buyer.companyId && contractPrices[product.sku];
      return price ? { ...product, price, priceSource: 'contract' } : product;
    });
  }

  const handlers: Handlers = {
    listCategories: () => ({ items: [] }),
    getProduct: ({ member, params }) => byId(pricedFor(member), params.id),
    lookUpProducts: ({ member, body }) => {
      const items = pricedFor(member).map(product => ({ ...product, bought: false }));
      const lines = parsePastedList(body.text).map(({ text, readings: [{ sku, qty }] }) => {
        const product = items.find(item => item.sku === sku) ?? null;
        const candidates = product ? [] : items.filter(item => item.sku.startsWith(sku));
        const qtyGiven = qty !== undefined;
        return {
          text,
          qty: qtyGiven ? qty : (product?.packSize ?? 1),
          qtyGiven,
          product,
          candidates,
        };
      });
      return { lines };
    },
    searchProducts: ({ member, query }) => {
      const found = pricedFor(member)
        .filter(({ sku, name }) => `${sku} ${name}`.toLowerCase().includes(query.q.toLowerCase()))
        .map(product => ({ ...product, bought: false }));
      return {
        ...pageOf(found, query),
        correctedQuery: null,
        similar: [],
        exactSkuId: found.find(({ sku }) => skuKeyOf(sku) === skuKeyOf(query.q))?.id ?? null,
        filtersHideMatches: false,
        facets: { brands: [], categories: [] },
      };
    },
  };
  return { handlers, products, contractPrices, pricedFor };
}

export type FakeCatalogue = ReturnType<typeof fakeCatalogue>;
