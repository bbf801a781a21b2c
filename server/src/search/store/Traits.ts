import { withRoom } from './IntLists';

type Codes = Uint16Array | Int32Array;

const FLAG_BITS = 3;
const FLAG_MASK = (1 << FLAG_BITS) - 1;
/** The 32 lengths that a mark tells apart, in typed words. Others are rounded down. */
export const nameLengths = [...Array(21).keys(), 23, 26, 29, 32, 36, 40, 45, 50, 60, 75, 100];

export const flagsIn = (mark: number): number => mark & FLAG_MASK;
/** As a position in `nameLengths`. */
export const nameLengthIn = (mark: number): number => mark >> FLAG_BITS;

function withCode(column: Codes, slot: number, code: number): Codes {
  const isTooNarrow = code > 0xffff && column instanceof Uint16Array;
  const codes = withRoom(isTooNarrow ? new Int32Array(column) : column, slot + 1);
  codes[slot] = code;
  return codes;
}

/**
 * What every match is filtered, counted and scored by, in columns by slot. They are as narrow as can
 * be, because at a million products a search spends its time fetching them from memory.
 */
export class Traits {
  /** The product's own flags and the length of its name. */
  marks = new Uint8Array(0);
  brands: Codes = new Uint16Array(0);
  categories: Codes = new Uint16Array(0);

  flagsAt(slot: number): number {
    return flagsIn(this.marks[slot]);
  }

  setFlags(slot: number, flags: number): void {
    this.marks[slot] = (this.marks[slot] & ~FLAG_MASK) | flags;
  }

  set(slot: number, flags: number, nameLength: number, brand: number, category: number): void {
    this.marks = withRoom(this.marks, slot + 1);
    const rounded = nameLengths.findLastIndex(length => length <= nameLength);
    this.marks[slot] = (rounded << FLAG_BITS) | flags;
    this.brands = withCode(this.brands, slot, brand);
    this.categories = withCode(this.categories, slot, category);
  }
}
