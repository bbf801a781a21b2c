import { beforeAll, expect, it } from 'vitest';
import { inDays, type Person } from './support/people';
import { startSite, travelTo } from './support/site';

let staff: Person;
beforeAll(async () => {
  ({ staff } = await startSite());
});

async function contract() {
  const customer = await staff.addCustomer();
  const { id: productId } = await staff.addProduct();
  return {
    ...customer,
    productId,
    save: (price: string, validFrom: string, validTo?: string) =>
      staff.call('savePrice', {
        params: { id: customer.id },
        body: { productId, price, validFrom, validTo },
      }),
    priceFor: async (person: Person) => {
      const { price, priceSource } = await person.call('getProduct', { params: { id: productId } });
      return `${price} ${priceSource}`;
    },
  };
}

it('gives a contract price to its own company alone', async () => {
  const { buyer, productId, save, priceFor } = await contract();
  await save('8.5', inDays(0));
  expect(await priceFor(buyer)).toBe('8.50 contract');
  expect(await priceFor((await staff.addCustomer()).buyer)).toBe('10.00 list');
  expect((await buyer.setLine(productId, 2)).subtotal).toBe('17.00');
});

it("ends a contract price at the supplier's midnight", async () => {
  const { buyer, save, priceFor } = await contract();
  await save('8.50', '2027-01-01', '2027-06-30');
  await travelTo('2027-06-30T21:30Z', buyer);
  expect(await priceFor(buyer)).toBe('8.50 contract');
  await travelTo('2027-06-30T22:30Z', buyer);
  expect(await priceFor(buyer)).toBe('10.00 list');
});

it('replaces, supersedes, lists and deletes entries', async () => {
  const { id, buyer, productId, save, priceFor } = await contract();
  await save('7', inDays(-30), inDays(-20));
  await save('8', inDays(-10));
  await save('9', inDays(-1));
  await save('12', inDays(-1));
  await save('6', inDays(1));
  await expect(save('5', inDays(2), inDays(1))).rejects.toThrow('validTo');
  expect(await priceFor(buyer)).toBe('12.00 contract');
  expect((await buyer.setLine(productId, 1)).lines).toMatchObject([{ unitPrice: '12.00' }]);
  const { items } = await staff.call('listPrices', { params: { id }, query: { q: 'PART' } });
  expect(items.map(({ price, status }) => `${price} ${status}`)).toEqual([
    '6.00 upcoming',
    '12.00 current',
    '8.00 superseded',
    '7.00 ended',
  ]);
  await staff.call('deletePrice', { params: { id, productId }, query: { validFrom: inDays(-1) } });
  expect(await priceFor(buyer)).toBe('8.00 contract');
});

it("finds a price list's products by a search, also those whose price is yet to start", async () => {
  const { id, save } = await contract();
  await save('9', inDays(0));
  const [listed] = await Promise.all([1, 2].map(() => staff.addProduct({ name: 'Ratchet strap' })));
  const body = { productId: listed.id, price: '4', validFrom: inDays(3) };
  await staff.call('savePrice', { params: { id }, body });
  expect(await staff.call('listPrices', { params: { id }, query: { q: 'straps' } })).toMatchObject({
    total: 1,
    items: [{ sku: listed.sku, status: 'upcoming' }],
  });
});
