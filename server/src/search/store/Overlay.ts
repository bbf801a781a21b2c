import { withRoom } from './IntLists';
import { Flag } from './ProductIndex';

/** What one company's own prices and orders add to the catalogue, by slot. */
export class Overlay {
  /** The `contract` and `bought` flags. It ends after the last slot that has one. */
  flags = new Uint8Array(0);
  contractPrices: ReadonlyMap<number, number> = new Map();

  setContractPrices(prices: ReadonlyMap<number, number>): void {
    for (const slot of this.contractPrices.keys()) this.flags[slot] &= ~Flag.contract;
    for (const slot of prices.keys()) this.raise(slot, Flag.contract);
    this.contractPrices = prices;
  }

  setBought(slot: number, isBought: boolean): void {
    if (isBought) this.raise(slot, Flag.bought);
    else if (this.hasBought(slot)) this.flags[slot] &= ~Flag.bought;
  }

  hasBought(slot: number): boolean {
    return slot < this.flags.length && (this.flags[slot] & Flag.bought) !== 0;
  }

  private raise(slot: number, flag: number): void {
    this.flags = withRoom(this.flags, slot + 1);
    this.flags[slot] |= flag;
  }
}

export const NO_OVERLAY = new Overlay();
