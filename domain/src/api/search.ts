import { z } from 'zod';
import { limits } from '../limits';
import { anyMember, type Endpoint } from './endpoint';
import { flagParam, idField, pageParams, repeatableParam, text } from './fields';
import { itemSchema } from './products';
import { id, pageOf } from './replies';

export const productSorts = ['relevance', 'price', '-price', 'name'] as const;
export type ProductSort = (typeof productSorts)[number];

const foundItemSchema = itemSchema.extend({ bought: z.boolean() });
export type FoundItem = z.infer<typeof foundItemSchema>;

const searchReplySchema = pageOf(foundItemSchema).extend({
  correctedQuery: z.string().nullable(),
  similar: z.array(foundItemSchema),
  /** The product whose SKU is the whole query. */
  exactSkuId: id.nullable(),
  /** With no match: whether there would be some without the filters. */
  filtersHideMatches: z.boolean(),
  facets: z.object({
    brands: z.array(z.object({ name: z.string(), count: z.int() })),
    categories: z.array(
      z.object({ id, name: z.string(), parentId: id.nullable(), count: z.int() }),
    ),
  }),
});
export type SearchReply = z.infer<typeof searchReplySchema>;

const lookupLineSchema = z.object({
  text: z.string(),
  /** Null where the line's quantity could not be read. */
  qty: z.number().nullable(),
  /** False where the line has no quantity, and `qty` is one pack. */
  qtyGiven: z.boolean(),
  product: foundItemSchema.nullable(),
  candidates: z.array(foundItemSchema),
});
export type LookupLine = z.infer<typeof lookupLineSchema>;

export const searchEndpoints = {
  searchProducts: {
    summary: 'Searches or browses the catalogue',
    method: 'GET',
    path: '/products',
    access: anyMember,
    query: z.object({
      q: text(limits.queryLength).default(''),
      categoryId: idField.optional(),
      brand: repeatableParam(text(limits.shortTextLength)),
      /** Narrows the brand facet, not the products, to names that contain this. */
      findBrand: text(limits.shortTextLength).default(''),
      inStock: flagParam,
      contract: flagParam,
      bought: flagParam,
      /** Staff only. */
      includeArchived: flagParam,
      sort: z.enum(productSorts).default('relevance'),
      ...pageParams,
    }),
    reply: searchReplySchema,
  },
  lookUpProducts: {
    summary: 'Resolves pasted lines of SKU and quantity',
    method: 'POST',
    path: '/products/lookup',
    access: anyMember,
    body: z.object({ text: text(limits.jsonBytes).min(1) }),
    reply: z.object({ lines: z.array(lookupLineSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
