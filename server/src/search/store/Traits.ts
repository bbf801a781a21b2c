import { withRoom } from './IntLists';

type Codes = Uint16Array | Int32Array;

const FLAG_BITS = 3;
const FLAG_MASK = (1 << FLAG_BITS) - 1;
/** In typed words. A longer name counts as this long. */
export const LONGEST_NAME = 31;

export const flagsIn = (mark: number): number => mark & FLAG_MASK;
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
    this.marks[slot] = (Math.min(nameLength, LONGEST_NAME) << FLAG_BITS) | flags;
    this.brands = withCode(this.brands, slot, brand);
    this.categories = withCode(this.categories, slot, category);
  }
}
