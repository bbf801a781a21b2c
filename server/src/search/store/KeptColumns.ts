const MOST_KEPT = 64;

/** Columns of one byte for each slot, all of one size. Those used last are kept. */
export class KeptColumns {
  /** The latest used comes last. */
  private readonly columns = new Map<string, Uint8Array>();

  find(key: string): Uint8Array | undefined {
    const column = this.columns.get(key);
    if (column) {
      this.columns.delete(key);
      this.columns.set(key, column);
    }
    return column;
  }

  /** A column of zeros, for the caller to fill. */
  add(key: string, size: number): Uint8Array {
    const column = this.columns.size < MOST_KEPT ? new Uint8Array(size) : this.takeOldest().fill(0);
    this.columns.set(key, column);
    return column;
  }

  clear(): void {
    this.columns.clear();
  }

  private takeOldest(): Uint8Array {
    const [[key, column]] = this.columns;
    this.columns.delete(key);
    return column;
  }
}
