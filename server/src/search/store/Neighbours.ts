const BITS = 25;

function bitOf(first: number, second: number): number {
  return Math.imul(Math.imul(first, 0x9e3779b1) ^ second, 0x85ebca6b) >>> (32 - BITS);
}

/**
 * Which words have stood side by side, as one hashed bit for each pair. A yes may be wrong and a no
 * never is, so it spares a search the products of a phrase that none of them holds.
 */
export class Neighbours {
  private readonly bits = new Int32Array(2 ** BITS / 32);

  add(first: number, second: number): void {
    const bit = bitOf(first, second);
    this.bits[bit >>> 5] |= 1 << bit;
  }

  mayFollow(first: number, second: number): boolean {
    const bit = bitOf(first, second);
    return (this.bits[bit >>> 5] & (1 << bit)) !== 0;
  }
}
