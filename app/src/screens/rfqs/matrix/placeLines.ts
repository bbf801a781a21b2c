import type { MatrixRow, Money, Quote, RfqLine } from '@b2b/domain';
import { dotted } from '../../../utils/dotted';
import { knownPricesOf, quantityOf, type Wording } from '../wording';
import { type Geometry, LINE_HEIGHT, linesFor, unbrokenSize } from './geometry';

const NAME_SIZE = 13;
const CAPTION_SIZE = 11;
const ROW_PADDING = 13;
const ROOMY_ITEM_WIDTH = 180;

export interface PlacedLine extends MatrixRow<RfqLine> {
  top: number;
  height: number;
  nameSize: number;
  nameLines: number;
  /** Under the name, one line each. */
  captions: string[];
  /** The spread in words, while the lines are ordered by it. */
  gap: string | null;
  /** For each quote that revised this line, the price before; null where it had none. */
  earlier: (Money | null | undefined)[];
}

function captionsOf(line: RfqLine, geometry: Geometry, wording: Wording): string[] {
  const quantity = quantityOf(line, wording);
  const prices = knownPricesOf(line, wording);
  const { ownPrice } = line;
  const [ownLabelled, lastPaid] = ownPrice ? prices : [undefined, ...prices];
  const fits = (text: string): boolean => linesFor(text, CAPTION_SIZE, 2, geometry) === 1;
  if (fits(dotted(quantity, ...prices))) return [dotted(quantity, ...prices)];
  const own = ownPrice && wording.format.money(ownPrice);
  const bare = wording.format.integer(line.qty);
  const spellings = [dotted(quantity, own), dotted(bare, own)];
  if (geometry.itemWidth >= ROOMY_ITEM_WIDTH) spellings.unshift(dotted(quantity, ownLabelled));
  const first = spellings.find(fits);
  return [...(first ? [first] : [quantity, own]), lastPaid].filter(
    text => typeof text === 'string',
  );
}

/** Gives each line the height that its text needs, and its place below the one before. */
export function placeLines(
  rows: MatrixRow<RfqLine>[],
  quotes: Quote[],
  showsGaps: boolean,
  geometry: Geometry,
  wording: Wording,
): PlacedLine[] {
  const revised = quotes.map(
    quote => new Map(quote.revision?.lines.map(line => [line.rfqLineIndex, line.was])),
  );
  let bottom = 0;
  return rows.map(row => {
    const nameSize = unbrokenSize(row.line.name, NAME_SIZE, geometry);
    const nameLines = linesFor(row.line.name, nameSize, 3, geometry);
    const captions = captionsOf(row.line, geometry, wording);
    const gap = showsGaps && row.differs ? wording.format.money(row.spread) : null;
    const earlier = revised.map(prices => prices.get(row.rfqLineIndex));
    const cellLines = earlier.some(price => price !== undefined) ? 3 : 2;
    const lines = Math.max(cellLines, nameLines + captions.length + (gap ? 1 : 0));
    const height = Math.ceil(lines * LINE_HEIGHT * geometry.scale) + ROW_PADDING;
    const top = bottom;
    bottom += height;
    return { ...row, top, height, nameSize, nameLines, captions, gap, earlier };
  });
}
