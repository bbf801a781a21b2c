import { z } from 'zod';
import { limits } from '../limits';
import { termStatuses } from '../pricing';
import { reportAs } from '../problems';
import { type Endpoint, staff } from './endpoint';
import { dayField, idField, pageParams, priceField, text } from './fields';
import { day, id, money, nothing, pageOf } from './replies';

const priceEntrySchema = z.object({
  productId: id,
  sku: z.string(),
  name: z.string(),
  listPrice: money,
  price: money,
  validFrom: day,
  validTo: day.nullable(),
  status: z.enum(termStatuses),
});
export type PriceEntry = z.infer<typeof priceEntrySchema>;

export const priceEndpoints = {
  listPrices: {
    summary:
      "A customer's contract prices, in catalogue order; `q` keeps the 100 best matches of a product search",
    method: 'GET',
    path: '/companies/:id/prices',
    access: staff,
    query: z.object({ q: text(limits.shortTextLength).default(''), ...pageParams }),
    reply: pageOf(priceEntrySchema),
  },
  savePrice: {
    summary: 'Saves a contract price, in place of one for the same product and start date',
    method: 'POST',
    path: '/companies/:id/prices',
    access: staff,
    body: z
      .object({
        productId: idField,
        price: priceField,
        validFrom: dayField,
        validTo: dayField.nullish(),
      })
      .refine(
        ({ validFrom, validTo }) => !validTo || validFrom <= validTo,
        reportAs('ends_before_start', 'validTo'),
      ),
    reply: priceEntrySchema,
  },
  deletePrice: {
    summary: 'Deletes a contract price',
    method: 'DELETE',
    path: '/companies/:id/prices/:productId',
    access: staff,
    query: z.object({ validFrom: dayField }),
    reply: nothing,
  },
} as const satisfies Record<string, Endpoint>;
