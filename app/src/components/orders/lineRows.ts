import { keyedLines, type OrderLine, type QuoteReference } from '@b2b/domain';

type LineRow<Line> = { key: string } & ({ line: Line } | { quote: QuoteReference });

/** A cart or an order as one flat list: unlocked lines first, then each quote above its own. */
export function rowsOf<Line extends OrderLine>(content: {
  lines: readonly Line[];
  quotes: readonly QuoteReference[];
}): LineRow<Line>[] {
  const groups = new Map<string | null, LineRow<Line>[]>([[null, []]]);
  for (const quote of content.quotes) groups.set(quote.id, [{ key: quote.id, quote }]);
  for (const [key, line] of keyedLines(content.lines))
    groups.get(line.quoteId)?.push({ key, line });
  return [...groups.values()].flat();
}
