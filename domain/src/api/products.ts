import { z } from 'zod';
import { limits } from '../limits';
import { reportAs } from '../problems';
import { stockStates } from '../stock';
import { anyMember, type Endpoint, staff } from './endpoint';
import {
  idField,
  listField,
  priceField,
  quantityField,
  shortTextField,
  text,
  vatRateField,
} from './fields';
import { id, money, rate } from './replies';

/** A product in a list, at the caller's own price. Image URLs are paths on the server. */
export const itemSchema = z.object({
  id,
  sku: z.string(),
  name: z.string(),
  brand: z.string(),
  categoryId: id.nullable(),
  unit: z.string(),
  packSize: z.int(),
  price: money,
  priceSource: z.enum(['contract', 'list']),
  vatRate: rate,
  stockState: z.enum(stockStates),
  archived: z.boolean(),
  thumbnailUrl: z.string().nullable(),
});
export type Item = z.infer<typeof itemSchema>;

const specRowSchema = z.object({ name: z.string(), value: z.string() });
export type SpecRow = z.infer<typeof specRowSchema>;

const productSchema = itemSchema.extend({
  description: z.string(),
  specs: z.record(z.string(), z.string()),
  /** The same as `specs`, in the order entered: JSON objects move numeric keys to the front. */
  specRows: z.array(specRowSchema),
  categoryPath: z.array(z.object({ id, name: z.string() })),
  imageIds: z.array(id),
  imageUrls: z.array(z.string()),
  /** What is left after open orders. Customers see 0 where staff see backorders below zero. */
  stockQty: z.int(),
  listPrice: money,
  /** Staff only. */
  onHand: z.int().optional(),
  lowStockAt: z.int().optional(),
});
export type Product = z.infer<typeof productSchema>;

const specRowsField = listField(
  z.object({ name: shortTextField, value: text(limits.shortTextLength) }),
  0,
  limits.specsPerProduct,
).refine(rows => new Set(rows.map(row => row.name)).size === rows.length, reportAs('repeated'));

function toSpecRows(specs: SpecRow[] | Record<string, string>): unknown {
  if (Array.isArray(specs) || typeof specs !== 'object' || specs === null) return specs;
  return Object.entries(specs).map(([name, value]) => ({ name, value }));
}

const stockCountField = z.int().min(0).max(limits.stockCount);

export const productFields = z.object({
  sku: text(limits.skuLength).min(1),
  name: text(limits.nameLength).min(1),
  listPrice: priceField,
  brand: text(limits.shortTextLength),
  categoryId: idField.nullable(),
  description: text(limits.longTextLength),
  specs: z.preprocess(toSpecRows, specRowsField),
  unit: text(limits.shortTextLength),
  packSize: quantityField,
  vatRate: vatRateField,
  onHand: stockCountField,
  lowStockAt: stockCountField,
  archived: z.boolean(),
});

export const productEndpoints = {
  getProduct: {
    summary: "One product, at the caller's own price",
    method: 'GET',
    path: '/products/:id',
    access: anyMember,
    reply: productSchema,
  },
  createProduct: {
    summary: 'Creates a product',
    method: 'POST',
    path: '/products',
    access: staff,
    body: productFields
      .extend({ stockQty: stockCountField })
      .partial()
      .required({ sku: true, name: true, listPrice: true }),
    reply: productSchema,
  },
  updateProduct: {
    summary: 'Changes only the given fields; stock is given as the shelf count, `onHand`',
    method: 'PATCH',
    path: '/products/:id',
    access: staff,
    body: productFields.partial().extend({ stockQty: z.never().optional() }),
    reply: productSchema,
  },
  addProductImage: {
    summary: 'Adds an image',
    method: 'POST',
    path: '/products/:id/images',
    access: staff,
    uploadBytes: limits.imageBytes,
    reply: productSchema,
  },
  deleteProductImage: {
    summary: 'Removes an image',
    method: 'DELETE',
    path: '/products/:id/images/:imageId',
    access: staff,
    reply: productSchema,
  },
} as const satisfies Record<string, Endpoint>;
