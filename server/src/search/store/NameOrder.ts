import { foldText, skuKeyOf } from '@b2b/domain';

/** Sorts as text in the order that people expect of names: "M8" before "M10". */
export function sortNameOf(name: string): string {
  return foldText(name).replace(/\d{1,9}/g, digits => digits.length + digits);
}

/** Sorts before every character, and no stored text holds it. */
const NAME_END = '\0';

export function sortKeyOf(name: string, sku: string): string {
  // Joining makes one flat string, which is smaller and quicker to compare than a sum.
  return [sortNameOf(name), skuKeyOf(sku)].join(NAME_END);
}

const LEFT = -1;

/** Every product's place in the order of names and then SKUs, so that a tie compares two integers. */
export class NameOrder {
  private readonly keys: string[] = [];
  private unranked: number[] = [];
  private sorted = new Int32Array(0);
  private ranksBySlot = new Int32Array(0);

  set(slot: number, key: string): void {
    if (this.keys[slot] === key) return;
    if (slot >= this.keys.length) this.unranked.push(slot);
    else if (slot < this.ranksBySlot.length && this.sorted[this.ranksBySlot[slot]] === slot) {
      this.sorted[this.ranksBySlot[slot]] = LEFT;
      this.unranked.push(slot);
    }
    this.keys[slot] = key;
  }

  skuKeyAt(slot: number): string {
    const key = this.keys[slot];
    return key.slice(key.lastIndexOf(NAME_END) + 1);
  }

  /** By slot, from 0. */
  get ranks(): Int32Array {
    this.settle();
    return this.ranksBySlot;
  }

  /** By rank. */
  get slots(): Int32Array {
    this.settle();
    return this.sorted;
  }

  /** Sorts the new and renamed products in among the rest. */
  settle(): void {
    const { keys } = this;
    if (this.unranked.length === 0) return;
    const arrivals = this.unranked.sort((a, b) => (keys[a] < keys[b] ? -1 : 1));
    this.unranked = [];
    const staying = this.closeGaps();
    const sorted = new Int32Array(keys.length);
    let taken = 0;
    arrivals.forEach((slot, arrived) => {
      const place = this.placeAmong(staying, taken, keys[slot]);
      if (place > taken) sorted.set(staying.subarray(taken, place), taken + arrived);
      sorted[place + arrived] = slot;
      taken = place;
    });
    sorted.set(staying.subarray(taken), taken + arrivals.length);
    const ranks = new Int32Array(keys.length);
    for (let rank = 0; rank < sorted.length; rank++) ranks[sorted[rank]] = rank;
    this.sorted = sorted;
    this.ranksBySlot = ranks;
  }

  private closeGaps(): Int32Array {
    const { sorted } = this;
    let kept = 0;
    for (let at = 0; at < sorted.length; at++) if (sorted[at] !== LEFT) sorted[kept++] = sorted[at];
    return sorted.subarray(0, kept);
  }

  private placeAmong(sorted: Int32Array, from: number, key: string): number {
    let [low, high] = [from, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.keys[sorted[middle]] < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
