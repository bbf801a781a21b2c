import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Person } from './support/people';
import { startSite } from './support/site';

let staff: Person;
let buyer: Person;
beforeAll(async () => {
  ({ staff } = await startSite());
  ({ buyer } = await staff.addCustomer());
});

describe('a product', () => {
  it('needs only a SKU, a name and a price', async () => {
    const product = await staff.call('createProduct', {
      body: { sku: ' 0042 ', name: 'Seal', listPrice: '0.0009' },
    });
    expect(product).toMatchObject({
      sku: '0042',
      price: '0.0009',
      packSize: 1,
      vatRate: '0.25',
      stockState: 'out',
    });
  });

  it('has a SKU that is unique ignoring case', async () => {
    await staff.addProduct({ sku: 'Öl-1' });
    await expect(staff.addProduct({ sku: 'öL-1' })).rejects.toThrow('sku_taken');
    const { id } = await staff.addProduct();
    expect(
      (await staff.refusal('updateProduct', { params: { id }, body: { sku: 'ÖL-1' } })).status,
    ).toBe(409);
  });

  it.each([
    [{ listPrice: '1.00001' }, 'listPrice'],
    [{ listPrice: '-1' }, 'listPrice'],
    [{ listPrice: '100000000' }, 'listPrice'],
    [{ packSize: 0 }, 'packSize'],
    [{ name: 'a\0b' }, 'name'],
    [{ sku: 'x'.repeat(65) }, 'sku'],
    [{ categoryId: '0b0e7d3e-8a53-4f0c-9d55-3f0d5e1c2a10' }, 'categoryId'],
  ])('refuses %j by its field', async (fields, path) => {
    await expect(staff.addProduct(fields)).rejects.toMatchObject({
      status: 422,
      reply: { details: { fields: [{ path }] } },
    });
  });

  it('keeps its specifications in the order entered', async () => {
    const specs = [
      { name: 'Thread', value: 'M8' },
      { name: '10', value: 'ten' },
      { name: 'Finish', value: 'Zinc' },
    ];
    expect((await staff.addProduct({ specs })).specRows).toEqual(specs);
    expect(Object.keys((await staff.addProduct({ specs: { Width: '2', A: '1' } })).specs)).toEqual([
      'Width',
      'A',
    ]);
  });

  it("is edited without undoing an order's stock change", async () => {
    const product = await staff.addProduct({ stockQty: 10, brand: 'Norvik' });
    await buyer.order([product, 4]);
    const edited = await staff.call('updateProduct', {
      params: { id: product.id },
      body: { name: 'New' },
    });
    expect(edited).toMatchObject({ name: 'New', brand: 'Norvik', onHand: 10, stockQty: 6 });
  });

  it('hides from customers once archived', async () => {
    const { id } = await staff.addProduct();
    expect(await buyer.call('getProduct', { params: { id } })).not.toHaveProperty('onHand');
    await staff.call('updateProduct', { params: { id }, body: { archived: true } });
    expect((await buyer.refusal('getProduct', { params: { id } })).status).toBe(404);
    await expect(buyer.setLine(id, 1)).rejects.toThrow('product_archived');
  });
});

describe('categories', () => {
  const add = (name: string, parentId?: string) =>
    staff.call('createCategory', { body: { name, parentId } });
  const move = (id: string, parentId: string | null) =>
    staff.call('updateCategory', { params: { id }, body: { parentId } });

  it('form a tree with unique sibling names and no circles', async () => {
    const tools = await add('Tools');
    const [saws, drills] = [await add('Saws', tools.id), await add('Drills', tools.id)];
    await expect(add('SAWS', tools.id)).rejects.toThrow('category_taken');
    await expect(move(tools.id, saws.id)).rejects.toThrow('moved into itself');
    const { items } = await buyer.call('listCategories');
    expect(items.find(({ id }) => id === tools.id)?.children.map(({ name }) => name)).toEqual([
      'Drills',
      'Saws',
    ]);

    const { categoryPath } = await staff.addProduct({ categoryId: saws.id });
    expect(categoryPath.map(({ name }) => name)).toEqual(['Tools', 'Saws']);
    for (const { id } of [tools, saws]) {
      expect((await staff.refusal('deleteCategory', { params: { id } })).status).toBe(409);
    }
    await staff.call('deleteCategory', { params: { id: drills.id } });
  });

  it('nest at most eight deep, also when moved', async () => {
    const chain = [await add('Level 1')];
    while (chain.length < 8) chain.push(await add('Below', chain.at(-1)!.id));
    await expect(add('Ninth', chain[7].id)).rejects.toThrow('at most 8');
    await expect(move(chain[0].id, (await add('Above')).id)).rejects.toThrow('at most 8');
    expect((await move(chain[1].id, null)).parentId).toBeNull();
  });
});

describe('images', () => {
  const picture = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } });
  const served = async (path: string | null) =>
    sharp(await (await fetch(staff.serverUrl() + path)).arrayBuffer()).metadata();

  it('are turned upright, shrunk and stripped, with a thumbnail', async () => {
    const { id } = await staff.addProduct();
    const file = await picture(3200, 1600).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { imageUrls, thumbnailUrl } = await staff.call('addProductImage', {
      params: { id },
      file,
    });
    const full = await served(imageUrls[0]);
    expect(full).toMatchObject({ format: 'webp', width: 800, height: 1600 });
    expect(full.exif).toBeUndefined();
    expect((await served(thumbnailUrl)).height).toBe(240);
  });

  it('number at most twelve, and the next one covers for a deleted first', async () => {
    const { id } = await staff.addProduct();
    const upload = { params: { id }, file: await picture(8, 8).png().toBuffer() };
    for (let count = 0; count < 12; count++) await staff.call('addProductImage', upload);
    expect((await staff.refusal('addProductImage', upload)).code).toBe('too_many_images');
    const { imageIds } = await staff.call('getProduct', { params: { id } });
    const { thumbnailUrl } = await staff.call('deleteProductImage', {
      params: { id, imageId: imageIds[0] },
    });
    expect(thumbnailUrl).toContain(imageIds[1]);
  });

  it('must be photographs within the limits', async () => {
    const params = { id: (await staff.addProduct()).id };
    const statusOf = async (file: string | Uint8Array) =>
      (await staff.refusal('addProductImage', { params, file })).status;
    expect(await statusOf('')).toBe(422);
    expect(await statusOf('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toBe(
      422,
    );
    expect(await statusOf(await picture(7100, 7100).jpeg({ quality: 1 }).toBuffer())).toBe(422);
    expect(await statusOf(new Uint8Array(10 * 1024 * 1024 + 1))).toBe(413);
  });
});
