import type { ColumnChoices, ImportColumn } from '@b2b/domain';
import type { ColumnRule } from './columns';
import type { ProblemList } from './ProblemList';
import { type CsvRecord, recordBatches } from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 50;

/** Each column's names as `headerKey` spells them, best first. */
type HeaderNames = ReadonlyMap<ImportColumn, readonly string[]>;

const CURRENCY = /\p{Sc}|(?<!\p{L})(eur|usd|gbp|chf)(?!\p{L})/gu;
const IN_MONEY = '¤';

/**
 * Ignores case, accents, spacing and punctuation, and a note such as "(net)" at the end. Every
 * currency is spelled alike.
 */
function headerKey(header: string): string {
  const text = header.toLowerCase().normalize('NFKD');
  const withoutCurrency = text.replace(CURRENCY, ' ');
  const key = withoutCurrency
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .replace(/( (in|net|netto|excl vat|ex vat)){1,3} ?$/, '')
    .replace(/[ \p{M}]/gu, '');
  return withoutCurrency === text ? key : key + IN_MONEY;
}

/** Only a price may name a currency: "VAT (EUR)" is no rate, and "Stock (EUR)" no count. */
export function headerNamesOf(rules: readonly [ImportColumn, ColumnRule][]): HeaderNames {
  return new Map(
    rules.map(([column, { otherNames, spelling }]) => {
      const keys = [column, ...otherNames.split(',')].map(headerKey);
      return [column, spelling?.isMoney ? keys.flatMap(key => [key, key + IN_MONEY]) : keys];
    }),
  );
}

interface HeaderGuess {
  delimiter: string;
  record: CsvRecord;
  /** How many of its cells are headers that we know. */
  known: number;
  /** How many cells the rows around it usually fill. */
  width: number;
}

const filledCells = ({ cells }: CsvRecord): number => cells.filter(Boolean).length;

function guessHeader(text: string, delimiter: string, knownKeys: Set<string>): HeaderGuess[] {
  const [firstBatch = []] = recordBatches(text, delimiter);
  const records = firstBatch.slice(0, ROWS_SEARCHED);
  const width = records.map(filledCells).sort((a, b) => a - b)[records.length >> 1];
  return records.map(record => {
    const known = record.cells.filter(cell => knownKeys.has(headerKey(cell))).length;
    return { delimiter, record, known, width };
  });
}

/** Where exports were joined, a later header may name more columns, but the data starts earlier. */
function firstLike(
  best: HeaderGuess,
  guesses: readonly HeaderGuess[],
  skuKeys: readonly string[] = [],
): HeaderGuess {
  const skuKeyOf = ({ record }: HeaderGuess): string | undefined =>
    record.cells.map(headerKey).find(key => skuKeys.includes(key));
  const skuKey = skuKeyOf(best);
  return (skuKey && guesses.find(guess => skuKeyOf(guess) === skuKey)) || best;
}

/**
 * The header is the row with most names that we know, under whichever delimiter shows them. Where
 * no row has two, it is the first that is as wide as the table, which passes over titles.
 */
export function findHeader(
  text: string,
  names: HeaderNames,
  chosen: ColumnChoices,
): Pick<HeaderGuess, 'delimiter' | 'record'> | undefined {
  const chosenKeys = Object.values(chosen).map(header => headerKey(header ?? ''));
  const knownKeys = new Set([...names.values(), chosenKeys].flat().filter(Boolean));
  const guesses = DELIMITERS.flatMap(delimiter => guessHeader(text, delimiter, knownKeys));
  const likely = guesses.filter(guess => guess.known >= 2);
  const [best] = likely.toSorted((a, b) => b.known - a.known);
  if (best) {
    const rivals = likely.filter(guess => guess.delimiter === best.delimiter);
    return firstLike(best, rivals, names.get('sku'));
  }
  const [widest] = guesses
    .filter(({ record, known, width }) => filledCells(record) + known >= width)
    .sort((a, b) => b.width - a.width);
  return widest;
}

/** Gives every header a name of its own, by which a column can be chosen. */
export function distinctHeaders(cells: readonly string[]): string[] {
  const timesSeen = new Map<string, number>();
  return cells.slice(0, cells.findLastIndex(Boolean) + 1).map((cell, index) => {
    const times = (timesSeen.get(cell) ?? 0) + 1;
    timesSeen.set(cell, times);
    if (cell === '') return `#${index + 1}`;
    return times === 1 ? cell : `${cell} (${times})`;
  });
}

/** The position of each column that the file has: as chosen, or else by its best name. */
export function mapColumns(
  { row, cells }: CsvRecord,
  names: HeaderNames,
  chosen: ColumnChoices,
  problems: ProblemList,
): Map<ImportColumn, number> {
  const positions = new Map<ImportColumn, number>();
  const headers = distinctHeaders(cells);
  const keys = cells.map(headerKey);
  for (const column of names.keys()) {
    const header = chosen[column];
    if (!header) continue;
    const position = headers.includes(header)
      ? headers.indexOf(header)
      : headers.map(headerKey).indexOf(headerKey(header));
    if (position >= 0) positions.set(column, position);
    else problems.add({ kind: 'header_unknown', row, column, value: header });
  }

  for (const position of positions.values()) keys[position] = '';
  for (const [column, ownKeys] of names) {
    const key = ownKeys.find(candidate => keys.includes(candidate));
    if (chosen[column] !== undefined || key === undefined) continue;
    const position = keys.indexOf(key);
    const spellings = [key, key + IN_MONEY].filter(spelling => ownKeys.includes(spelling));
    if (keys.filter(other => spellings.includes(other)).length === 1)
      positions.set(column, position);
    else problems.add({ kind: 'column_ambiguous', row, column, value: cells[position] });
  }
  return positions;
}
