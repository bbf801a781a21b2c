import { z } from 'zod';
import { day, id, money, rate } from './replies';

const quoteLineSchema = z.object({
  rfqLineIndex: z.int(),
  unitPrice: money,
  /** Null where it follows the RFQ line's rate. */
  vatRate: rate.nullable(),
  lineTotal: money,
  /** No contending quote has a lower unit price for this line. */
  best: z.boolean(),
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

/** Each change is the new value less the earlier one. */
const revisionSchema = z.object({
  ofNumber: z.string(),
  totalChange: money,
  leadDaysChange: z.int(),
  validDaysChange: z.int(),
  /** The lines whose unit price changed. Null stands for not quoted. */
  lines: z.array(z.object({ rfqLineIndex: z.int(), was: money.nullable(), is: money.nullable() })),
});
export type Revision = z.infer<typeof revisionSchema>;

/** What the comparison works out for one quote. docs/quotes.md defines each figure. */
export const quoteFiguresShape = {
  /** Only the lines that it prices, in the RFQ's order. */
  lines: z.array(quoteLineSchema),
  /** On offer today, or when the RFQ was accepted. Only these earn marks. */
  contending: z.boolean(),
  /** Excludes VAT. */
  total: money,
  vat: money,
  totalWithVat: money,
  linesCovered: z.int(),
  complete: z.boolean(),
  lowest: z.boolean(),
  fastest: z.boolean(),
  /** Over the lowest total, for a complete contender that is dearer. No percent of a zero total. */
  gap: z.object({ amount: money, percent: z.string().nullable() }).nullable(),
  arrivesOn: day,
  late: z.boolean(),
  daysLate: z.int(),
  /** 0 on its last day, and negative after it. */
  daysLeft: z.int(),
  /** Against the company's own prices, over `savingLines` lines. Negative where it costs more. */
  saving: money.nullable(),
  savingLines: z.int(),
  /** Its total over the RFQ's `likeForLikeLines`. */
  likeForLike: z.object({ total: money, lowest: z.boolean() }).nullable(),
  revision: revisionSchema.nullable(),
  /** The number of the quote that revised this one. */
  replacedByNumber: z.string().nullable(),
};
export type QuoteFigures = z.infer<z.ZodObject<typeof quoteFiguresShape>>;

const mention = z.object({ id, number: z.string(), daysLate: z.int(), linesCovered: z.int() });
export type Mention = z.infer<typeof mention>;

/** Another quote, and what it costs and gains beside the first one named. Either may be negative. */
const alternative = mention.extend({ extra: money, daysSooner: z.int() });
export type Alternative = z.infer<typeof alternative>;

const verdict = {
  /** The lowest complete quote; of several, the fastest. */
  quote: mention,
  /** The numbers of the others with the same total. */
  tiedWith: z.array(z.string()),
  /** A partial quote whose total looks lower. `extra` compares just the lines that it prices. */
  cheaperPartial: alternative.nullable(),
};

/** What the sentence above the comparison has to say, for the app to word. */
export const tradeOffSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('no_quotes') }),
  /** Every quote has expired or was withdrawn. */
  z.object({ kind: z.literal('none_offered') }),
  /** Closed with no quote accepted. */
  z.object({ kind: z.literal('closed') }),
  /** `lowest` is the lowest quote, where a dearer complete one was accepted. */
  z.object({ kind: z.literal('accepted'), quote: mention, lowest: alternative.nullable() }),
  /** No offered quote is complete; `quote` covers the most lines. */
  z.object({ kind: z.literal('only_partial'), quote: mention }),
  /** The one complete quote, which may be late. */
  z.object({ kind: z.literal('only_complete'), ...verdict }),
  /** In time, and no complete quote is cheaper or faster. */
  z.object({ kind: z.literal('lowest_and_fastest'), ...verdict }),
  /** In time; `alternative` is the fastest. */
  z.object({ kind: z.literal('lowest_in_time'), ...verdict, alternative }),
  /** Late; `alternative` is the cheapest that arrives in time. */
  z.object({ kind: z.literal('lowest_late'), ...verdict, alternative }),
  /** No complete quote arrives in time; `alternative` is the fastest, unless the lowest is. */
  z.object({ kind: z.literal('all_late'), ...verdict, alternative: alternative.nullable() }),
]);
export type TradeOff = z.infer<typeof tradeOffSchema>;
