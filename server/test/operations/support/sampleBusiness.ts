import sharp from 'sharp';
import { inDays, type Person } from '../../support/people';
import { about, ask, offer } from '../../support/rfqs';

export const AWKWARD_TEXT = 'Weißbier "六角" \\n \u2028 🔩\n\'); --';

/** Puts a row in every table, with the values that a careless copy would change. */
export async function addSampleBusiness(staff: Person) {
  const { id, admin, buyer } = await staff.addCustomer('Müller & Söhne');
  // A row that refers to a later row of its own table.
  const bolts = await staff.call('createCategory', { body: { name: 'Bolts' } });
  const fasteners = await staff.call('createCategory', { body: { name: 'Fasteners' } });
  for (const change of [
    { ...about(bolts), body: { parentId: fasteners.id } },
    { ...about(fasteners), body: { name: 'Fixings' } },
  ]) {
    await staff.call('updateCategory', change);
  }
  const bolt = await staff.addProduct({
    sku: '0042',
    name: 'Hex bolt M8',
    categoryId: bolts.id,
    listPrice: '0.0040',
    description: AWKWARD_TEXT,
    specs: { Thread: 'M8', Length: '40 mm' },
  });
  const create = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
  const file = await sharp({ create }).png().toBuffer();
  await staff.call('addProductImage', { ...about(bolt), file });
  const price = { productId: bolt.id, price: '8.50', validFrom: inDays(0) };
  await staff.call('savePrice', { params: { id }, body: price });

  const rfq = await ask(buyer, [
    [bolt, 12],
    ['Bracket', 2],
  ]);
  const first = await offer(staff, rfq, ['8', '5']);
  await buyer.call(
    'acceptQuote',
    about(await offer(staff, rfq, ['7', '5'], { replaces: first.id })),
  );
  const { fingerprint } = await buyer.setLine(bolt.id, 3);
  const body = { addressId: buyer.addressId, fingerprint, note: AWKWARD_TEXT };
  await buyer.call('placeOrder', { body, idempotencyKey: 'first order' });

  const closing = await ask(admin);
  await admin.call('acceptQuote', about(await offer(staff, closing, ['1'])));
  await staff.call('closeRfq', { ...about(closing), body: { reason: 'Sold out' } });
  await buyer.setLine(bolt.id, 5);
  await admin.call('createResetLink', about(buyer.member));
  await admin.refusal('logIn', { body: { email: 'nobody@example.com', password: 'not this one' } });
  return { admin, buyer, bolt };
}
