import { beforeAll, expect, it } from 'vitest';
import type { Person } from './support/people';
import { startSite } from './support/site';

let staff: Person;
beforeAll(async () => {
  ({ staff } = await startSite());
});

it('takes whole packs only, and no price from the client', async () => {
  const { admin, buyer } = await staff.addCustomer();
  const { id: productId } = await staff.addProduct({ packSize: 6 });
  await expect(buyer.setLine(productId, 7)).rejects.toThrow(
    '422 invalid_input: qty: Must be a multiple of 6',
  );
  const body = { qty: 12, unitPrice: '0.01' };
  const cart = await buyer.call('setCartLine', { params: { productId }, body });
  expect(cart).toMatchObject({ lines: [{ qty: 12, unitPrice: '10.00' }], total: '150.00' });
  expect((await admin.call('getCart')).lines).toEqual([]);
});

it('keeps lines in the order added', async () => {
  const { buyer } = await staff.addCustomer();
  const [first, second] = [await staff.addProduct(), await staff.addProduct()];
  await buyer.setLine(second.id, 1);
  await buyer.setLine(first.id, 1);
  const { lines } = await buyer.setLine(second.id, 2);
  expect(lines.map(line => line.productId)).toEqual([second.id, first.id]);
});

it('adds a list once, all or nothing', async () => {
  const { buyer } = await staff.addCustomer();
  const [loose, packed] = [await staff.addProduct(), await staff.addProduct({ packSize: 6 })];
  await buyer.setLine(loose.id, 1);
  const adding = (qty: number) => ({
    body: {
      lines: [
        { productId: loose.id, qty: 2 },
        { productId: packed.id, qty },
      ],
    },
    idempotencyKey: 'list',
  });
  await expect(buyer.call('addCartLines', adding(7))).rejects.toThrow('lines.1.qty');
  await buyer.call('addCartLines', adding(6));
  await buyer.call('addCartLines', adding(6));
  expect((await buyer.call('getCart')).lines.map(line => line.qty)).toEqual([3, 6]);
});

it('adds nothing of a list that names an unknown product', async () => {
  const { buyer } = await staff.addCustomer();
  const ids = [(await staff.addProduct()).id, crypto.randomUUID()];
  const lines = ids.map(productId => ({ productId, qty: 1 }));
  expect((await buyer.refusal('addCartLines', { body: { lines } })).status).toBe(404);
  expect((await buyer.call('getCart')).lines).toEqual([]);
});

it('keeps the edits that share a commit with a refused one', async () => {
  const { buyer } = await staff.addCustomer();
  const products = await Promise.all(
    [1, 6, 1, 6, 1].map(packSize => staff.addProduct({ packSize })),
  );
  const spare = await staff.addProduct();
  await Promise.allSettled(
    products.map(({ id }) =>
      buyer.call('addCartLines', {
        body: {
          lines: [
            { productId: spare.id, qty: 1 },
            { productId: id, qty: 1 },
          ],
        },
      }),
    ),
  );
  expect((await buyer.call('getCart')).lines.map(line => line.qty)).toEqual([3, 1, 1, 1]);
});
