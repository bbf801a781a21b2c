type Column = Uint8Array | Int32Array | Float32Array | Float64Array;

/** The column itself if it has room for `length` values, or else a larger copy. */
export function withRoom<Values extends Column>(column: Values, length: number): Values {
  if (length <= column.length) return column;
  const Kind = column.constructor as new (length: number) => Values;
  const larger = new Kind(Math.ceil(length * 1.5));
  larger.set(column);
  return larger;
}

/** A list of this length lives in a block of 2 ** sizeClass values. */
const sizeClassOf = (length: number): number => 32 - Math.clz32(length - 1);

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
  private readonly freeBlocks: number[][] = Array.from({ length: 32 }, () => []);

  constructor(listCount = 64) {
    this.starts = new Int32Array(listCount);
    this.lengths = new Int32Array(listCount);
  }

  /** A view that holds until the next write. */
  get(list: number): Int32Array {
    if (list >= this.starts.length) return this.values.subarray(0, 0);
    return this.values.subarray(this.starts[list], this.starts[list] + this.lengths[list]);
  }

  push(list: number, value: number): void {
    const length = list < this.lengths.length ? this.lengths[list] : 0;
    const isFull = (length & (length - 1)) === 0;
    if (isFull) this.resize(list, length + 1);
    else this.lengths[list]++;
    this.values[this.starts[list] + length] = value;
  }

  set(list: number, values: readonly number[]): void {
    this.resize(list, values.length);
    this.values.set(values, this.starts[list]);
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
    if (sizeClassOf(length) === sizeClassOf(oldLength)) return;
    const start = length > 0 ? this.takeBlock(sizeClassOf(length)) : 0;
    this.starts[list] = start;
    if (oldLength === 0) return;
    this.values.copyWithin(start, oldStart, oldStart + Math.min(length, oldLength));
    this.freeBlocks[sizeClassOf(oldLength)].push(oldStart);
  }

  private takeBlock(sizeClass: number): number {
    const free = this.freeBlocks[sizeClass].pop();
    if (free !== undefined) return free;
    const start = this.used;
    this.used += 1 << sizeClass;
    if (this.used > this.values.length) this.values = withRoom(this.values, this.used);
    return start;
  }
}
