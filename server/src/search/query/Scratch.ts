import { withRoom } from '../store/IntLists';

/**
 * A working array that one search after another reuses, since allocating megabytes would cost
 * more than the search. Searches never overlap: each runs without awaiting.
 */
export class Scratch<Values extends Uint8Array | Int32Array | Float32Array | Float64Array> {
  constructor(private values: Values) {}

  sized(length: number): Values {
    this.values = withRoom(this.values, length);
    return this.values;
  }
}
