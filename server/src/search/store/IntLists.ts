type Column = Uint8Array | Uint16Array | Int32Array | Float32Array | Float64Array;

/** The column itself if it has room for `length` values, or else a larger copy. */
export function withRoom<Values extends Column>(column: Values, length: number): Values {
  if (length <= column.length) return column;
  const Kind = column.constructor as new (length: number) => Values;
  // The system lends memory only once it is written, so spare room is free and copies are rare.
  const larger = new Kind(length * 3);
  larger.set(column);
  return larger;
}

/** How many values the block of a list of this length has room for. */
type Capacity = (length: number) => number;

const doubling: Capacity = length => (length <= 1 ? length : 2 << (31 - Math.clz32(length - 1)));
/** For lists that are only ever set whole. */
export const snug: Capacity = length => (length + 3) & ~3;

/**
 * Numbered lists of integers that share one typed array, so that millions of them cost the
 * garbage collector nothing. A block that a list outgrows goes to the next list of that size.
 * The three arrays are public for the inner loops of a search; any write may replace them.
 */
export class IntLists {
  values = new Int32Array(1024);
  starts: Int32Array;
  lengths: Int32Array;
  private used = 0;
  /** By capacity. */
  private readonly freeBlocks = new Map<number, number[]>();

  constructor(
    listCount = 64,
    private readonly capacityOf = doubling,
  ) {
    this.starts = new Int32Array(listCount);
    this.lengths = new Int32Array(listCount);
  }

  /** A view that holds until the next write. */
  get(list: number): Int32Array {
    if (list >= this.starts.length) return this.values.subarray(0, 0);
    return this.values.subarray(this.starts[list], this.starts[list] + this.lengths[list]);
  }

  /** Where the list's last value is in `values`, or -1 if it has none. */
  endOf(list: number): number {
    const length = list < this.lengths.length ? this.lengths[list] : 0;
    return length > 0 ? this.starts[list] + length - 1 : -1;
  }

  push(list: number, value: number): void {
    const length = list < this.lengths.length ? this.lengths[list] : 0;
    if (length === this.capacityOf(length)) this.resize(list, length + 1);
    else this.lengths[list]++;
    this.values[this.starts[list] + length] = value;
  }

  set(list: number, values: Int32Array): void {
    this.resize(list, values.length);
    const start = this.starts[list];
    for (let at = 0; at < values.length; at++) this.values[start + at] = values[at];
  }

  /** Keeps only the values that pass. */
  retain(list: number, passes: (value: number) => boolean): void {
    const values = this.get(list);
    let kept = 0;
    for (let at = 0; at < values.length; at++) {
      if (passes(values[at])) values[kept++] = values[at];
    }
    this.resize(list, kept);
  }

  private resize(list: number, length: number): void {
    if (list >= this.starts.length) {
      this.starts = withRoom(this.starts, list + 1);
      this.lengths = withRoom(this.lengths, list + 1);
    }
    const oldStart = this.starts[list];
    const oldLength = this.lengths[list];
    this.lengths[list] = length;
    const capacity = this.capacityOf(length);
    const oldCapacity = this.capacityOf(oldLength);
    if (capacity === oldCapacity) return;
    const start = length > 0 ? this.takeBlock(capacity) : 0;
    this.starts[list] = start;
    if (oldLength === 0) return;
    this.values.copyWithin(start, oldStart, oldStart + Math.min(length, oldLength));
    const free = this.freeBlocks.get(oldCapacity);
    if (free) free.push(oldStart);
    else this.freeBlocks.set(oldCapacity, [oldStart]);
  }

  private takeBlock(capacity: number): number {
    const free = this.freeBlocks.get(capacity)?.pop();
    if (free !== undefined) return free;
    const start = this.used;
    this.used += capacity;
    if (this.used > this.values.length) this.values = withRoom(this.values, this.used);
    return start;
  }
}
