import type { QuoteLine } from '../api/comparison';
import { compareMoney, type Money, subtractMoney } from '../money';
import { byLineIndex, type Compared } from './offer';
import { fastestFirst, fullestFirst, longestValidFirst } from './ranking';

const rankings = { total: fullestFirst, leadTime: fastestFirst, validity: longestValidFirst };
export const quoteSorts = ['total', 'leadTime', 'validity'] as const;
export type QuoteSort = (typeof quoteSorts)[number];

function standing({ state, contending }: Compared): number {
  if (state === 'accepted') return 0;
  return contending ? 1 : 2;
}

/** The accepted quote comes first, and those that are out of the running last. */
export function sortQuotes<Quote extends Compared>(
  quotes: readonly Quote[],
  by: QuoteSort,
): Quote[] {
  return [...quotes].sort((a, b) => standing(a) - standing(b) || rankings[by](a, b));
}

export interface MatrixRow<Line> {
  rfqLineIndex: number;
  line: Line;
  /** One for each quote given; undefined where it leaves the line unquoted. */
  cells: (QuoteLine | undefined)[];
  /** The quotes' unit prices are not all the same, or only some quote the line. */
  differs: boolean;
  /** The highest line total less the lowest. */
  spread: Money;
}

function spreadOf(cells: readonly (QuoteLine | undefined)[]): Money {
  const totals = cells.flatMap(cell => (cell ? [cell.lineTotal] : [])).sort(compareMoney);
  return totals.length > 0 ? subtractMoney(totals[totals.length - 1], totals[0]) : '0.00';
}

/** Items down and the given quotes across. Lapsed ones count unless two contenders are shown. */
export function matrixRows<Line>(
  lines: readonly Line[],
  quotes: readonly Compared[],
  { differencesOnly = false, biggestGapsFirst = false } = {},
): MatrixRow<Line>[] {
  const columns = quotes.map(quote => byLineIndex(quote.lines));
  const contending = columns.filter((_, index) => quotes[index].contending);
  const judged = contending.length > 1 ? contending : columns;
  const rows = lines.map((line, rfqLineIndex) => {
    const judgedCells = judged.map(column => column[rfqLineIndex]);
    return {
      rfqLineIndex,
      line,
      cells: columns.map(column => column[rfqLineIndex]),
      differs: judgedCells.some(cell => cell?.unitPrice !== judgedCells[0]?.unitPrice),
      spread: spreadOf(judgedCells),
    };
  });
  const shown = differencesOnly ? rows.filter(row => row.differs) : rows;
  if (!biggestGapsFirst) return shown;
  return shown.sort((a, b) => compareMoney(b.spread, a.spread) || a.rfqLineIndex - b.rfqLineIndex);
}
