import { endpoints } from '@b2b/domain';
import { idsIn, type Route, route } from '../http/route';
import { createCategory, deleteCategory, updateCategory } from './categories';
import { readCategories, treeOf } from './categoryTree';
import { addImage, deleteImage, type EncodedImage, encodeImage, readImage } from './images';
import { createProduct, readProduct, updateProduct } from './products';

/** Open to guests, since an image element sends no token. Its id is random and never reused. */
function imageRoute(path: string, size: keyof EncodedImage): Route {
  return (app, { db }) =>
    app.get(path, { config: { access: 'guest' } }, async (request, reply) => {
      const image = await readImage(db, idsIn(request).id, size);
      reply.type('image/webp').header('cache-control', 'private, max-age=31536000, immutable');
      return image;
    });
}

export const catalogueRoutes = [
  route(endpoints.listCategories, async ({ db }) => ({ items: treeOf(await readCategories(db)) })),

  route(endpoints.createCategory, ({ db, body }) => db.transact(tx => createCategory(tx, body))),

  route(endpoints.updateCategory, ({ db, params, body }) =>
    db.transact(tx => updateCategory(tx, params.id, body)),
  ),

  route(endpoints.deleteCategory, ({ db, params }) =>
    db.transact(tx => deleteCategory(tx, params.id)),
  ),

  route(endpoints.getProduct, ({ db, caller, params }) => readProduct(db, caller, params.id)),

  route(endpoints.createProduct, ({ db, caller, body }) =>
    db.transact(async tx => readProduct(tx, caller, await createProduct(tx, body))),
  ),

  route(endpoints.updateProduct, ({ db, caller, params, body }) =>
    db.transact(async tx => {
      await updateProduct(tx, params.id, body);
      return readProduct(tx, caller, params.id);
    }),
  ),

  route(endpoints.addProductImage, async ({ db, caller, params, file }) => {
    const image = await encodeImage(file);
    await db.transact(tx => addImage(tx, params.id, image));
    return readProduct(db, caller, params.id);
  }),

  route(endpoints.deleteProductImage, async ({ db, caller, params }) => {
    await db.transact(tx => deleteImage(tx, params.id, params.imageId));
    return readProduct(db, caller, params.id);
  }),

  imageRoute('/images/:id', 'full'),
  imageRoute('/images/:id/thumbnail', 'thumbnail'),
];
