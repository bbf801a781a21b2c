import type { Money } from '@b2b/domain';
import { Flag } from './flags';
import { withRoom } from './IntLists';

/** What one company's own prices and orders add to the catalogue, by slot. */
export class Overlay {
  /** The `contract`, `listed` and `bought` flags. It ends after the last slot that has one. */
  flags = new Uint8Array(0);
  contractPrices: ReadonlyMap<number, Money | null> = new Map();

  /** Takes every product on the price list, with null where no price holds today. */
  setContractPrices(listed: ReadonlyMap<number, Money | null>): void {
    for (const slot of this.contractPrices.keys()) this.flags[slot] &= Flag.bought;
    for (const [slot, price] of listed) {
      this.raise(slot, Flag.listed | (price === null ? 0 : Flag.contract));
    }
    this.contractPrices = listed;
  }

  setBought(slot: number, isBought: boolean): void {
    if (isBought) this.raise(slot, Flag.bought);
    else if (slot < this.flags.length) this.flags[slot] &= ~Flag.bought;
  }

  flagsAt(slot: number): number {
    return slot < this.flags.length ? this.flags[slot] : 0;
  }

  private raise(slot: number, flag: number): void {
    this.flags = withRoom(this.flags, slot + 1);
    this.flags[slot] |= flag;
  }
}

export const NO_OVERLAY = new Overlay();
