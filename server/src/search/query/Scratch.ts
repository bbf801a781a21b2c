import { withRoom } from '../store/IntLists';

/**
 * A working array that one search after another reuses, since allocating megabytes would cost
 * more than the search. Searches never overlap: each runs without awaiting.
 */
export class Scratch<Values extends Uint8Array | Int32Array | Float32Array | Float64Array> {
  private view: Values;

  constructor(private values: Values) {
    this.view = values;
  }

  sized(length: number): Values {
    if (this.view.length !== length) {
      this.values = withRoom(this.values, length);
      this.view = this.values.subarray(0, length) as Values;
    }
    return this.view;
  }
}
