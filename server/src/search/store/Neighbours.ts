const CELL_BITS = 20;

const hashOf = (first: number, second: number): number =>
  Math.imul(Math.imul(first, 0x9e3779b1) ^ second, 0x85ebca6b);

const cellOf = (hash: number): number => hash >>> (32 - CELL_BITS);

function bitsOf(hash: number): number {
  const mixed = Math.imul(hash ^ (hash >>> 16), 0xc2b2ae35);
  return (1 << (mixed >>> 27)) | (1 << (mixed >>> 22)) | (1 << (mixed >>> 17));
}

/**
 * Which words have stood side by side, as three hashed bits for each pair. A yes may be wrong and a
 * no never is, so it spares a search the products of a phrase that none of them holds.
 */
export class Neighbours {
  private readonly cells = new Int32Array(2 ** CELL_BITS);

  add(first: number, second: number): void {
    const hash = hashOf(first, second);
    this.cells[cellOf(hash)] |= bitsOf(hash);
  }

  mayFollow(first: number, second: number): boolean {
    const hash = hashOf(first, second);
    return (bitsOf(hash) & ~this.cells[cellOf(hash)]) === 0;
  }
}
